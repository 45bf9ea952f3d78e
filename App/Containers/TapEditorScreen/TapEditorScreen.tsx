import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import {useAppSelector} from '../../Stores/Hooks';
import {selectTapsById} from '../../Stores/OpenProject/Selectors';
import type {TapReference} from '../../Stores/Tap/Actions';
import type {ScreenProps} from '../Root/Routes';
import {OpenProjectGate} from '../Shared/OpenProjectGate';
import {NewTapEditor} from './NewTapEditor';
import {StoredTapEditor} from './StoredTapEditor';

export function TapEditorScreen({route: {params}}: ScreenProps<'TapEditor'>) {
  const {t} = useTranslation();
  return (
    <OpenProjectGate projectId={params.projectId} title={t('tapEditor.title')}>
      {'tapId' in params ? <TapLookup {...params} /> : <NewTapEditor {...params} />}
    </OpenProjectGate>
  );
}

function TapLookup({tapId}: TapReference) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tap = useAppSelector(state => selectTapsById(state).get(tapId)?.tap);
  if (tap) {
    return <StoredTapEditor key={tap.id} tap={tap} />;
  }
  return (
    <Screen header={<HeaderBar title={t('tapEditor.title')} onBack={navigation.goBack} />}>
      <EmptyState
        icon="water-off-outline"
        title={t('tapEditor.missingTitle')}
        message={t('tapEditor.missingMessage')}
      >
        <Button label={t('tapEditor.missingAction')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
