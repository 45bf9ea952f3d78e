import difference from 'lodash/difference';
import {buffers} from 'redux-saga';
import {actionChannel, call, put, select, take} from 'typed-redux-saga';

import {loadSyncStatus} from '../Database/SyncStatusRepository';
import {getRecordKey} from '../Models/SyncRecords';
import {RecordActions} from '../Stores/Records/Actions';
import {SyncActions} from '../Stores/Sync/Actions';
import {selectFailuresByKey} from '../Stores/Sync/Selectors';
import type {Saga} from './Effects';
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
