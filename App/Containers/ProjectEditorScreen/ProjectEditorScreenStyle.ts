import {StyleSheet} from 'react-native';

import {Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  townRow: {flexDirection: 'row', gap: Spacing.sm},
  postcode: {flex: 1},
  city: {flex: 2},
  contactHeader: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  // The button's touch target reaches into the card's padding.
  contactHeaderWithButton: {marginVertical: -Spacing.md, marginRight: -Spacing.md},
});
