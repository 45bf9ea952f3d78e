import {createSelector} from '@reduxjs/toolkit';

import {isChecklistComplete} from '../../Models/Checklist';
import {listOpenTaps} from '../../Models/Completion';
import {listTapsInScope} from '../../Models/TapQueue';
import {countStatuses} from '../../Models/TapStatus';
import {selectLocationTree, selectStatusByTapId, selectTapsById} from '../OpenProject/Selectors';
import {selectConnectedProbe} from '../Probe/Selectors';
import type {RootState} from '../RootState';
import type {WizardStep} from './InitialState';

export const selectWizardScope = (state: RootState) => state.wizard.scope;
export const selectIsWizardOpen = (state: RootState) => state.wizard.scope !== null;
export const selectCurrentTap = (state: RootState) => state.wizard.currentTap;
export const selectTapQueue = (state: RootState) => state.wizard.queue;
export const selectChecklist = (state: RootState) => state.wizard.checklist;
export const selectIsRetry = (state: RootState) => state.wizard.isRetry;
export const selectIsStarting = (state: RootState) => state.wizard.isStarting;
export const selectCurrentRun = (state: RootState) => state.wizard.run;
export const selectSaveStatus = (state: RootState) => state.wizard.saveStatus;
export const selectPhaseElapsedSeconds = (state: RootState) => state.wizard.phaseElapsedSeconds;
export const selectWasInBackground = (state: RootState) => state.wizard.wasInBackground;
export const selectIsAutoRetryArmed = (state: RootState) => state.wizard.isAutoRetryArmed;
export const selectInterruptedRuns = (state: RootState) => state.wizard.interruptedRuns;

/** Null while the wizard is closed. */
export function selectWizardStep({wizard: {scope, currentTap, run}}: RootState): WizardStep | null {
  if (!scope) {
    return null;
  }
  if (!currentTap) {
    return 'summary';
  }
  if (!run) {
    return 'checklist';
  }
  if (run.result !== 'running') {
    return 'result';
  }
  return run.logStartAt === null ? 'waiting' : 'logging';
}

export const selectIsAttemptRunning = (state: RootState) => state.wizard.run?.result === 'running';

export const selectCanStartAttempt = (state: RootState) =>
  selectWizardStep(state) === 'checklist' &&
  isChecklistComplete(state.wizard.checklist) &&
  selectConnectedProbe(state) !== null;

/** False while an attempt starts, runs, or has a result that is not saved. */
export const selectCanLeaveTap = (state: RootState) =>
  !state.wizard.isStarting && !selectIsAttemptRunning(state) && selectSaveStatus(state) === 'saved';

export const selectIsCurrentTapPassed = (state: RootState) =>
  selectStatusByTapId(state).get(state.wizard.currentTap?.tap.id ?? '') === 'passed';

export function selectCurrentTapNotes(state: RootState): string {
  const tap = state.wizard.currentTap?.tap;
  return tap ? (selectTapsById(state).get(tap.id)?.tap ?? tap).notes : '';
}

/** The counts of the wizard's scope, and its failed and pending taps in tree order. */
export const selectWizardSummary = createSelector(
  [selectLocationTree, selectStatusByTapId, selectWizardScope],
  (tree, statusByTapId, scope) => {
    const taps = listTapsInScope(tree, scope?.locationId);
    return {
      counts: countStatuses(taps.map(({tap}) => statusByTapId.get(tap.id) ?? 'pending')),
      openTaps: listOpenTaps(taps, statusByTapId),
    };
  },
);
