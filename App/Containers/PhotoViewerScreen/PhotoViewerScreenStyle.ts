import {StyleSheet} from 'react-native';

import {Colors, CommonStyles, Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: Colors.mediaBackground},
  controls: {...CommonStyles.cappedWidth, ...CommonStyles.row, padding: Spacing.md},
});
