import difference from 'lodash/difference';
import {buffers} from 'redux-saga';
import {actionChannel, call, put, select, take} from 'typed-redux-saga';

import {buildDiscardChanges} from '../Database/HiddenRunRepository';
import {buildRestoreChanges, type ProjectChanges} from '../Database/RestoreRepository';
import {loadSyncStatus} from '../Database/SyncStatusRepository';
import {writeRecords} from '../Database/WriteRecords';
import {getRecordKey} from '../Models/SyncRecords';
import {NoticeActions} from '../Stores/Notice/Actions';
import {RecordActions} from '../Stores/Records/Actions';
import {SyncActions} from '../Stores/Sync/Actions';
import {selectFailuresByKey} from '../Stores/Sync/Selectors';
import {takeRequest, type Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchSyncStatus(context: UserContext): Saga {
  const changes = yield* actionChannel(
    [
      RecordActions.written,
      RecordActions.pulled,
      SyncActions.progressed,
      SyncActions.attemptFailed,
      SyncActions.itemsFailed,
      SyncActions.failuresCleared,
    ],
    buffers.sliding(1),
  );
  try {
    while (true) {
      yield* reloadStatus(context);
      yield* take(changes);
    }
  } finally {
    changes.close();
  }
}

function* reloadStatus({database, services, session: {userId}}: UserContext): Saga {
  try {
    const failuresByKey = yield* select(selectFailuresByKey, userId);
    const status = yield* call(loadSyncStatus, database, failuresByKey);
    yield* put(SyncActions.statusLoaded(status));
    const keys = difference(Object.keys(failuresByKey), status.failedItems.map(getRecordKey));
    if (keys.length > 0) {
      yield* put(SyncActions.failuresCleared({userId, keys}));
    }
  } catch (error) {
    services.crashReporter.recordError('database', error);
  }
}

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
