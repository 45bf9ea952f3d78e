import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import {LoadingState} from '../../Components/LoadingState';
import type {ProjectTab} from '../../Models/ProjectList';
import {useAppSelector} from '../../Stores/Hooks';
import {ProjectListActions} from '../../Stores/ProjectList/Actions';
import {
  selectHasArchivedProjects,
  selectProjectListStatus,
  selectProjectTab,
} from '../../Stores/ProjectList/Selectors';
import {selectIsPullIncomplete} from '../../Stores/Sync/Selectors';

type Props = {query: string; onClearSearch: () => void; onCreate: () => void};

/** Says why the list has no card, and what to do next. */
export function EmptyProjectList({query, onClearSearch, onCreate}: Props) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const tab = useAppSelector(selectProjectTab);
  const status = useAppSelector(selectProjectListStatus);
  const hasArchivedProjects = useAppSelector(selectHasArchivedProjects);
  const isPullIncomplete = useAppSelector(selectIsPullIncomplete);
  const openTab = (nextTab: ProjectTab) => dispatch(ProjectListActions.openTab(nextTab));

  if (status === 'loading') {
    return <LoadingState />;
  }
  if (status === 'error') {
    return (
      <EmptyState
        tone="negative"
        icon="database-alert-outline"
        title={t('projects.errorTitle')}
        message={t('openProject.errorMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={() => openTab(tab)} />
      </EmptyState>
    );
  }
  if (query !== '') {
    return (
      <EmptyState
        icon="magnify"
        title={t('projects.noMatchTitle')}
        message={t(`projects.noMatchMessage.${tab}`, {query})}
      >
        {tab === 'active' && hasArchivedProjects && (
          <Button
            variant="secondary"
            label={t('projects.searchArchive')}
            onPress={() => openTab('archived')}
          />
        )}
        <Button variant="secondary" label={t('projects.showAll')} onPress={onClearSearch} />
      </EmptyState>
    );
  }
  if (isPullIncomplete) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('projects.pullingTitle')}
        message={t('projects.pullingMessage')}
      >
        <Button variant="secondary" icon="plus" label={t('projects.new')} onPress={onCreate} />
      </EmptyState>
    );
  }
  if (tab === 'archived') {
    return (
      <EmptyState
        icon="archive-outline"
        title={t('projects.emptyArchiveTitle')}
        message={t('projects.emptyArchiveMessage')}
      >
        <Button
          variant="secondary"
          label={t('projects.showActive')}
          onPress={() => openTab('active')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="office-building-outline"
      title={t(hasArchivedProjects ? 'projects.noActiveTitle' : 'projects.emptyTitle')}
      message={t(hasArchivedProjects ? 'projects.noActiveMessage' : 'projects.emptyMessage')}
    >
      <Button icon="plus" label={t('projects.create')} onPress={onCreate} />
    </EmptyState>
  );
}
