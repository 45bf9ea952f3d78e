import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Colors, CommonStyles, Spacing} from '../Theme';

type Props = {
  header: ReactNode;
  /** The buttons under the scroll area. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({header, footer, children}: Props) {
  return (
    <View style={styles.screen}>
      {header}
      <SafeAreaView
        edges={footer ? ['left', 'right'] : ['left', 'right', 'bottom']}
        style={CommonStyles.fill}
      >
        {children}
      </SafeAreaView>
      {footer ? (
        <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.footer}>
          <View style={styles.footerContent}>{footer}</View>
        </SafeAreaView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: Colors.background},
  footer: {backgroundColor: Colors.surface, borderTopWidth: 1, borderTopColor: Colors.border},
  footerContent: {
    ...CommonStyles.cappedWidth,
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
});
