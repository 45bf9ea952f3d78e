import {call, fork, put, select, take, takeEvery, takeLeading} from 'typed-redux-saga';
import {v4 as createUuid} from 'uuid';

import {loadNextHistoryPosition} from '../Database/RunRepository';
import {createInsert, createUpdate} from '../Models/RecordChange';
import {dropFinishedTaps, listTapsInScope, planTapQueue} from '../Models/TapQueue';
import {
  selectLocationTree,
  selectOrderedTaps,
  selectStatusByTapId,
} from '../Stores/OpenProject/Selectors';
import {WizardActions} from '../Stores/Wizard/Actions';
import type {WizardScope} from '../Stores/Wizard/InitialState';
import {
  selectCanLeaveTap,
  selectCanStartAttempt,
  selectChecklist,
  selectCurrentTap,
  selectCurrentTapNotes,
  selectTapQueue,
  selectWizardScope,
} from '../Stores/Wizard/Selectors';
import {runAttempts} from './AttemptSaga';
import {takeRequest, type Saga} from './Effects';
import {saveChanges} from './OpenProjectSaga';
import {createResultWriter, recoverInterruptedRuns} from './RunStorageSaga';
import type {UserContext} from './UserContext';

export function* watchWizard(context: UserContext): Saga {
  const {services} = context;
  const saveResult = yield* createResultWriter(context);
  yield* fork(recoverInterruptedRuns, context, saveResult);

  yield* takeLeading(WizardActions.open, function* ({payload: {tapId, ...scope}}) {
    const taps = listTapsInScope(yield* select(selectLocationTree), scope.locationId);
    yield* enterFirstTap(scope, planTapQueue(taps, yield* select(selectStatusByTapId), tapId));
    services.phone.setKeepAwake(true);
    try {
      yield* take(WizardActions.close);
    } finally {
      services.phone.setKeepAwake(false);
    }
  });
  yield* takeEvery(WizardActions.toggleChecklistItem, function* ({payload: item}) {
    const isChecked = (yield* select(selectChecklist))[item] !== undefined;
    const checkedAt = isChecked ? undefined : services.runClock.getInstant().wallMs;
    yield* put(WizardActions.checklistItemSet({item, checkedAt}));
  });
  yield* takeLeading(WizardActions.startAttempt, function* () {
    if (yield* select(selectCanStartAttempt)) {
      yield* call(runAttempts, context, saveResult);
    }
  });
  yield* takeEvery(WizardActions.leaveTap, ({payload: tapId}) => leaveTap(tapId));
  yield* takeEvery(WizardActions.queueTaps, function* ({payload: tapIds}) {
    const scope = yield* select(selectWizardScope);
    if (scope) {
      yield* enterFirstTap(scope, tapIds);
    }
  });
  yield* takeRequest(services, WizardActions.skipTap, note => skipTap(context, note));
  yield* takeRequest(services, WizardActions.saveNote, notes => saveNote(context, notes));
}

/** An empty queue leads to the summary. */
function* enterFirstTap(scope: WizardScope, [tapId, ...queue]: string[]): Saga {
  const taps = yield* select(selectOrderedTaps);
  const index = taps.findIndex(({tap}) => tap.id === tapId);
  const entry = taps[index];
  const currentTap = entry ? {...entry, tapNumber: index + 1, tapCount: taps.length} : null;
  yield* put(WizardActions.tapEntered({scope, currentTap, queue}));
}

function* leaveTap(tapId: string): Saga {
  const scope = yield* select(selectWizardScope);
  const currentTap = yield* select(selectCurrentTap);
  if (scope && currentTap?.tap.id === tapId && (yield* select(selectCanLeaveTap))) {
    const queue = yield* select(selectTapQueue);
    yield* enterFirstTap(scope, dropFinishedTaps(queue, yield* select(selectStatusByTapId)));
  }
}

function* skipTap(context: UserContext, note: string): Saga {
  const tap = (yield* select(selectCurrentTap))?.tap;
  if (!tap) {
    return;
  }
  const {sortTimestamp} = yield* call(loadNextHistoryPosition, context.database, tap.id);
  const skippedAt = Math.round(context.services.runClock.getInstant().wallMs);
  yield* saveChanges(context, tap.projectId, [
    createInsert('skip', {id: createUuid(), tapId: tap.id, note, skippedAt, sortTimestamp}),
  ]);
  yield* put(WizardActions.leaveTap(tap.id));
}

function* saveNote(context: UserContext, notes: string): Saga {
  const tap = (yield* select(selectCurrentTap))?.tap;
  // An unchanged note must not restamp the tap, which would undo another device's edit.
  if (tap && notes !== (yield* select(selectCurrentTapNotes))) {
    yield* saveChanges(context, tap.projectId, [createUpdate('tap', tap.id, {notes})]);
    yield* put(WizardActions.noteSaved(notes));
  }
}
