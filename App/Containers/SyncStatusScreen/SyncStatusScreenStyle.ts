import {StyleSheet} from 'react-native';

import {Metrics, Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  headline: {flexDirection: 'row', alignItems: 'center', gap: Spacing.md},
  iconCircle: {
    width: Metrics.touchTarget,
    height: Metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Metrics.pillRadius,
  },
  offlineLine: {flexDirection: 'row', alignItems: 'center', gap: Spacing.sm},
  summary: {padding: Spacing.lg, gap: Spacing.md},
  textStack: {gap: Spacing.xs},
  sectionHeader: {gap: Spacing.xs, paddingTop: Spacing.xs},
  buttons: {flexDirection: 'row', gap: Spacing.sm},
  result: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Spacing.sm},
});
