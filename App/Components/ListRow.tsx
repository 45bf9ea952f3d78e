import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View, type PressableProps} from 'react-native';

import {Colors, CommonStyles, Metrics, Spacing} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type Props = Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  iconSize?: number;
  titleColor?: string;
  /** A pressable row shows a chevron unless this is set; pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  iconSize,
  titleColor,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color={Colors.textMuted} />,
  ...pressableProps
}: Props) {
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} size={iconSize} />}
      <View style={CommonStyles.fill}>
        <AppText variant="rowStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText color={Colors.textMuted}>{subtitle}</AppText> : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={({pressed}) => [styles.row, pressed && CommonStyles.pressed]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: Metrics.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
});
