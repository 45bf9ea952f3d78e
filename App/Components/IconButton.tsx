import {Pressable, StyleSheet} from 'react-native';

import {Colors, CommonStyles, Metrics} from '../Theme';
import {Icon, type IconName} from './Icon';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isOnHeader?: boolean;
  isDisabled?: boolean;
};

export function IconButton({icon, label, onPress, isOnHeader = false, isDisabled = false}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        pressed && (isOnHeader ? CommonStyles.pressedOnHeader : CommonStyles.pressed),
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={26} color={isOnHeader ? Colors.onHeader : Colors.header} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Metrics.touchTarget,
    height: Metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Metrics.pillRadius,
  },
  disabled: {opacity: 0.3},
});
