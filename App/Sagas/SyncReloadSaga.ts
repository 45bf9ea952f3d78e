import {delay, put, takeEvery, takeLeading} from 'typed-redux-saga';

import {RecordActions} from '../Stores/Records/Actions';
import {SyncActions} from '../Stores/Sync/Actions';
import type {Saga} from './Effects';

const DOWNLOAD_RELOAD_INTERVAL_MS = 2000;

/** Has the screens reload once per attempt that changed a record, however many pages it took. */
export function* watchServerChanges(): Saga {
  let hasChanges = false;

  yield* takeEvery(SyncActions.progressed, ({payload}) => {
    hasChanges ||= payload.changedCount > 0;
  });
  yield* takeEvery([SyncActions.attemptSucceeded, SyncActions.attemptFailed], function* () {
    if (hasChanges) {
      hasChanges = false;
      yield* put(RecordActions.pulled());
    }
  });
  yield* takeLeading(SyncActions.fileDownloaded, function* () {
    yield* delay(DOWNLOAD_RELOAD_INTERVAL_MS);
    yield* put(RecordActions.pulled());
  });
}
