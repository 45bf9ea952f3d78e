import {StyleSheet} from 'react-native';

import {Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  pagePosition: {paddingBottom: Spacing.sm},
});
