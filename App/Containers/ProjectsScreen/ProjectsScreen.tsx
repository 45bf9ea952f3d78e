import {useCallback, useDeferredValue, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View, type ListRenderItem} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {HeaderBar} from '../../Components/HeaderBar';
import {HeaderTabs} from '../../Components/HeaderTabs';
import {IconButton} from '../../Components/IconButton';
import {Screen} from '../../Components/Screen';
import {SearchField} from '../../Components/SearchField';
import {PROJECT_TABS, searchProjects} from '../../Models/ProjectList';
import type {Project} from '../../Models/Records';
import {useAppSelector} from '../../Stores/Hooks';
import {ProjectListActions} from '../../Stores/ProjectList/Actions';
import {
  selectListedProjects,
  selectProjectListStatus,
  selectProjectTab,
} from '../../Stores/ProjectList/Selectors';
import {CommonStyles} from '../../Theme';
import {ProbeChip} from '../DeviceScreen/ProbeChip';
import type {ScreenProps} from '../Root/Routes';
import {RepeatProjectDialog} from '../Shared/RepeatProjectDialog';
import {SyncBanner} from '../SyncStatusScreen/SyncBanner';
import {EmptyProjectList} from './EmptyProjectList';
import {ProjectCard} from './ProjectCard';
import {styles} from './ProjectsScreenStyle';

export function ProjectsScreen({navigation}: ScreenProps<'Projects'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const projects = useAppSelector(selectListedProjects);
  const tab = useAppSelector(selectProjectTab);
  const status = useAppSelector(selectProjectListStatus);
  // An empty or failed list offers its own action. While a tab loads, the controls stay in place.
  const hasListControls = status === 'loading' || (status === 'ready' && projects.length > 0);
  const [query, setQuery] = useState('');
  const [projectToRepeat, setProjectToRepeat] = useState<Project | null>(null);
  // The typed character appears first, and fast typing skips the lists in between.
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchProjects(projects, deferredQuery), [projects, deferredQuery]);

  useEffect(() => {
    dispatch(ProjectListActions.openTab('active'));
  }, [dispatch]);

  const renderCard = useCallback<ListRenderItem<Project>>(
    ({item}) => <ProjectCard project={item} onRepeat={setProjectToRepeat} />,
    [],
  );
  const openEditor = () => navigation.navigate('ProjectEditor', {});

  return (
    <Screen
      header={
        <HeaderBar
          title={t('projects.title')}
          actions={
            <>
              <ProbeChip />
              <IconButton
                icon="cog-outline"
                label={t('projects.settings')}
                onPress={() => navigation.navigate('Settings')}
                isOnHeader
              />
            </>
          }
        >
          <HeaderTabs
            tabs={PROJECT_TABS.map(key => ({key, label: t(`projects.tab.${key}`)}))}
            selectedKey={tab}
            onSelect={key => dispatch(ProjectListActions.openTab(key))}
          />
        </HeaderBar>
      }
      footer={
        hasListControls && <Button icon="plus" label={t('projects.new')} onPress={openEditor} />
      }
    >
      <FlatList
        data={status === 'ready' ? matches : []}
        renderItem={renderCard}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SyncBanner />
            {(hasListControls || query !== '') && (
              <SearchField label={t('projects.search')} query={query} onChange={setQuery} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyProjectList
            query={deferredQuery.trim()}
            onClearSearch={() => setQuery('')}
            onCreate={openEditor}
          />
        }
        style={CommonStyles.fill}
      />
      {projectToRepeat && (
        <RepeatProjectDialog
          project={projectToRepeat}
          onRepeated={projectId => navigation.navigate('ProjectDetail', {projectId})}
          onClose={() => setProjectToRepeat(null)}
        />
      )}
    </Screen>
  );
}
