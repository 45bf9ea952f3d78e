import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {RowCard} from '../../Components/Card';
import {Icon, TAP_ICONS} from '../../Components/Icon';
import {IconButton} from '../../Components/IconButton';
import {MAX_TAPS_PER_TYPE, type TapCounts} from '../../Models/LocationRange';
import {TAP_TYPES} from '../../Models/Records';
import {Colors} from '../../Theme';
import {styles} from './AddManyScreenStyle';

type Props = {counts: TapCounts; onChange: (counts: TapCounts) => void};

export function TapCountCard({counts, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <RowCard>
      {TAP_TYPES.map(type => {
        const count = counts[type];
        const typeName = t(`tapType.${type}`);
        return (
          <View key={type} style={styles.tapRow}>
            <Icon name={TAP_ICONS[type]} />
            <AppText variant="row" style={styles.tapName}>
              {typeName}
            </AppText>
            <IconButton
              icon="minus"
              label={t('addMany.decrease', {type: typeName})}
              isDisabled={count === 0}
              onPress={() => onChange({...counts, [type]: count - 1})}
            />
            <AppText
              variant="title"
              color={count === 0 ? Colors.textMuted : Colors.text}
              isCentered
              style={styles.tapCount}
            >
              {count}
            </AppText>
            <IconButton
              icon="plus"
              label={t('addMany.increase', {type: typeName})}
              isDisabled={count === MAX_TAPS_PER_TYPE}
              onPress={() => onChange({...counts, [type]: count + 1})}
            />
          </View>
        );
      })}
    </RowCard>
  );
}
