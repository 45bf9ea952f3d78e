import {StyleSheet} from 'react-native';

import {Colors} from './Colors';
import {Metrics, Spacing} from './Metrics';

const cappedWidth = {
  width: '100%',
  maxWidth: Metrics.maxContentWidth,
  alignSelf: 'center',
} as const;

export const CommonStyles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: Spacing.sm},
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm},
  cappedWidth,
  /** For the content container of a screen's scroll view or list. */
  scrollContent: {...cappedWidth, flexGrow: 1, padding: Spacing.lg, gap: Spacing.md},
  pressed: {backgroundColor: Colors.surfacePressed},
  pressedOnHeader: {backgroundColor: Colors.headerRaised},
});
