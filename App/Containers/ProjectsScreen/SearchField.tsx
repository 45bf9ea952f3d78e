import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {Icon} from '../../Components/Icon';
import {IconButton} from '../../Components/IconButton';
import {Colors} from '../../Theme';
import {styles} from './ProjectsScreenStyle';

type Props = {query: string; onChange: (query: string) => void};

export function SearchField({query, onChange}: Props) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.search, isFocused && styles.focusedSearch]}>
      <Icon name="magnify" color={Colors.textMuted} />
      <TextInput
        aria-label={t('projects.search')}
        placeholder={t('projects.search')}
        placeholderTextColor={Colors.textMuted}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.searchInput}
      />
      {query !== '' && (
        <IconButton icon="close" label={t('projects.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
