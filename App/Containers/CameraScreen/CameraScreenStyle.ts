import {StyleSheet} from 'react-native';

import {Colors, CommonStyles, Metrics, Spacing} from '../../Theme';

const SHUTTER_SIZE = 80;

export const styles = StyleSheet.create({
  picture: {flex: 1, backgroundColor: Colors.mediaBackground},
  overlay: {...CommonStyles.cappedWidth, padding: Spacing.lg, pointerEvents: 'box-none'},
  controls: {
    ...CommonStyles.cappedWidth,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    padding: Spacing.lg,
  },
  sideControl: {borderRadius: Metrics.pillRadius, backgroundColor: Colors.header},
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: Spacing.xs,
    borderWidth: 4,
    borderColor: Colors.onStrong,
    borderRadius: Metrics.pillRadius,
  },
  shutterCore: {flex: 1, borderRadius: Metrics.pillRadius, backgroundColor: Colors.action},
  dimmed: {opacity: 0.6},
});
