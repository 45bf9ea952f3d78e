import {StyleSheet} from 'react-native';

import {Colors, CommonStyles, Metrics, Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  list: {...CommonStyles.scrollContent, gap: 0},
  listHeader: {gap: Spacing.md},
  footer: {flexDirection: 'row', gap: Spacing.sm},
  nextStepButton: {gap: Spacing.xs, paddingHorizontal: Spacing.sm},
  wideReportButton: {minWidth: '38%'},
  summaryCard: {gap: 0, paddingTop: Spacing.xs, paddingBottom: 0},
  summaryHeadline: {
    minHeight: Metrics.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
    paddingVertical: Spacing.sm,
  },
  filters: {
    minHeight: Spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -Spacing.sm,
  },
  filterTarget: {minHeight: Metrics.touchTarget, justifyContent: 'center'},
  filterPill: {
    paddingHorizontal: Spacing.sm,
    paddingVertical: Spacing.xs,
    borderRadius: Metrics.pillRadius,
  },
  filterText: {fontWeight: '500'},
  pressedFilter: {opacity: 0.6},
  toolbar: {
    minHeight: Metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -Spacing.sm,
    paddingRight: 1,
  },
  emptyTree: {marginTop: Spacing.md},
  showAllButton: {minHeight: Metrics.touchTarget},
  contact: {paddingBottom: Spacing.sm, borderTopWidth: 1, borderTopColor: Colors.border},
  contactCount: {flexDirection: 'row', alignItems: 'center', gap: 2},
  contactName: {paddingHorizontal: Spacing.lg, paddingTop: Spacing.md, paddingBottom: Spacing.xs},
  contactLink: {
    ...CommonStyles.row,
    gap: Spacing.md,
    minHeight: Metrics.touchTarget,
    paddingHorizontal: Spacing.lg,
  },
  question: {gap: Spacing.sm},
});
