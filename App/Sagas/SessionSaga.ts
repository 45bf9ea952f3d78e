import {call, fork, put} from 'typed-redux-saga';

import {openUserDatabase} from '../Database/UserDatabase';
import type {Services} from '../Services/Services';
import {SessionActions} from '../Stores/Session/Actions';
import type {Saga} from './Effects';
import {runUserSagas} from './UserSagas';

export function* watchSession(services: Services): Saga {
  const session = yield* call(() => services.sessionStore.loadSession());
  if (!session) {
    yield* put(SessionActions.ended());
    return;
  }
  const database = yield* call(
    openUserDatabase,
    services.sqlDriver,
    services.clock,
    session.userId,
  );
  yield* fork(runUserSagas, {services, database, session});
  yield* put(SessionActions.started({userId: session.userId, email: session.email}));
}
