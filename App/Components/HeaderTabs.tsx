import {Pressable, StyleSheet, View} from 'react-native';

import {Colors, CommonStyles, Metrics} from '../Theme';
import {AppText} from './AppText';

type Props<Key extends string> = {
  tabs: {key: Key; label: string}[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
};

/** A child of `HeaderBar`. */
export function HeaderTabs<Key extends string>({tabs, selectedKey, onSelect}: Props<Key>) {
  return (
    <View role="tablist" style={styles.list}>
      {tabs.map(({key, label}) => (
        <Pressable
          key={key}
          role="tab"
          aria-selected={key === selectedKey}
          onPress={() => onSelect(key)}
          style={({pressed}) => [
            styles.tab,
            key === selectedKey && styles.selected,
            pressed && CommonStyles.pressedOnHeader,
          ]}
        >
          <AppText
            variant="rowStrong"
            color={key === selectedKey ? Colors.onHeader : Colors.onHeaderMuted}
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flexDirection: 'row'},
  tab: {
    flex: 1,
    minHeight: Metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: {borderBottomColor: Colors.action},
});
