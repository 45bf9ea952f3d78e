import type {ParseKeys} from 'i18next';
import {call, fork, put, select} from 'typed-redux-saga';
import {v4 as createId} from 'uuid';

import {loadProjectDeletion} from '../Database/DeletionRepository';
import {loadProjectContents} from '../Database/ProjectContentsRepository';
import {getCorrectedNowMs} from '../Database/UserDatabase';
import {getUnarchivedStatus} from '../Models/Completion';
import {buildLocationTree, type LocationNode} from '../Models/LocationTree';
import {
  buildProjectInserts,
  buildProjectUpdates,
  createProjectDraft,
  type ProjectDraft,
} from '../Models/ProjectDraft';
import {createUpdate} from '../Models/RecordChange';
import type {ClosingWork, Project, ProjectStatus} from '../Models/Records';
import {buildTreeCopyInserts} from '../Models/StructureChanges';
import {NoticeActions} from '../Stores/Notice/Actions';
import {selectProjectContents} from '../Stores/OpenProject/Selectors';
import {ProjectActions} from '../Stores/Project/Actions';
import {ProjectListActions} from '../Stores/ProjectList/Actions';
import {selectProjectTab} from '../Stores/ProjectList/Selectors';
import {selectCompletionBlocker} from '../Stores/Structure/Selectors';
import {takeRequest, type Saga} from './Effects';
import {saveChanges} from './OpenProjectSaga';
import {watchProjectList} from './ProjectListSaga';
import {watchStructure} from './StructureSaga';
import type {UserContext} from './UserContext';

export function* watchProject(context: UserContext): Saga {
  const {services} = context;
  yield* fork(watchProjectList, context);
  yield* fork(watchStructure, context);
  yield* takeRequest(services, ProjectActions.create, draft => createProject(context, draft, []));
  yield* takeRequest(services, ProjectActions.update, ({original, draft}) =>
    saveChanges(context, original.project.id, buildProjectUpdates(original, draft, createId)),
  );
  yield* takeRequest(services, ProjectActions.repeat, ({projectId, name}) =>
    repeatProject(context, projectId, name),
  );
  yield* takeRequest(services, ProjectActions.complete, ({projectId, closingWork}) =>
    completeProject(context, projectId, closingWork),
  );
  yield* takeRequest(services, ProjectActions.correctClosingWork, ({projectId, closingWork}) =>
    saveChanges(context, projectId, [createUpdate('project', projectId, closingWork)]),
  );
  yield* takeRequest(services, ProjectActions.archive, project =>
    setStatus(context, project, 'archived', 'projectActions.archived'),
  );
  yield* takeRequest(services, ProjectActions.unarchive, project =>
    setStatus(context, project, getUnarchivedStatus(project), 'projectActions.unarchived'),
  );
  yield* takeRequest(services, ProjectActions.delete, project => deleteProject(context, project));
}

function* createProject(
  context: UserContext,
  draft: ProjectDraft,
  tree: LocationNode[],
): Saga<string> {
  const id = createId();
  const createdAt = yield* call(getCorrectedNowMs, context.database);
  yield* saveChanges(context, id, [
    ...buildProjectInserts(draft, {id, createdAt}, createId),
    ...buildTreeCopyInserts(tree, id, createId),
  ]);
  if ((yield* select(selectProjectTab)) !== 'active') {
    yield* put(ProjectListActions.openTab('active'));
  }
  return id;
}

function* repeatProject(context: UserContext, projectId: string, name: string): Saga<string> {
  const openContents = yield* select(selectProjectContents);
  const source =
    openContents?.project.id === projectId
      ? openContents
      : yield* call(loadProjectContents, context.database, projectId);
  if (!source) {
    throw new Error(`project ${projectId} is absent or deleted and cannot be repeated`);
  }
  const tree = buildLocationTree(source.locations, source.taps);
  return yield* createProject(context, {...createProjectDraft(source), name}, tree);
}

function* completeProject(
  context: UserContext,
  projectId: string,
  closingWork: ClosingWork,
): Saga<boolean> {
  const completedAt = yield* call(getCorrectedNowMs, context.database);
  if (yield* select(selectCompletionBlocker)) {
    return false;
  }
  yield* saveChanges(context, projectId, [
    createUpdate('project', projectId, {...closingWork, status: 'completed', completedAt}),
  ]);
  return true;
}

function* setStatus(
  context: UserContext,
  project: Project,
  status: ProjectStatus,
  messageKey: ParseKeys,
): Saga {
  yield* saveChanges(context, project.id, [createUpdate('project', project.id, {status})]);
  yield* put(NoticeActions.show({tone: 'positive', messageKey}));
}

function* deleteProject(context: UserContext, project: Project): Saga {
  const changes = yield* call(loadProjectDeletion, context.database, project.id);
  yield* saveChanges(context, project.id, changes);
  yield* put(NoticeActions.show({tone: 'positive', messageKey: 'projectActions.deleted'}));
}
