import {
  delay,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
  throttle,
} from 'typed-redux-saga';

import {NoticeActions} from '../Stores/Notice/Actions';
import {PhoneActions} from '../Stores/Phone/Actions';
import {RecordActions} from '../Stores/Records/Actions';
import {SessionActions} from '../Stores/Session/Actions';
import {SyncActions} from '../Stores/Sync/Actions';
import {selectFailuresByKey, selectWaitingCount} from '../Stores/Sync/Selectors';
import type {Saga} from './Effects';
import {watchHiddenRuns} from './HiddenRunSaga';
import {downloadFiles, uploadFiles} from './SyncFilesSaga';
import {watchLiveSignals} from './SyncLiveSaga';
import {createRecordsJob} from './SyncRecordsSaga';
import {watchServerChanges} from './SyncReloadSaga';
import {watchSyncStatus} from './SyncStatusSaga';
import {runSyncWorker} from './SyncWorker';
import type {UserContext} from './UserContext';

const WRITE_DEBOUNCE_MS = 1000;

export function* watchSync(context: UserContext): Saga {
  yield* fork(watchSyncStatus, context);
  yield* fork(watchHiddenRuns, context);
  yield* fork(watchServerChanges);
  yield* throttle(WRITE_DEBOUNCE_MS, RecordActions.written, requestPush);
  yield* takeLatest(SyncActions.syncNow, () => syncNow(context));
  yield* takeEvery(SyncActions.retryItem, ({payload: key}) => retryItems(context, [key]));

  // Three workers, so that a slow file delays neither records nor files in the other direction.
  const recordTriggers = [
    SessionActions.started,
    PhoneActions.networkChanged,
    PhoneActions.foregroundChanged,
    SyncActions.pushRequested,
    SyncActions.pullRequested,
  ];
  const fileTriggers = [SyncActions.attemptSucceeded, SyncActions.pushRequested];
  yield* fork(runSyncWorker, context, recordTriggers, createRecordsJob(context));
  yield* fork(runSyncWorker, context, fileTriggers, () => uploadFiles(context));
  yield* fork(runSyncWorker, context, fileTriggers, () => downloadFiles(context));
  yield* fork(watchLiveSignals, context);
}

// The delay runs from the first write, so a steady stream of writes cannot postpone the push.
function* requestPush(): Saga {
  yield* delay(WRITE_DEBOUNCE_MS);
  // The readings of a running run leave nothing to push.
  if ((yield* select(selectWaitingCount)) > 0) {
    yield* put(SyncActions.pushRequested());
  }
}

function* retryItems({session: {userId}}: UserContext, keys: string[]): Saga {
  yield* put(SyncActions.failuresCleared({userId, keys}));
  yield* put(SyncActions.pushRequested());
}

function* syncNow(context: UserContext): Saga {
  const failuresByKey = yield* select(selectFailuresByKey, context.session.userId);
  yield* retryItems(context, Object.keys(failuresByKey));
  const [failure] = yield* race([
    take(SyncActions.attemptFailed),
    take(SyncActions.attemptSucceeded),
  ]);
  if (failure) {
    yield* put(NoticeActions.show({tone: 'negative', messageKey: 'syncSummary.syncNowFailed'}));
  }
}
