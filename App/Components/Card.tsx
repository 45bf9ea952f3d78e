import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {Colors, Metrics, Spacing} from '../Theme';

type Props = {children: ReactNode; style?: StyleProp<ViewStyle>};

export function Card({children, style}: Props) {
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card of full-width rows with a divider between them. */
export function RowCard({children, style}: Props) {
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Metrics.cardRadius,
    overflow: 'hidden',
  },
  padded: {padding: Spacing.lg, gap: Spacing.md},
  divider: {height: 1, backgroundColor: Colors.border},
});
