import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type PressableProps,
} from 'react-native';
import {Menu, MenuOption, MenuOptions, MenuTrigger} from 'react-native-popup-menu';

import {Colors, CommonStyles, Metrics, Spacing} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export type MenuItem = {
  label: string;
  icon: IconName;
  onSelect: () => void;
  isDestructive?: boolean;
};

/** `open()` lets a long press open the same menu. */
export type OverflowMenuHandle = Menu;

type Props = {
  items: MenuItem[];
  label?: string;
  icon?: IconName;
  isOnHeader?: boolean;
  ref?: Ref<OverflowMenuHandle>;
};

export function OverflowMenu({items, label, icon = 'dots-vertical', isOnHeader, ref}: Props) {
  const {t} = useTranslation();
  const triggerTouchable: PressableProps = {
    role: 'button',
    'aria-label': label ?? t('common.moreActions'),
    style: ({pressed}) => [
      styles.triggerShape,
      pressed && (isOnHeader ? CommonStyles.pressedOnHeader : CommonStyles.pressed),
    ],
  };
  return (
    <Menu ref={ref}>
      <MenuTrigger
        style={styles.trigger}
        customStyles={{TriggerTouchableComponent: Pressable, triggerTouchable}}
      >
        <Icon name={icon} size={26} color={isOnHeader ? Colors.onHeader : Colors.header} />
      </MenuTrigger>
      <MenuOptions customStyles={{optionsContainer: styles.options}}>
        <MenuItemList items={items} />
      </MenuOptions>
    </Menu>
  );
}

function MenuItemList({items}: {items: MenuItem[]}) {
  const {height} = useWindowDimensions();
  return (
    <ScrollView role="menu" style={{maxHeight: height * 0.75}}>
      {items.map(item => (
        <MenuOption
          key={item.label}
          style={styles.option}
          customStyles={{
            OptionTouchableComponent: Pressable,
            optionTouchable: {
              role: 'menuitem',
              'aria-label': item.label,
              style: ({pressed}) => pressed && CommonStyles.pressed,
            } satisfies PressableProps,
          }}
          onSelect={() => {
            item.onSelect();
          }}
        >
          <Icon name={item.icon} color={item.isDestructive ? Colors.failed : Colors.header} />
          <AppText
            variant="row"
            color={item.isDestructive ? Colors.failed : Colors.text}
            style={CommonStyles.fill}
          >
            {item.label}
          </AppText>
        </MenuOption>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  triggerShape: {borderRadius: Metrics.pillRadius},
  trigger: {
    width: Metrics.touchTarget,
    height: Metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  options: {
    width: 280,
    paddingVertical: Spacing.xs,
    borderRadius: Metrics.cardRadius,
    boxShadow: '0 4px 24px rgba(16, 36, 44, 0.25)',
  },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
  },
});
