import {StyleSheet} from 'react-native';

import {Colors, CommonStyles, Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  // With large text the options scroll, so that the pages keep half of the height.
  options: {flexGrow: 0, flexShrink: 0, maxHeight: '50%'},
  optionsContent: {
    ...CommonStyles.cappedWidth,
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
  pageCount: {flex: 1, textAlign: 'right'},
  progress: {gap: Spacing.sm, paddingBottom: Spacing.xs},
  generateButton: {flexGrow: 3, flexShrink: 1},
  shareButton: {flexGrow: 1, flexShrink: 1},
  buttons: {flexDirection: 'row', gap: Spacing.sm},
  reportRow: {flexDirection: 'row', alignItems: 'center', paddingRight: Spacing.sm},
  reportLink: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingLeft: Spacing.lg,
    paddingVertical: Spacing.md,
  },
  badges: {...CommonStyles.wrappingRow, marginTop: Spacing.sm},
  pages: {flex: 1, backgroundColor: Colors.border},
  pagesContent: {...CommonStyles.cappedWidth, flex: 1, padding: Spacing.sm, paddingBottom: 0},
});
