import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../Stores/Hooks';
import {selectTapsById} from '../../Stores/OpenProject/Selectors';
import type {TapReference} from '../../Stores/Tap/Actions';
import type {ScreenProps} from '../Root/Routes';
import {MissingRecordScreen} from '../Shared/MissingRecordScreen';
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
    <MissingRecordScreen
      headerTitle={t('tapEditor.title')}
      icon="water-off-outline"
      title={t('tapEditor.missingTitle')}
      message={t('tapEditor.missingMessage')}
      actionLabel={t('tapEditor.missingAction')}
      onAction={navigation.goBack}
    />
  );
}
