import {call, put} from 'typed-redux-saga';

import {buildDiscardChanges} from '../Database/HiddenRunRepository';
import {buildRestoreChanges, type ProjectChanges} from '../Database/RestoreRepository';
import {writeRecords} from '../Database/WriteRecords';
import {NoticeActions} from '../Stores/Notice/Actions';
import {RecordActions} from '../Stores/Records/Actions';
import {SyncActions} from '../Stores/Sync/Actions';
import {takeRequest, type Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchHiddenRuns(context: UserContext): Saga {
  const {database, services} = context;
  yield* takeRequest(services, SyncActions.restoreTap, function* ({tapId}) {
    const tapKey = {entity: 'tap', id: tapId} as const;
    yield* saveUnchecked(context, yield* call(buildRestoreChanges, database, tapKey));
    yield* put(NoticeActions.show({tone: 'positive', messageKey: 'syncStatus.hidden.restored'}));
  });
  yield* takeRequest(services, SyncActions.discardRuns, function* ({tapId}) {
    yield* saveUnchecked(context, yield* call(buildDiscardChanges, database, tapId));
  });
}

// Unlike saveChanges, this also writes to an archived project.
function* saveUnchecked({database}: UserContext, {projectId, changes}: ProjectChanges): Saga {
  yield* call(writeRecords, database, null, changes);
  yield* put(RecordActions.written({projectId}));
  // Reloads the open project.
  yield* put(RecordActions.pulled());
}
