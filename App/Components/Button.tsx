import {Pressable, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {Colors, Metrics, Spacing} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';

const VARIANTS = {
  primary: {fill: Colors.action, pressed: Colors.actionPressed, text: Colors.text},
  secondary: {fill: Colors.surface, pressed: Colors.surfacePressed, text: Colors.header},
  destructive: {fill: Colors.failed, pressed: Colors.heat, text: Colors.onStrong},
  text: {fill: 'transparent', pressed: Colors.surfacePressed, text: Colors.header},
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props) {
  const colors = VARIANTS[variant];
  const textColor = isDisabled ? Colors.textMuted : colors.text;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        {backgroundColor: pressed ? colors.pressed : colors.fill},
        variant === 'secondary' && styles.outlined,
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <Spinner color={textColor} /> : icon && <Icon name={icon} color={textColor} />}
      <AppText
        variant="rowStrong"
        color={textColor}
        isCentered
        maxFontSizeMultiplier={1.4}
        style={[styles.label, variant === 'primary' && styles.primaryLabel]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={textColor} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: Metrics.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
    borderRadius: Metrics.controlRadius,
  },
  outlined: {borderWidth: 1, borderColor: Colors.controlBorder},
  disabled: {backgroundColor: Colors.pendingSurface, borderColor: Colors.pendingSurface},
  label: {flexShrink: 1},
  primaryLabel: {fontWeight: '700'},
});
