import type {Action} from '@reduxjs/toolkit';
import {call, put, select, takeLatest} from 'typed-redux-saga';

import {loadContentsPatch, loadProjectContents} from '../Database/ProjectContentsRepository';
import {writeRecords} from '../Database/WriteRecords';
import type {RecordChange} from '../Models/RecordChange';
import {OpenProjectActions} from '../Stores/OpenProject/Actions';
import {selectOpenProjectId} from '../Stores/OpenProject/Selectors';
import {RecordActions} from '../Stores/Records/Actions';
import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchOpenProject(context: UserContext): Saga {
  yield* takeLatest([OpenProjectActions.open, RecordActions.pulled], function* () {
    const projectId = yield* select(selectOpenProjectId);
    if (projectId !== null) {
      yield* dispatchLoad(context, projectId, async () => {
        const contents = await loadProjectContents(context.database, projectId);
        return OpenProjectActions.loaded({projectId, contents});
      });
    }
  });
}

/** Writes through the single write path and returns once the open project shows the change. */
export function* saveChanges(
  context: UserContext,
  projectId: string | null,
  changes: RecordChange[],
): Saga {
  yield* call(writeRecords, context.database, projectId, changes);
  if (projectId !== null && projectId === (yield* select(selectOpenProjectId))) {
    yield* dispatchLoad(context, projectId, async () => {
      const patch = await loadContentsPatch(context.database, projectId, changes);
      return patch
        ? OpenProjectActions.patched(patch)
        : OpenProjectActions.loaded({projectId, contents: null});
    });
  }
  yield* put(RecordActions.written({projectId}));
}

function* dispatchLoad(
  {services}: UserContext,
  projectId: string,
  load: () => Promise<Action>,
): Saga {
  try {
    yield* put(yield* call(load));
  } catch (error) {
    services.crashReporter.recordError('database', error);
    yield* put(OpenProjectActions.loadFailed({projectId}));
  }
}
