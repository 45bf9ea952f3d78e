import {StyleSheet} from 'react-native';

import {Colors, CommonStyles, Metrics, Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  brandHeader: {backgroundColor: Colors.header},
  tallBrand: {alignItems: 'center', gap: Spacing.sm, padding: Spacing.xl},
  compactBrand: {...CommonStyles.cappedWidth, ...CommonStyles.row, padding: Spacing.lg},
  brandText: {flexShrink: 1},
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: Metrics.maxDialogWidth,
    alignSelf: 'center',
    gap: Spacing.md,
  },
  submit: {marginTop: Spacing.xs},
  // Moves the last button down, with a limit that keeps it near the form on a tablet.
  alternative: {flexGrow: 1, maxHeight: 280, justifyContent: 'flex-end'},
});
