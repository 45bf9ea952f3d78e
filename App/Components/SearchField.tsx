import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {Colors, CommonStyles, Fonts, Metrics, Spacing} from '../Theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

type Props = {label: string; query: string; onChange: (query: string) => void};

export function SearchField({label, query, onChange}: Props) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="magnify" color={Colors.textMuted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={Colors.textMuted}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close" label={t('projects.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...CommonStyles.row,
    paddingLeft: Spacing.md,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Metrics.controlRadius,
    backgroundColor: Colors.surface,
  },
  focused: {borderColor: Colors.header},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Metrics.touchTarget,
    fontSize: Fonts.row.fontSize,
    color: Colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
