import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {HeaderBar} from '../../Components/HeaderBar';
import {OverflowMenu, type MenuItem} from '../../Components/OverflowMenu';
import {Screen} from '../../Components/Screen';
import type {ProjectContents} from '../../Models/Records';
import {useAppSelector} from '../../Stores/Hooks';
import {selectProjectContents} from '../../Stores/OpenProject/Selectors';
import type {Navigation, ScreenProps} from '../Root/Routes';
import {OpenProjectGate} from '../Shared/OpenProjectGate';
import {RepeatProjectDialog} from '../Shared/RepeatProjectDialog';
import {useProjectMenu} from '../Shared/useProjectMenu';
import {CompletionDialog} from './CompletionDialog';
import {ProjectFooter} from './ProjectFooter';
import {ProjectTree} from './ProjectTree';

export function ProjectDetailScreen({route}: ScreenProps<'ProjectDetail'>) {
  const {t} = useTranslation();
  const {projectId} = route.params;
  const contents = useAppSelector(selectProjectContents);
  return (
    <OpenProjectGate projectId={projectId} title={t('projectDetail.title')}>
      {contents && <ProjectDetail key={projectId} contents={contents} />}
    </OpenProjectGate>
  );
}

function ProjectDetail({contents: {project, contacts}}: {contents: ProjectContents}) {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const [openDialog, setOpenDialog] = useState<'completion' | 'repeat' | null>(null);
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const isReordering = isReorderRequested && project.status !== 'archived';
  const {menuItems, archiveItem} = useProjectMenu(project, {
    onRepeat: () => setOpenDialog('repeat'),
    onRemove: navigation.popToTop,
  });
  const completeItem: MenuItem = {
    label: t('completion.action'),
    icon: 'check-circle-outline',
    onSelect: () => setOpenDialog('completion'),
  };
  const closeDialog = () => setOpenDialog(null);

  return (
    <Screen
      header={
        <HeaderBar
          title={project.name}
          onBack={navigation.goBack}
          actions={
            <OverflowMenu
              items={project.status === 'active' ? [completeItem, ...menuItems] : menuItems}
              isOnHeader
            />
          }
        />
      }
      footer={
        isReordering ? (
          <Button label={t('common.done')} onPress={() => setIsReorderRequested(false)} />
        ) : (
          <ProjectFooter project={project} completeItem={completeItem} archiveItem={archiveItem} />
        )
      }
    >
      <ProjectTree
        project={project}
        contacts={contacts}
        isReordering={isReordering}
        onReorder={() => setIsReorderRequested(true)}
      />
      {openDialog === 'completion' && (
        <CompletionDialog projectId={project.id} onClose={closeDialog} />
      )}
      {openDialog === 'repeat' && (
        <RepeatProjectDialog
          project={project}
          onRepeated={projectId => navigation.replace('ProjectDetail', {projectId})}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
