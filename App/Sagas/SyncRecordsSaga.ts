import {call, put, select} from 'typed-redux-saga';

import {hasUnsyncedParents} from '../Database/PushRepository';
import {getElapsedMs} from '../Models/Instant';
import {REQUEST_TIMEOUT_MS} from '../Services/ApiClient';
import {SyncActions} from '../Stores/Sync/Actions';
import {selectFailuresByKey} from '../Stores/Sync/Selectors';
import {pullNextPage} from '../Sync/Pull';
import {loadNextBatch, pushBatch, synchronizeClock} from '../Sync/Push';
import {classifyError} from '../Sync/SyncErrors';
import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

const NORMAL_LIMITS = {batchBytes: 256 * 1024, pageRecordCount: 1000};
// After a timeout, so that sync also advances on a link too slow for a normal request.
const SLOW_LINK_LIMITS = {batchBytes: 16 * 1024, pageRecordCount: 40};

/** Returns the job that pushes, then pulls. */
export function createRecordsJob(context: UserContext): () => Saga {
  const {clock} = context.services;
  let limits = NORMAL_LIMITS;

  return function* syncRecords() {
    const startedAt = clock.getInstant();
    yield* put(SyncActions.attemptStarted());
    try {
      yield* pushChanges(context, limits);
      yield* pullChanges(context, limits.pageRecordCount);
      limits = NORMAL_LIMITS;
      yield* put(SyncActions.attemptSucceeded());
    } catch (error) {
      const kind = classifyError(error);
      const durationMs = getElapsedMs(startedAt, clock.getInstant());
      if (kind === 'noResponse' && durationMs >= REQUEST_TIMEOUT_MS) {
        limits = SLOW_LINK_LIMITS;
      }
      yield* put(SyncActions.attemptFailed(kind));
      throw error;
    }
  };
}

function* pushChanges(context: UserContext, limits: typeof NORMAL_LIMITS): Saga {
  const {userId} = context.session;

  function* loadBatch() {
    const failuresByKey = yield* select(selectFailuresByKey, userId);
    return yield* call(loadNextBatch, context, failuresByKey, limits.batchBytes);
  }

  if ((yield* loadBatch()).length === 0) {
    return;
  }
  yield* call(synchronizeClock, context);
  if (yield* call(hasUnsyncedParents, context.database)) {
    yield* pullBeforePush(context, limits.pageRecordCount);
  }
  for (let batch = yield* loadBatch(); batch.length > 0; batch = yield* loadBatch()) {
    const {changedCount, failures} = yield* call(pushBatch, context, batch);
    if (failures.length > 0) {
      yield* put(SyncActions.itemsFailed({userId, failures}));
    }
    yield* put(SyncActions.progressed({changedCount}));
  }
}

/** A pushed edit overwrites a deletion on the server, so only an earlier pull shows the revival. */
function* pullBeforePush(context: UserContext, pageRecordCount: number): Saga {
  try {
    yield* pullChanges(context, pageRecordCount);
  } catch (error) {
    // A permanent error must not block the push. The pull after it reports the error.
    const kind = classifyError(error);
    if (kind !== 'refused' && kind !== 'internal') {
      throw error;
    }
  }
}

function* pullChanges(context: UserContext, pageRecordCount: number): Saga {
  while (true) {
    const {changedCount, restoredCount, hasMore} = yield* call(
      pullNextPage,
      context,
      pageRecordCount,
    );
    yield* put(SyncActions.progressed({changedCount}));
    if (restoredCount > 0) {
      yield* put(SyncActions.pushRequested());
    }
    if (!hasMore) {
      return;
    }
  }
}
