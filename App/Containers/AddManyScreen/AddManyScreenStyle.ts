import {StyleSheet} from 'react-native';

import {Fonts, Metrics, Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  // Holds two lines from the start, so the form does not jump while the user types.
  preview: {
    minHeight: Fonts.rowStrong.lineHeight + Fonts.body.lineHeight,
    justifyContent: 'center',
  },
  tapRow: {
    minHeight: Metrics.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Spacing.lg,
    paddingRight: Spacing.xs,
  },
  tapName: {flex: 1, marginLeft: Spacing.md},
  tapCount: {minWidth: 28},
});
