import pick from 'lodash/pick';
import moment from 'moment';
import {buffers, channel} from 'redux-saga';
import {all, call, delay, put, race, select, take, takeEvery} from 'typed-redux-saga';
import {v4 as createUuid} from 'uuid';

import {loadNextHistoryPosition, loadRunningRuns} from '../Database/RunRepository';
import {selectRecord} from '../Database/SelectRecords';
import {writeRecords} from '../Database/WriteRecords';
import type {ProbeDetails} from '../Models/Probe';
import {createInsert, createUpdate, type RecordChange} from '../Models/RecordChange';
import type {Run, Tap} from '../Models/Records';
import {summarizeInterruptedRun, summarizeRun, type RunState} from '../Models/RunStateMachine';
import {toStorableName} from '../Models/TextSchemas';
import {NoticeActions} from '../Stores/Notice/Actions';
import {WizardActions} from '../Stores/Wizard/Actions';
import type {SaveStatus} from '../Stores/Wizard/InitialState';
import {selectCurrentRun} from '../Stores/Wizard/Selectors';
import type {Saga} from './Effects';
import {saveChanges} from './OpenProjectSaga';
import type {UserContext} from './UserContext';

const SAVE_RETRY_INTERVAL_MS = 5000;

const PROGRESS_FIELDS = [
  'result',
  'failReason',
  'logStartAt',
  'logEndAt',
  'minC',
  'maxC',
  'meanC',
  'readingTimesMs',
  'readingTempsC',
] as const;

type RunWrite = {run: Run; projectId: string | null};

/** Returns whether the first write succeeded. After a failure, writing goes on in the background. */
export type SaveResult = (write: RunWrite) => Saga<boolean>;

export function* insertRun(
  context: UserContext,
  tap: Tap,
  probe: ProbeDetails,
  state: RunState,
): Saga<Run> {
  const {database, services, session} = context;
  const {position, profile, phoneName} = yield* all({
    position: call(loadNextHistoryPosition, database, tap.id),
    profile: call(() => selectRecord(database, 'profile', session.userId)),
    phoneName: call(() => services.phone.getDeviceName()),
  });
  const summary = summarizeRun(state);
  const run: Run = {
    id: createUuid(),
    tapId: tap.id,
    ...position,
    ...summary,
    checklistDone: true,
    deviceId: toStorableName(probe.id),
    probeName: toStorableName(probe.name),
    probeFirmware: toStorableName(probe.firmware),
    probeSerial: toStorableName(probe.serial),
    phoneName: toStorableName(phoneName),
    technicianName: profile?.displayName ?? '',
    isSimulated: probe.isSimulated,
    utcOffsetMinutes: moment(summary.startedWaitAt).utcOffset(),
  };
  yield* saveChanges(context, tap.projectId, [createInsert('run', run)]);
  return run;
}

/** A failure leaves the run going, because the final write holds all readings again. */
export function* saveProgress({database}: UserContext, {run, projectId}: RunWrite): Saga {
  try {
    yield* call(writeRecords, database, projectId, [createRunUpdate(run)]);
    yield* setSaveStatus(run, 'saved');
  } catch {
    yield* setSaveStatus(run, 'failed');
  }
}

/** The retries belong to the calling task, so they outlive the attempt and the wizard. */
export function* createResultWriter(context: UserContext): Saga<SaveResult> {
  const failedWrites = channel<RunWrite>(buffers.expanding());

  yield* takeEvery(failedWrites, function* (write) {
    if ((yield* select(selectCurrentRun))?.id !== write.run.id) {
      yield* put(NoticeActions.show({tone: 'negative', messageKey: 'wizard.unsaved.notice'}));
    }
    do {
      yield* race([delay(SAVE_RETRY_INTERVAL_MS), take(WizardActions.saveResultAgain)]);
    } while ((yield* writeResult(context, write)) !== null);
  });

  return function* saveResult(write) {
    const failure = yield* writeResult(context, write);
    if (failure) {
      context.services.crashReporter.recordError('database', failure.error);
      failedWrites.put(write);
    }
    return failure === null;
  };
}

/** Ends the runs that were still running when the app last ended. */
export function* recoverInterruptedRuns(context: UserContext, saveResult: SaveResult): Saga {
  const runningRuns = yield* call(loadRunningRuns, context.database);
  const interruptedRuns = runningRuns.map(({run, ...tap}) => ({
    ...tap,
    run: {...run, ...summarizeInterruptedRun(run)},
  }));
  for (const interruptedRun of interruptedRuns) {
    yield* saveResult(interruptedRun);
  }
  yield* put(WizardActions.interruptedRunsFound(interruptedRuns));
}

/** Returns null on success. */
function* writeResult(
  context: UserContext,
  {run, projectId}: RunWrite,
): Saga<{error: unknown} | null> {
  try {
    yield* saveChanges(context, projectId, [createRunUpdate(run)]);
    yield* setSaveStatus(run, 'saved');
    return null;
  } catch (error) {
    yield* setSaveStatus(run, 'failed');
    return {error};
  }
}

function* setSaveStatus({id, result}: Run, saveStatus: SaveStatus): Saga {
  yield* put(WizardActions.saveStatusChanged({id, result, saveStatus}));
}

function createRunUpdate(run: Run): RecordChange {
  return createUpdate('run', run.id, pick(run, PROGRESS_FIELDS));
}
