import {StyleSheet} from 'react-native';

import {Colors, Metrics, Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  headerDetails: {paddingHorizontal: Spacing.lg, paddingBottom: Spacing.md},
  steps: {flexDirection: 'row', gap: 6, marginTop: Spacing.md},
  step: {flex: 1, gap: Spacing.xs},
  stepBar: {height: 4, borderRadius: Metrics.pillRadius, backgroundColor: Colors.headerRaised},
  reachedStepBar: {backgroundColor: Colors.action},
  currentStepName: {fontWeight: '700'},
  growingCard: {flexGrow: 1},
  tiles: {flexDirection: 'row', gap: Spacing.md},
  tile: {flex: 1, flexDirection: 'row', paddingVertical: Spacing.md},
  gaugeArea: {flexGrow: 1, minHeight: 180},
  gaugeValue: {...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center'},
  countdownCard: {gap: 0, paddingTop: Spacing.md},
  liveChart: {flexGrow: 1, minHeight: 110},
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
  },
  liveValue: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  liveStatus: {flexDirection: 'row', alignItems: 'center', gap: Spacing.xs},
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    padding: Spacing.lg,
    borderRadius: Metrics.cardRadius,
  },
  summaryHeader: {gap: Spacing.md},
  summaryRows: {gap: Spacing.sm},
});
