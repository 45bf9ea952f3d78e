import type {Action} from '@reduxjs/toolkit';
import {call, delay, put, race, take, takeLatest} from 'typed-redux-saga';

import type {ProbeError, ScanEvent} from '../Services/ProbeClient';
import type {Services} from '../Services/Services';
import {PhoneActions} from '../Stores/Phone/Actions';
import {ProbeActions} from '../Stores/Probe/Actions';
import {createSubscriptionChannel, type Saga} from './Effects';
import {
  isBluetoothReadyAction,
  readBluetoothStatus,
  waitUntilBluetoothReady,
} from './ProbeStatusSaga';

export const SCAN_DURATION_MS = 15_000;
/** Android allows five scan starts in this time. */
export const SCAN_THROTTLE_WINDOW_MS = 30_000;

export function* watchProbeScan(services: Services): Saga {
  yield* takeLatest(ProbeActions.startScan, function* () {
    yield* race([call(scanWheneverReady, services), take(ProbeActions.stopScan)]);
  });
}

function* scanWheneverReady(services: Services): Saga {
  yield* readBluetoothStatus(services, 'requestAccess');
  yield* waitUntilBluetoothReady();
  while (true) {
    const {interruption} = yield* race({
      scan: call(scanWithRetry, services),
      interruption: take(isScanInterruption),
    });
    if (interruption) {
      yield* put(ProbeActions.scanStatusChanged('finished'));
    }
    yield* take(isBluetoothReadyAction);
  }
}

// A running scan makes a connect less reliable on Android.
function isScanInterruption(action: Action): boolean {
  return (
    ProbeActions.connect.match(action) ||
    (PhoneActions.foregroundChanged.match(action) && !action.payload) ||
    (ProbeActions.bluetoothStatusRead.match(action) && action.payload !== 'ready')
  );
}

function* scanWithRetry(services: Services): Saga {
  let error = yield* scanOnce(services);
  if (error?.code === 'scanThrottled') {
    yield* put(ProbeActions.scanStatusChanged('throttled'));
    yield* delay(SCAN_THROTTLE_WINDOW_MS);
    error = yield* scanOnce(services);
  }

  if (!error) {
    yield* put(ProbeActions.scanStatusChanged('finished'));
  } else if (error.code === 'locationOff') {
    yield* put(ProbeActions.scanStatusChanged('locationOff'));
  } else {
    services.crashReporter.recordError('bluetooth', error);
    yield* put(ProbeActions.scanStatusChanged('failed'));
  }
}

function* scanOnce(services: Services): Saga<ProbeError | undefined> {
  yield* put(ProbeActions.scanStatusChanged('scanning'));
  const {error} = yield* race({
    error: call(collectProbesUntilError, services),
    timeout: delay(SCAN_DURATION_MS),
  });
  return error;
}

function* collectProbesUntilError({probeClient}: Services): Saga<ProbeError> {
  const events = createSubscriptionChannel<ScanEvent>(listener => probeClient.startScan(listener));
  try {
    while (true) {
      const event = yield* take(events);
      if ('error' in event) {
        return event.error;
      }
      yield* put(ProbeActions.probeDiscovered(event.probe));
    }
  } finally {
    events.close();
  }
}
