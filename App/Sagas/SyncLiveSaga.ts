import {call, cancel, delay, fork, put, race, select, take} from 'typed-redux-saga';

import {REQUEST_TIMEOUT_MS} from '../Services/ApiClient';
import type {LiveEvent} from '../Services/LiveChannel';
import {PhoneActions} from '../Stores/Phone/Actions';
import {selectIsForeground, selectIsOnline} from '../Stores/Phone/Selectors';
import type {RootState} from '../Stores/RootState';
import {SessionActions} from '../Stores/Session/Actions';
import {selectIsSessionExpired} from '../Stores/Session/Selectors';
import {SyncActions} from '../Stores/Sync/Actions';
import {getBackoffMs} from '../Sync/Backoff';
import {createSubscriptionChannel, type Saga} from './Effects';
import type {UserContext} from './UserContext';

const selectShouldConnect = (state: RootState) =>
  selectIsOnline(state) && selectIsForeground(state) && !selectIsSessionExpired(state);

export function* watchLiveSignals(context: UserContext): Saga {
  while (true) {
    const task = (yield* select(selectShouldConnect)) ? yield* fork(keepConnected, context) : null;
    yield* take([
      PhoneActions.networkChanged,
      PhoneActions.foregroundChanged,
      SessionActions.started,
      SessionActions.expired,
    ]);
    if (task) {
      yield* cancel(task);
    }
  }
}

function* keepConnected(context: UserContext): Saga {
  let failureCount = 0;
  while (true) {
    try {
      failureCount = (yield* call(forwardSignals, context)) ? 1 : failureCount + 1;
    } catch (error) {
      context.services.crashReporter.recordError('sync', error);
      failureCount += 1;
    }
    yield* delay(getBackoffMs(failureCount));
    // Polls where a proxy blocks WebSockets, and discovers a revoked token.
    yield* put(SyncActions.pullRequested());
  }
}

/** Returns when the connection ends, and tells whether it ever became ready. */
function* forwardSignals(context: UserContext): Saga<boolean> {
  const events = createSubscriptionChannel<LiveEvent>(listener =>
    context.services.liveChannel.connect(context.session.token, listener),
  );
  try {
    const {event} = yield* race({event: take(events), timeout: delay(REQUEST_TIMEOUT_MS)});
    if (event !== 'ready') {
      return false;
    }
    do {
      yield* put(SyncActions.pullRequested());
    } while ((yield* take(events)) !== 'closed');
    return true;
  } finally {
    events.close();
  }
}
