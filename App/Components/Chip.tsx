import {Pressable, StyleSheet} from 'react-native';

import {Colors, CommonStyles, Metrics, Spacing} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Set it to make the chip one of a choice. */
  isSelected?: boolean;
};

export function Chip({label, onPress, icon, isSelected}: Props) {
  const color = isSelected ? Colors.onHeader : Colors.header;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.chip,
        pressed && CommonStyles.pressed,
        isSelected && styles.selected,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: Metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    borderWidth: 1,
    borderColor: Colors.controlBorder,
    borderRadius: Metrics.controlRadius,
    backgroundColor: Colors.surface,
  },
  selected: {backgroundColor: Colors.header, borderColor: Colors.header},
  label: {flexShrink: 1},
});
