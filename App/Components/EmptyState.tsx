import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Colors, Metrics, Spacing, ToneColors, type Tone} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next action. */
  children?: ReactNode;
};

/** Fills the free space with an empty, blocked or error state. */
export function EmptyState({icon, title, message, tone = 'neutral', children}: Props) {
  const {foreground, background} = ToneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, {backgroundColor: background}]}>
        <Icon name={icon} size={44} color={tone === 'neutral' ? Colors.header : foreground} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color={Colors.textMuted} isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    padding: Spacing.lg,
  },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: Spacing.sm,
    borderRadius: Metrics.pillRadius,
  },
  message: {maxWidth: 340},
  actions: {minWidth: 220, gap: Spacing.sm, marginTop: Spacing.md},
});
