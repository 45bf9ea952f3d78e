import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Card} from '../../Components/Card';
import {STATUS_APPEARANCE} from '../../Components/StatusBadge';
import {TapProgressBar} from '../../Components/TapProgressBar';
import type {TapStatus} from '../../Models/TapStatus';
import {roundEstimate} from '../../Models/TimeEstimate';
import {useAppSelector} from '../../Stores/Hooks';
import {selectIsArchived, selectStatusCounts} from '../../Stores/OpenProject/Selectors';
import {selectRemainingMs} from '../../Stores/Structure/Selectors';
import {Colors, ToneColors} from '../../Theme';
import {styles} from './ProjectDetailScreenStyle';

const SECONDARY_STATUSES = ['failed', 'skipped', 'pending'] as const;

type Props = {statusFilter: TapStatus | null; onFilter: (status: TapStatus | null) => void};

/** The project's progress. Each count toggles the tree's filter for its status. */
export function SummaryCard({statusFilter, onFilter}: Props) {
  const {t} = useTranslation();
  const counts = useAppSelector(selectStatusCounts);
  const remainingMs = useAppSelector(selectRemainingMs);
  const isArchived = useAppSelector(selectIsArchived);
  const estimate = remainingMs === null || isArchived ? null : roundEstimate(remainingMs);

  if (counts.total === 0) {
    return null;
  }

  const getFilterProps = (status: TapStatus) => ({
    role: 'checkbox' as const,
    'aria-checked': status === statusFilter,
    accessibilityHint: t('projectDetail.filterHint'),
    disabled: counts[status] === 0,
    onPress: () => onFilter(status === statusFilter ? null : status),
  });

  return (
    <Card style={styles.summaryCard}>
      <Pressable
        {...getFilterProps('passed')}
        style={({pressed}) => [styles.summaryHeadline, pressed && styles.pressedFilter]}
      >
        <AppText color={Colors.textMuted}>
          <AppText variant="value">{`${counts.passed} `}</AppText>
          {t('projects.ofTapsPassed', {count: counts.total})}
        </AppText>
        {estimate && (
          <AppText color={Colors.textMuted}>
            {t(`projectDetail.timeLeft.${estimate.unit}`, {value: estimate.value})}
          </AppText>
        )}
      </Pressable>
      <TapProgressBar counts={counts} />
      <View style={styles.filters}>
        {SECONDARY_STATUSES.filter(status => counts[status] > 0).map(status => {
          const {foreground} = ToneColors[STATUS_APPEARANCE[status].tone];
          const isSelected = status === statusFilter;
          return (
            <Pressable
              key={status}
              {...getFilterProps(status)}
              style={({pressed}) => [styles.filterTarget, pressed && styles.pressedFilter]}
            >
              <View style={[styles.filterPill, isSelected && {backgroundColor: foreground}]}>
                <AppText
                  variant="caption"
                  style={styles.filterText}
                  color={isSelected ? Colors.onStrong : foreground}
                >
                  {t(`projectDetail.statusCount.${status}`, {value: counts[status]})}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}
