import {Pressable, StyleSheet, View} from 'react-native';

import {Colors, Metrics, Spacing} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type Props = {
  icon: IconName;
  iconColor: string;
  text: string;
  /** For screen readers. */
  label: string;
  onPress?: () => void;
};

export function HeaderChip({icon, iconColor, text, label, onPress}: Props) {
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      focusable={Boolean(onPress)}
      onPress={onPress && (() => onPress())}
      style={({pressed}) => [styles.target, pressed && onPress && styles.pressed]}
    >
      <View style={styles.chip}>
        <Icon name={icon} size={18} color={iconColor} />
        <AppText
          variant="bodyStrong"
          color={Colors.onHeader}
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: Metrics.touchTarget, justifyContent: 'center', paddingHorizontal: Spacing.xs},
  pressed: {opacity: 0.7},
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingLeft: Spacing.sm,
    paddingRight: Spacing.md,
    borderRadius: Metrics.pillRadius,
    backgroundColor: Colors.headerRaised,
  },
  text: {fontVariant: ['tabular-nums']},
});
