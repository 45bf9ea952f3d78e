import {useTranslation} from 'react-i18next';

import {findNode} from '../../Models/LocationTree';
import {useAppSelector} from '../../Stores/Hooks';
import {selectLocationTree} from '../../Stores/OpenProject/Selectors';
import type {ScreenProps} from '../Root/Routes';
import {MissingRecordScreen} from '../Shared/MissingRecordScreen';
import {OpenProjectGate} from '../Shared/OpenProjectGate';
import {AddManyForm} from './AddManyForm';

export function AddManyScreen({navigation, route}: ScreenProps<'AddMany'>) {
  const {t} = useTranslation();
  const {projectId, parentId} = route.params;
  const tree = useAppSelector(selectLocationTree);
  const parent = parentId === null ? null : findNode(tree, parentId);
  return (
    <OpenProjectGate projectId={projectId} title={t('addMany.title')}>
      {parent === undefined ? (
        <MissingRecordScreen
          headerTitle={t('addMany.title')}
          icon="folder-remove-outline"
          title={t('addMany.missingParent')}
          message={t('openProject.missingMessage')}
          actionLabel={t('common.close')}
          onAction={navigation.goBack}
        />
      ) : (
        <AddManyForm projectId={projectId} parent={parent} />
      )}
    </OpenProjectGate>
  );
}
