import {call, put} from 'typed-redux-saga';

import type {AuthFailure} from '../Models/Credentials';
import type {Session} from '../Models/Session';
import {ApiError} from '../Services/ApiClient';
import {
  confirmPasswordReset,
  deleteAccount,
  getAuthFailure,
  logIn,
  registerAccount,
  requestResetCode,
} from '../Services/AuthApi';
import type {Services} from '../Services/Services';
import {SessionActions} from '../Stores/Session/Actions';
import {takeRequest, type Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchAuthRequests(services: Services): Saga {
  const {apiClient, sessionStore} = services;
  yield* takeRequest(services, SessionActions.signIn, credentials =>
    authenticate(services, () => logIn(apiClient, credentials)),
  );
  yield* takeRequest(services, SessionActions.register, credentials =>
    authenticate(services, () => registerAccount(apiClient, credentials)),
  );
  yield* takeRequest(services, SessionActions.resetPassword, reset =>
    authenticate(services, () => confirmPasswordReset(apiClient, reset)),
  );
  yield* takeRequest(services, SessionActions.requestResetCode, ({email, language}) =>
    requestResetCode(apiClient, email, language).then(() => null, convertApiError),
  );
  yield* takeRequest(services, SessionActions.signOut, function* () {
    yield* call(() => sessionStore.clearSession());
    yield* put(SessionActions.stored(null));
  });
}

export function* watchAccountDeletion(context: UserContext): Saga {
  const {services} = context;
  yield* takeRequest(services, SessionActions.deleteAccount, function* ({password}) {
    try {
      yield* call(deleteAccount, services.apiClient, context.session.token, password);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        yield* put(SessionActions.expired());
        return 'sessionExpired';
      }
      return convertApiError(error);
    }
    yield* put(SessionActions.deletionConfirmed());
    return null;
  });
}

function* authenticate(
  {sessionStore}: Services,
  requestSession: () => Promise<Session>,
): Saga<AuthFailure | null> {
  try {
    const session = yield* call(requestSession);
    yield* call(() => sessionStore.saveSession(session));
    yield* put(SessionActions.stored(session));
    return null;
  } catch (error) {
    return convertApiError(error);
  }
}

/** Rethrows any other error. */
function convertApiError(error: unknown): AuthFailure {
  if (error instanceof ApiError) {
    return getAuthFailure(error);
  }
  throw error;
}
