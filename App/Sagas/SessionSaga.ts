import {call, fork, put, race, take, takeEvery} from 'typed-redux-saga';

import {getDatabaseFileName, openUserDatabase} from '../Database/UserDatabase';
import {getUserDirectory} from '../Models/MediaPaths';
import type {Session} from '../Models/Session';
import type {Services} from '../Services/Services';
import {NoticeActions} from '../Stores/Notice/Actions';
import {SessionActions} from '../Stores/Session/Actions';
import {watchAccountDeletion, watchAuthRequests} from './AuthSaga';
import type {Saga} from './Effects';
import type {UserContext} from './UserContext';
import {runUserSagas} from './UserSagas';

/** Runs the session that the keychain holds, and starts over whenever that session ends. */
export function* watchSession(services: Services): Saga {
  const {crashReporter, sessionStore} = services;
  yield* fork(watchAuthRequests, services);
  yield* takeEvery(SessionActions.renderFailed, ({payload: error}) =>
    crashReporter.recordError('render', error),
  );

  while (true) {
    try {
      const session = yield* call(() => sessionStore.loadSession());
      crashReporter.setUserId(session?.userId ?? null);
      if (session) {
        yield* call(runSession, services, session);
      } else {
        yield* put(SessionActions.ended());
        yield* take(SessionActions.stored);
      }
    } catch (error) {
      crashReporter.recordError('app', error);
      yield* put(SessionActions.failed());
      yield* take([SessionActions.restart, SessionActions.stored]);
    }
  }
}

function* runSession(services: Services, session: Session): Saga {
  const {sqlDriver, clock} = services;
  const database = yield* call(openUserDatabase, sqlDriver, clock, session.userId);
  const context = {services, database, session};
  let isAccountDeleted: boolean;
  try {
    const {deletion} = yield* race({
      userSagas: call(startUserSagas, context),
      userChange: call(waitForUserChange, context),
      deletion: take(SessionActions.deletionConfirmed),
    });
    isAccountDeleted = deletion !== undefined;
  } finally {
    yield* put(SessionActions.ended());
    yield* call(() => database.sql.close());
  }
  if (isAccountDeleted) {
    yield* deleteLocalData(services, session.userId);
  }
}

/** Never returns, because its forks keep running. An uncaught error in one of them is rethrown. */
function* startUserSagas(context: UserContext): Saga {
  yield* fork(runUserSagas, context);
  yield* fork(watchAccountDeletion, context);
  yield* dispatchSessionStarted(context.session);
}

/** Returns on sign-out or another user's sign-in. The same user's sign-in renews the token. */
function* waitForUserChange(context: UserContext): Saga {
  while (true) {
    const {payload: session} = yield* take(SessionActions.stored);
    if (session?.userId !== context.session.userId) {
      return;
    }
    context.session = session;
    yield* dispatchSessionStarted(session);
  }
}

function* dispatchSessionStarted({userId, email}: Session): Saga {
  yield* put(SessionActions.started({userId, email}));
}

function* deleteLocalData({fileStore, sessionStore, sqlDriver}: Services, userId: string): Saga {
  yield* call(() => sqlDriver.deleteDatabase(getDatabaseFileName(userId)));
  yield* call(() => fileStore.deletePath(getUserDirectory(userId)));
  yield* call(() => sessionStore.clearSession());
  yield* put(SessionActions.accountDeleted({userId}));
  yield* put(NoticeActions.show({tone: 'positive', messageKey: 'deleteAccount.deleted'}));
}
