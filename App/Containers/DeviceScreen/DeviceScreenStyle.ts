import {StyleSheet} from 'react-native';

import {Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  // As high as the live value, so the card keeps its size when the first reading arrives.
  cardBody: {minHeight: 102, alignItems: 'center', justifyContent: 'center', gap: Spacing.xs},
  temperature: {flexDirection: 'row', alignItems: 'baseline', gap: Spacing.md},
  unit: {fontWeight: '400'},
  hint: {maxWidth: 300, marginTop: Spacing.xs},
  details: {flexDirection: 'row', gap: Spacing.sm},
  listHeader: {minHeight: 24, justifyContent: 'space-between'},
});
