import {StyleSheet} from 'react-native';

import {Colors, CommonStyles, Metrics, Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  field: {gap: Spacing.xs},
  // Two chips per row, at equal width.
  typeChip: {flexGrow: 1, flexBasis: '40%'},
  box: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: Colors.inputBorder,
    borderRadius: Metrics.controlRadius,
    backgroundColor: Colors.surface,
  },
  readOnlyBox: {backgroundColor: Colors.pendingSurface, borderColor: Colors.border},
  sectionHeading: {...CommonStyles.row, justifyContent: 'space-between', marginTop: Spacing.sm},
  pickerSearch: {...CommonStyles.cappedWidth, padding: Spacing.lg},
  pickerList: {...CommonStyles.cappedWidth, flexGrow: 1, backgroundColor: Colors.surface},
});
