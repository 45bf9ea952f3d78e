import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Spacing} from '../Theme';

/** Places its children side by side at equal width. */
export function EqualWidthRow({children}: {children: ReactNode}) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: Spacing.sm},
  cell: {flex: 1},
});
