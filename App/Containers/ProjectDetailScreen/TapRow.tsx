import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Icon, TAP_ICONS} from '../../Components/Icon';
import {StatusBadge} from '../../Components/StatusBadge';
import {formatTime} from '../../Localization/Formatter';
import {useFormatter} from '../../Localization/useFormatter';
import type {HistoryEntry} from '../../Models/TapStatus';
import type {TapRowData} from '../../Models/TreeRows';
import {Colors, CommonStyles} from '../../Theme';
import {CHEVRON_SIZE, getIndent, styles} from './TreeRowStyle';

type Props = {
  row: TapRowData;
  /** Shows only the label. */
  isCompact: boolean;
  onOpen: (tapId: string) => void;
};

export function TapRow({row: {tap, status, decidingEntry, depth}, isCompact, onOpen}: Props) {
  const {t} = useTranslation();
  const resultText = useResultText(decidingEntry);
  return (
    <Pressable
      role="button"
      aria-label={[tap.label, t(`tapStatus.${status}`), resultText].filter(Boolean).join(', ')}
      onPress={() => onOpen(tap.id)}
      style={({pressed}) => [
        styles.target,
        styles.trailingPadding,
        {paddingLeft: getIndent(depth) + CHEVRON_SIZE},
        pressed && CommonStyles.pressed,
      ]}
    >
      <Icon name={TAP_ICONS[tap.type]} color={Colors.textMuted} />
      <View style={styles.content}>
        <View style={styles.name}>
          <AppText variant="row" numberOfLines={3}>
            {tap.label}
          </AppText>
          {resultText && !isCompact ? (
            <AppText variant="caption" color={Colors.textMuted} numberOfLines={2}>
              {resultText}
            </AppText>
          ) : null}
        </View>
        {!isCompact && <StatusBadge status={status} />}
      </View>
    </Pressable>
  );
}

function useResultText(entry: HistoryEntry | undefined): string | undefined {
  const {t} = useTranslation();
  const {formatRunOutcome, formatTemperature} = useFormatter();
  if (entry?.kind !== 'run') {
    return entry?.record.note;
  }
  const run = entry.record;
  if (run.result !== 'passed' || run.minC === null || run.logEndAt === null) {
    return formatRunOutcome(run);
  }
  return t('projectDetail.passedResult', {
    temperature: formatTemperature(run.minC),
    time: formatTime(run.logEndAt, run.utcOffsetMinutes),
  });
}
