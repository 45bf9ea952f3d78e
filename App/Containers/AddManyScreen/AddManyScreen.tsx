import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import {findNode} from '../../Models/LocationTree';
import {useAppSelector} from '../../Stores/Hooks';
import {selectLocationTree} from '../../Stores/OpenProject/Selectors';
import type {ScreenProps} from '../Root/Routes';
import {OpenProjectGate} from '../Shared/OpenProjectGate';
import {AddManyForm} from './AddManyForm';

export function AddManyScreen({navigation, route}: ScreenProps<'AddMany'>) {
  const {t} = useTranslation();
  const {projectId, parentId, kind} = route.params;
  const tree = useAppSelector(selectLocationTree);
  const parent = parentId === null ? null : findNode(tree, parentId);
  return (
    <OpenProjectGate projectId={projectId} title={t('addMany.title')}>
      {parent === undefined ? (
        <Screen header={<HeaderBar title={t('addMany.title')} onBack={navigation.goBack} />}>
          <EmptyState
            icon="folder-remove-outline"
            title={t('addMany.missingParent')}
            message={t('openProject.missingMessage')}
          >
            <Button label={t('common.close')} onPress={navigation.goBack} />
          </EmptyState>
        </Screen>
      ) : (
        <AddManyForm
          projectId={projectId}
          parent={parent}
          initialKind={kind === 'unit' ? 'unit' : 'room'}
        />
      )}
    </OpenProjectGate>
  );
}
