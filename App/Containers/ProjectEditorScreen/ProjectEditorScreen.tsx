import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  createProjectDraft,
  EMPTY_PROJECT_DRAFT,
  type ProjectDetails,
  type ProjectDraft,
} from '../../Models/ProjectDraft';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {selectProjectContents} from '../../Stores/OpenProject/Selectors';
import {ProjectActions} from '../../Stores/Project/Actions';
import type {ScreenProps} from '../Root/Routes';
import {OpenProjectGate} from '../Shared/OpenProjectGate';
import {ProjectForm} from './ProjectForm';

export function ProjectEditorScreen({route}: ScreenProps<'ProjectEditor'>) {
  const {t} = useTranslation();
  const {projectId} = route.params;
  const contents = useAppSelector(selectProjectContents);
  if (projectId === undefined) {
    return <NewProjectEditor />;
  }
  return (
    <OpenProjectGate projectId={projectId} title={t('projectEditor.editTitle')}>
      {contents && <StoredProjectEditor project={contents.project} contacts={contents.contacts} />}
    </OpenProjectGate>
  );
}

function NewProjectEditor() {
  const {t} = useTranslation();
  const [createProject] = useRequest(ProjectActions.create);

  async function saveDraft(draft: ProjectDraft) {
    const outcome = await createProject(draft);
    return outcome.isOk ? outcome.value : null;
  }

  return (
    <ProjectForm
      title={t('projectEditor.newTitle')}
      initialDraft={EMPTY_PROJECT_DRAFT}
      isReadOnly={false}
      onSave={saveDraft}
    />
  );
}

function StoredProjectEditor(details: ProjectDetails) {
  const {t} = useTranslation();
  const [original] = useState(details);
  const [updateProject] = useRequest(ProjectActions.update);
  const isArchived = details.project.status === 'archived';

  async function saveDraft(draft: ProjectDraft) {
    const outcome = await updateProject({original, draft});
    return outcome.isOk ? original.project.id : null;
  }

  return (
    <ProjectForm
      title={t(isArchived ? 'projectEditor.readOnlyTitle' : 'projectEditor.editTitle')}
      initialDraft={createProjectDraft(original)}
      isReadOnly={isArchived}
      onSave={saveDraft}
    />
  );
}
