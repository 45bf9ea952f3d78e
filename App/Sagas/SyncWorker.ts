import {buffers} from 'redux-saga';
import type {ActionPattern} from 'redux-saga/effects';
import {actionChannel, call, delay, flush, put, race, select, take} from 'typed-redux-saga';

import {SessionActions} from '../Stores/Session/Actions';
import {selectIsSessionExpired} from '../Stores/Session/Selectors';
import {getBackoffMs} from '../Sync/Backoff';
import {classifyError} from '../Sync/SyncErrors';
import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

/**
 * Runs `job` now and after each trigger, one at a time, and retries it with backoff when it
 * throws. Triggers that arrive during a job lead to one more. An expired session pauses it.
 */
export function* runSyncWorker(
  context: UserContext,
  triggerPattern: ActionPattern,
  job: () => Saga,
): Saga {
  const triggers = yield* actionChannel(triggerPattern, buffers.sliding(1));
  try {
    let failureCount = 0;
    while (true) {
      if (yield* select(selectIsSessionExpired)) {
        yield* take(SessionActions.started);
      }
      yield* flush(triggers);
      failureCount = (yield* attemptJob(context, job)) ? 0 : failureCount + 1;
      if (failureCount === 0) {
        yield* take(triggers);
      } else {
        yield* race([take(triggers), delay(getBackoffMs(failureCount))]);
      }
    }
  } finally {
    triggers.close();
  }
}

function* attemptJob(context: UserContext, job: () => Saga): Saga<boolean> {
  const {token} = context.session;
  try {
    yield* call(job);
    return true;
  } catch (error) {
    const kind = classifyError(error);
    if (kind !== 'noResponse') {
      context.services.crashReporter.recordError('sync', error);
    }
    // A late 401 for the previous token must not end the session that replaced it.
    if (kind === 'unauthorized' && token === context.session.token) {
      yield* put(SessionActions.expired());
    }
    return false;
  }
}
