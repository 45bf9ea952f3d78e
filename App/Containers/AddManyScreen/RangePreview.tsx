import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import type {RangeKind} from '../../Models/LocationRange';
import {Colors} from '../../Theme';
import {styles} from './AddManyScreenStyle';

type Props = {
  kind: RangeKind;
  /** Empty while the range is invalid. */
  names: string[];
  tapsPerLocation: number;
};

export function RangePreview({kind, names, tapsPerLocation}: Props) {
  const {t} = useTranslation();
  const rangeText =
    names.length > 1 ? t('addMany.previewRange', {first: names[0], last: names.at(-1)}) : names[0];
  return (
    <View aria-live="polite" style={styles.preview}>
      {names.length > 0 && (
        <AppText variant="rowStrong" isCentered>
          {t('addMany.preview', {
            locations: t(`addMany.count.${kind}`, {count: names.length}),
            taps: t('structure.tapCount', {count: names.length * tapsPerLocation}),
          })}
        </AppText>
      )}
      <AppText color={Colors.textMuted} numberOfLines={2} isCentered>
        {rangeText ?? t('addMany.previewHint')}
      </AppText>
    </View>
  );
}
