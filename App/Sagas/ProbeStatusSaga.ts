import type {Action} from '@reduxjs/toolkit';
import {call, put, select, take, takeEvery, takeLatest} from 'typed-redux-saga';

import type {BluetoothStatus} from '../Models/Probe';
import type {Services} from '../Services/Services';
import {PhoneActions} from '../Stores/Phone/Actions';
import {ProbeActions} from '../Stores/Probe/Actions';
import {selectBluetoothStatus} from '../Stores/Probe/Selectors';
import {createSubscriptionChannel, showFailure, type Saga} from './Effects';

export function* watchBluetoothStatus(services: Services): Saga {
  const {probeClient} = services;

  yield* takeEvery(ProbeActions.openSystemSettings, function* ({payload}) {
    try {
      yield* call(() => probeClient.openSystemSettings(payload));
    } catch (error) {
      yield* showFailure(services, error);
    }
  });

  // The user may come back from the settings with the permission granted.
  yield* takeLatest(PhoneActions.foregroundChanged, function* ({payload: isForeground}) {
    if (isForeground && (yield* select(selectBluetoothStatus)) !== null) {
      yield* readBluetoothStatus(services, 'checkStatus');
    }
  });

  const statuses = createSubscriptionChannel<BluetoothStatus>(listener =>
    probeClient.subscribeToStatus(listener),
  );
  try {
    while (true) {
      yield* put(ProbeActions.bluetoothStatusRead(yield* take(statuses)));
    }
  } finally {
    statuses.close();
  }
}

export function* readBluetoothStatus(
  {probeClient, crashReporter}: Services,
  method: 'checkStatus' | 'requestAccess',
): Saga {
  try {
    yield* put(ProbeActions.bluetoothStatusRead(yield* call(() => probeClient[method]())));
  } catch (error) {
    crashReporter.recordError('bluetooth', error);
    yield* put(ProbeActions.bluetoothStatusRead('unsupported'));
  }
}

export function* waitUntilBluetoothReady(): Saga {
  if ((yield* select(selectBluetoothStatus)) !== 'ready') {
    yield* take(isBluetoothReadyAction);
  }
}

export function isBluetoothReadyAction(action: Action): boolean {
  return ProbeActions.bluetoothStatusRead.match(action) && action.payload === 'ready';
}
