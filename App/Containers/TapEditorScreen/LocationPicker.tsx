import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Modal, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {Button} from '../../Components/Button';
import {Divider} from '../../Components/Card';
import {EmptyState} from '../../Components/EmptyState';
import {HeaderBar} from '../../Components/HeaderBar';
import {Icon, LOCATION_ICONS} from '../../Components/Icon';
import {ListRow} from '../../Components/ListRow';
import {Screen} from '../../Components/Screen';
import {SearchField} from '../../Components/SearchField';
import {searchLocations} from '../../Models/LocationSearch';
import {flattenTree, formatPath} from '../../Models/LocationTree';
import {useAppSelector} from '../../Stores/Hooks';
import {selectLocationTree} from '../../Stores/OpenProject/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import {styles} from './TapEditorScreenStyle';

type Props = {selectedId: string; onSelect: (locationId: string) => void; onClose: () => void};

/** Covers the screen while mounted. It is no `Dialog`, whose scroll view defeats virtualization. */
export function LocationPicker({selectedId, onSelect, onClose}: Props) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const nodes = searchLocations(flattenTree(useAppSelector(selectLocationTree)), query);
  const title = t('locationPicker.title');

  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView testID="dialog" behavior="padding" style={CommonStyles.fill}>
          <Screen header={<HeaderBar title={title} backIcon="close" onBack={onClose} />}>
            <View style={styles.pickerSearch}>
              <SearchField label={t('locationPicker.search')} query={query} onChange={setQuery} />
            </View>
            <FlatList
              data={nodes}
              keyExtractor={node => node.location.id}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={styles.pickerList}
              ItemSeparatorComponent={Divider}
              renderItem={({item: {location, path}}) => (
                <ListRow
                  role="radio"
                  aria-label={formatPath(path)}
                  aria-checked={location.id === selectedId}
                  icon={LOCATION_ICONS[location.kind]}
                  title={location.name}
                  subtitle={formatPath(path.slice(0, -1))}
                  trailing={
                    location.id === selectedId && <Icon name="check" color={Colors.passed} />
                  }
                  onPress={() => onSelect(location.id)}
                />
              )}
              ListEmptyComponent={
                <EmptyState
                  icon="magnify"
                  title={t('locationPicker.noMatchTitle')}
                  message={t('locationPicker.noMatchMessage')}
                >
                  <Button
                    label={t('locationPicker.showAll')}
                    variant="secondary"
                    onPress={() => setQuery('')}
                  />
                </EmptyState>
              }
            />
          </Screen>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}
