import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {useConfirm} from '../../Components/ConfirmProvider';
import type {MenuItem} from '../../Components/OverflowMenu';
import {countOpenTaps} from '../../Models/Completion';
import type {Project} from '../../Models/Records';
import {useRequest} from '../../Stores/Hooks';
import {selectProject, selectStatusCounts} from '../../Stores/OpenProject/Selectors';
import {ProjectActions} from '../../Stores/Project/Actions';
import {selectProjectProgress} from '../../Stores/ProjectList/Selectors';
import type {RootState} from '../../Stores/RootState';
import type {Navigation} from '../Root/Routes';

type Callbacks = {
  onRepeat: () => void;
  /** Called once the user has confirmed archiving or deleting, before the write. */
  onRemove?: () => void;
};

/** The actions that the project list and the project's own screen both offer. */
export function useProjectMenu(project: Project, {onRepeat, onRemove}: Callbacks) {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const store = useStore<RootState>();
  const confirm = useConfirm();
  const [archiveProject] = useRequest(ProjectActions.archive);
  const [unarchiveProject] = useRequest(ProjectActions.unarchive);
  const [deleteProject] = useRequest(ProjectActions.delete);
  const isArchived = project.status === 'archived';

  async function confirmArchive() {
    const openTapCount = selectOpenTapCount(store.getState(), project.id);
    const paragraphs = compact([
      openTapCount > 0 && t('projectActions.archiveOpenTaps', {count: openTapCount}),
      t('projectActions.archiveMessage'),
    ]);
    const isConfirmed = await confirm({
      title: t('projectActions.archiveTitle', {name: project.name}),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('projectActions.archive'),
    });
    if (isConfirmed) {
      onRemove?.();
      await archiveProject(project);
    }
  }

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('projectActions.deleteTitle', {name: project.name}),
      message: t('projectActions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onRemove?.();
      await deleteProject(project);
    }
  }

  const archiveItem: MenuItem = isArchived
    ? {
        label: t('projectActions.unarchive'),
        icon: 'archive-arrow-up-outline',
        onSelect: () => unarchiveProject(project),
      }
    : {label: t('projectActions.archive'), icon: 'archive-outline', onSelect: confirmArchive};

  const menuItems: MenuItem[] = [
    {
      label: t(isArchived ? 'projectEditor.readOnlyTitle' : 'projectEditor.editTitle'),
      icon: isArchived ? 'information-outline' : 'pencil-outline',
      onSelect: () => navigation.navigate('ProjectEditor', {projectId: project.id}),
    },
    {label: t('projectActions.repeat'), icon: 'repeat', onSelect: onRepeat},
    archiveItem,
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      onSelect: confirmDelete,
      isDestructive: true,
    },
  ];

  return {menuItems, archiveItem};
}

function selectOpenTapCount(state: RootState, projectId: string): number {
  const counts =
    selectProject(state)?.id === projectId
      ? selectStatusCounts(state)
      : selectProjectProgress(state, projectId)?.counts;
  return counts ? countOpenTaps(counts) : 0;
}
