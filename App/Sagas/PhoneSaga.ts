import {call, put, takeEvery} from 'typed-redux-saga';

import type {Services} from '../Services/Services';
import {PhoneActions} from '../Stores/Phone/Actions';
import {createSubscriptionChannel, showFailure, type Saga} from './Effects';

export function* watchPhone(services: Services): Saga {
  const {phone} = services;
  yield* put(PhoneActions.appVersionRead(phone.appVersion));
  yield* takeEvery(
    createSubscriptionChannel<boolean>(listener => phone.subscribeToForeground(listener)),
    function* (isForeground) {
      yield* put(PhoneActions.foregroundChanged(isForeground));
    },
  );
  yield* takeEvery(
    createSubscriptionChannel<boolean>(listener => phone.subscribeToNetwork(listener)),
    function* (isOnline) {
      yield* put(PhoneActions.networkChanged(isOnline));
    },
  );
  yield* takeEvery(PhoneActions.openAppSettings, function* () {
    try {
      yield* call(() => phone.openAppSettings());
    } catch (error) {
      yield* showFailure(services, error);
    }
  });
}
