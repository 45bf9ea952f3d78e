import {call, put, select, takeLatest} from 'typed-redux-saga';

import {loadProjectContents} from '../Database/ProjectContentsRepository';
import {writeRecords} from '../Database/WriteRecords';
import type {RecordChange} from '../Models/RecordChange';
import {OpenProjectActions} from '../Stores/OpenProject/Actions';
import {selectOpenProjectId} from '../Stores/OpenProject/Selectors';
import {RecordActions} from '../Stores/Records/Actions';
import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchOpenProject(context: UserContext): Saga {
  yield* takeLatest([OpenProjectActions.open, RecordActions.pulled], () =>
    reloadOpenProject(context),
  );
}

/** Writes through the single write path and returns once the open project shows the change. */
export function* saveChanges(
  context: UserContext,
  projectId: string | null,
  changes: RecordChange[],
): Saga {
  yield* call(writeRecords, context.database, projectId, changes);
  if (projectId !== null && projectId === (yield* select(selectOpenProjectId))) {
    yield* reloadOpenProject(context);
  }
  yield* put(RecordActions.written({projectId}));
}

function* reloadOpenProject({database, services}: UserContext): Saga {
  const projectId = yield* select(selectOpenProjectId);
  if (projectId === null) {
    return;
  }
  try {
    const contents = yield* call(loadProjectContents, database, projectId);
    yield* put(OpenProjectActions.loaded({projectId, contents}));
  } catch (error) {
    services.crashReporter.recordError('database', error);
    yield* put(OpenProjectActions.loadFailed({projectId}));
  }
}
