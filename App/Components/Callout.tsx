import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Metrics, Spacing, ToneColors, type Tone} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  positive: 'check-circle-outline',
  negative: 'alert-circle-outline',
  warning: 'alert-outline',
  neutral: 'information-outline',
};

type Props = {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  /** A button under the text. */
  action?: ReactNode;
};

export function Callout({tone, message, title, icon = DEFAULT_ICONS[tone], action}: Props) {
  const {foreground, background} = ToneColors[tone];
  return (
    <View
      role={tone === 'negative' ? 'alert' : undefined}
      style={[styles.callout, {backgroundColor: background}]}
    >
      <View style={styles.row}>
        <Icon name={icon} color={foreground} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="rowStrong" color={foreground}>
              {title}
            </AppText>
          ) : null}
          <AppText color={foreground}>{message}</AppText>
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
    borderRadius: Metrics.controlRadius,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: Spacing.md},
  text: {flex: 1},
});
