import {call, cancel, delay, fork, put, race, select, take} from 'typed-redux-saga';

import type {Instant} from '../Models/Instant';
import {
  isReadingStale,
  type DiscoveredProbe,
  type ProbeDetails,
  type ProbeReading,
} from '../Models/Probe';
import {ProbeError} from '../Services/ProbeClient';
import type {Services} from '../Services/Services';
import {ProbeActions} from '../Stores/Probe/Actions';
import {selectIsReadingStale, selectLiveTimestamp} from '../Stores/Probe/Selectors';
import {SettingsActions} from '../Stores/Settings/Actions';
import {selectLastProbe} from '../Stores/Settings/Selectors';
import {createSubscriptionChannel, type Saga} from './Effects';
import {
  isBluetoothReadyAction,
  readBluetoothStatus,
  waitUntilBluetoothReady,
} from './ProbeStatusSaga';

export const RECONNECT_DELAY_MS = 2000;
const STALE_CHECK_INTERVAL_MS = 500;

// The error is wrapped, because `take` throws a bare Error that it finds in a channel.
type ConnectionEvent = {reading: ProbeReading} | {error: ProbeError};

export function* watchProbeConnection(services: Services): Saga {
  try {
    let task = yield* fork(keepLastProbeConnected, services);
    while (true) {
      const action = yield* take([ProbeActions.connect, ProbeActions.disconnect]);
      yield* cancel(task);
      if (ProbeActions.connect.match(action)) {
        task = yield* fork(connectChosenProbe, services, action.payload);
      } else {
        services.probeClient.disconnect();
        yield* put(SettingsActions.setLastProbe(null));
      }
    }
  } finally {
    services.probeClient.disconnect();
  }
}

function* connectChosenProbe(
  services: Services,
  {id, name}: Pick<DiscoveredProbe, 'id' | 'name'>,
): Saga {
  try {
    const probe = yield* call(() => services.probeClient.connect(id));
    yield* runConnection(services, probe);
  } catch (error) {
    services.crashReporter.recordError('bluetooth', error);
    const isIncompatible = error instanceof ProbeError && error.code === 'incompatibleProbe';
    const reason = isIncompatible ? 'incompatibleProbe' : 'connectFailed';
    yield* put(ProbeActions.connectFailed({probeId: id, probeName: name, reason}));
  }
  yield* keepLastProbeConnected(services);
}

function* keepLastProbeConnected(services: Services): Saga {
  const lastProbe = yield* select(selectLastProbe);
  if (!lastProbe) {
    return;
  }
  yield* put(ProbeActions.reconnectStarted());
  yield* readBluetoothStatus(services, 'checkStatus');
  while (true) {
    const probe = yield* reconnectProbe(services, lastProbe.id);
    const readingCount = yield* runConnection(services, probe);
    yield* put(ProbeActions.reconnectStarted());
    // A probe that accepts connections but refuses notifications must not cause a tight loop.
    if (readingCount === 0) {
      yield* delay(RECONNECT_DELAY_MS);
    }
  }
}

/** The first attempt uses no timer, since timers stop in the background on Android. */
function* reconnectProbe({probeClient}: Services, probeId: string): Saga<ProbeDetails> {
  while (true) {
    yield* waitUntilBluetoothReady();
    try {
      return yield* call(() => probeClient.connect(probeId));
    } catch {
      // A probe that is switched off or out of range is routine, so this is not reported.
      yield* race([delay(RECONNECT_DELAY_MS), take(isBluetoothReadyAction)]);
    }
  }
}

/** Returns the number of readings, once the connection is lost. */
function* runConnection(services: Services, probe: ProbeDetails): Saga<number> {
  const {probeClient, runClock, crashReporter} = services;
  const events = createSubscriptionChannel<ConnectionEvent>(listener => {
    const subscriptions = [
      probeClient.subscribeToReadings(reading => listener({reading})),
      probeClient.subscribeToConnectionLoss(error => listener({error})),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  });
  const staleTask = yield* fork(markStaleReadings, services);
  try {
    yield* put(SettingsActions.setLastProbe(probe));
    yield* put(ProbeActions.connected({probe, timestamp: runClock.getInstant()}));
    for (let readingCount = 0; ; readingCount += 1) {
      const event = yield* take(events);
      if ('error' in event) {
        crashReporter.recordError('bluetooth', event.error);
        yield* cancel(staleTask);
        return readingCount;
      }
      yield* put(ProbeActions.readingReceived(event.reading));
    }
  } finally {
    events.close();
  }
}

function* markStaleReadings({runClock}: Services): Saga {
  const ticks = createSubscriptionChannel<Instant>(listener =>
    runClock.subscribeToTicks(STALE_CHECK_INTERVAL_MS, listener),
  );
  try {
    while (true) {
      const now = yield* take(ticks);
      const liveTimestamp = yield* select(selectLiveTimestamp);
      const isMarked = yield* select(selectIsReadingStale);
      if (!isMarked && liveTimestamp && isReadingStale(liveTimestamp, now)) {
        yield* put(ProbeActions.readingBecameStale());
      }
    }
  } finally {
    ticks.close();
  }
}
