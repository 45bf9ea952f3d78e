import {buffers, channel, type Channel} from 'redux-saga';
import {cancel, fork, put, race, select, take, takeEvery} from 'typed-redux-saga';

import {applyAutoRetryEvent, createAutoRetryState, type AutoRetryState} from '../Models/AutoRetry';
import type {ProbeDetails} from '../Models/Probe';
import type {Run, Tap} from '../Models/Records';
import {
  applyRunEvent,
  createRunState,
  getPhaseElapsedMs,
  summarizeRun,
  type RunEvent,
  type RunState,
} from '../Models/RunStateMachine';
import {selectIsForeground} from '../Stores/Phone/Selectors';
import {ProbeActions} from '../Stores/Probe/Actions';
import {selectConnectedProbe} from '../Stores/Probe/Selectors';
import {WizardActions} from '../Stores/Wizard/Actions';
import {selectCurrentTap, selectPhaseElapsedSeconds} from '../Stores/Wizard/Selectors';
import {showFailure, type Saga} from './Effects';
import {insertRun, saveProgress, type SaveResult} from './RunStorageSaga';
import type {UserContext} from './UserContext';

const TICK_INTERVAL_MS = 250;

const AUTO_RETRY_CANCELLATIONS = [
  WizardActions.cancelAutoRetry,
  WizardActions.retryTap,
  WizardActions.leaveTap,
  WizardActions.close,
];

type AttemptSetup = {
  context: UserContext;
  saveResult: SaveResult;
  events: Channel<RunEvent>;
  tap: Tap;
  probe: ProbeDetails;
};

/** Runs one attempt at the current tap, and then each automatic retry. */
export function* runAttempts(context: UserContext, saveResult: SaveResult): Saga {
  const {runClock} = context.services;
  const tap = (yield* select(selectCurrentTap))?.tap;
  const probe = yield* select(selectConnectedProbe);
  if (!tap || !probe) {
    return;
  }

  // Events wait here, with the time of their arrival, while a write is pending.
  const events = channel<RunEvent>(buffers.expanding());
  const stopTicks = runClock.subscribeToTicks(TICK_INTERVAL_MS, timestamp =>
    events.put({type: 'tick', timestamp}),
  );
  const forwarders = [
    yield* takeEvery(ProbeActions.readingReceived, ({payload}) =>
      events.put({type: 'reading', ...payload}),
    ),
    yield* takeEvery(WizardActions.close, () =>
      events.put({type: 'stop', timestamp: runClock.getInstant()}),
    ),
  ];

  try {
    let initialState: RunState | null = createRunState(runClock.getInstant());
    while (initialState) {
      initialState = yield* runAttempt({context, saveResult, events, tap, probe}, initialState);
    }
  } catch (error) {
    yield* put(WizardActions.attemptStartFailed());
    yield* showFailure(context.services, error);
  } finally {
    stopTicks();
    yield* cancel(forwarders);
  }
}

/** Returns the initial state of the automatic retry, or null when none follows. */
function* runAttempt(setup: AttemptSetup, initialState: RunState): Saga<RunState | null> {
  const {context, saveResult, events, tap, probe} = setup;
  yield* put(WizardActions.attemptStarting());
  const startedRun = yield* insertRun(context, tap, probe, initialState);
  yield* put(WizardActions.attemptStarted(startedRun));

  const {run, autoRetry} = yield* logRun(setup, startedRun, initialState);
  const isAutoRetryArmed = autoRetry.status === 'armed';
  yield* put(WizardActions.attemptFinished({run, isAutoRetryArmed}));
  const isSaved = yield* saveResult({run, projectId: tap.projectId});

  const retry = isSaved ? yield* waitForAutoRetry(events, autoRetry) : 'off';
  if (typeof retry === 'object') {
    return retry;
  }
  yield* put(WizardActions.autoRetryEnded());
  if (retry === 'off' && run.result !== 'aborted') {
    context.services.phone.playSignal(run.result === 'passed' && isSaved ? 'pass' : 'fail');
  }
  return null;
}

/** Feeds events to the state machine until it finishes the run. */
function* logRun(
  {context, events, tap}: AttemptSetup,
  startedRun: Run,
  initialState: RunState,
): Saga<{run: Run; autoRetry: AutoRetryState}> {
  const {phone} = context.services;
  let state = initialState;
  if (state.phase === 'logging') {
    phone.playSignal('start');
  }
  while (true) {
    const event = yield* take(events);
    const previousState = state;
    state = applyRunEvent(previousState, event);

    if (state.phase === 'finished') {
      const summary = summarizeRun(state);
      const autoRetry = createAutoRetryState(summary, event.timestamp);
      return {run: {...startedRun, ...summary}, autoRetry};
    }
    const elapsedSeconds = Math.floor(getPhaseElapsedMs(state, event.timestamp) / 1000);
    if (elapsedSeconds !== (yield* select(selectPhaseElapsedSeconds))) {
      yield* put(WizardActions.secondElapsed(elapsedSeconds));
    }
    if (state !== previousState) {
      const run = {...startedRun, ...summarizeRun(state)};
      const isForeground = yield* select(selectIsForeground);
      yield* put(WizardActions.readingLogged({run, isForeground}));
      yield* fork(saveProgress, context, {run, projectId: tap.projectId});
    }
    if (state.phase !== previousState.phase) {
      phone.playSignal('start');
    }
  }
}

/** The reading that triggers the retry is the start reading of the returned state. */
function* waitForAutoRetry(
  events: Channel<RunEvent>,
  initialAutoRetry: AutoRetryState,
): Saga<RunState | 'off' | 'cancelledByUser'> {
  let autoRetry = initialAutoRetry;
  while (autoRetry.status === 'armed') {
    const {event} = yield* race({event: take(events), userAction: take(AUTO_RETRY_CANCELLATIONS)});
    if (!event) {
      return 'cancelledByUser';
    }
    autoRetry = applyAutoRetryEvent(autoRetry, event);
    if (autoRetry.status === 'triggered') {
      return applyRunEvent(createRunState(event.timestamp), event);
    }
  }
  return 'off';
}
