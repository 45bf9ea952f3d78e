import {createReducer} from '@reduxjs/toolkit';

import {getNextChecklist} from '../../Models/Checklist';
import {PhoneActions} from '../Phone/Actions';
import {SessionActions} from '../Session/Actions';
import {WizardActions} from './Actions';
import {INITIAL_WIZARD_STATE, type WizardState} from './InitialState';

function returnToChecklist(state: WizardState): void {
  state.checklist = getNextChecklist(state.checklist, state.run);
  state.run = null;
  state.saveStatus = 'saved';
  state.isAutoRetryArmed = false;
}

// An attempt outlives the wizard until it is saved, so its actions check that it is still shown.
export const wizardReducer = createReducer(INITIAL_WIZARD_STATE, builder => {
  builder
    .addCase(WizardActions.tapEntered, (state, {payload}) => {
      returnToChecklist(state);
      Object.assign(state, payload, {isRetry: false});
    })
    .addCase(WizardActions.retryTap, state => {
      if (state.run && state.run.result !== 'running' && !state.isStarting) {
        returnToChecklist(state);
        state.isRetry = true;
      }
    })
    .addCase(WizardActions.checklistItemSet, (state, {payload}) => {
      state.checklist[payload.item] = payload.checkedAt;
    })
    .addCase(WizardActions.noteSaved, (state, {payload: notes}) => {
      if (state.currentTap) {
        state.currentTap.tap.notes = notes;
      }
    })
    .addCase(WizardActions.attemptStarting, state => {
      state.isStarting = true;
    })
    .addCase(WizardActions.attemptStartFailed, state => {
      state.isStarting = false;
      state.isAutoRetryArmed = false;
    })
    .addCase(WizardActions.attemptStarted, (state, {payload: run}) =>
      state.isStarting
        ? {
            ...state,
            run,
            isStarting: false,
            saveStatus: 'saved',
            phaseElapsedSeconds: 0,
            wasInBackground: false,
            isAutoRetryArmed: false,
          }
        : state,
    )
    .addCase(WizardActions.readingLogged, (state, {payload: {run, isForeground}}) => {
      if (state.run?.id === run.id) {
        state.run = run;
        state.wasInBackground = !isForeground;
      }
    })
    .addCase(WizardActions.secondElapsed, (state, {payload}) => {
      state.phaseElapsedSeconds = payload;
    })
    .addCase(WizardActions.attemptFinished, (state, {payload: {run, isAutoRetryArmed}}) => {
      if (state.run?.id === run.id) {
        Object.assign(state, {run, isAutoRetryArmed, saveStatus: 'saving'});
      }
    })
    .addCase(WizardActions.saveStatusChanged, (state, {payload: {id, result, saveStatus}}) => {
      if (state.run?.id === id && state.run.result === result) {
        state.saveStatus = saveStatus;
      }
    })
    .addCase(WizardActions.autoRetryEnded, state => {
      state.isAutoRetryArmed = false;
    })
    .addCase(PhoneActions.foregroundChanged, (state, {payload: isForeground}) => {
      if (!isForeground && state.run?.result === 'running') {
        state.wasInBackground = true;
      }
    })
    .addCase(WizardActions.interruptedRunsFound, (state, {payload}) => {
      state.interruptedRuns = payload;
    })
    .addCase(WizardActions.dismissInterruptedRuns, state => {
      state.interruptedRuns = [];
    })
    .addCase(WizardActions.close, () => INITIAL_WIZARD_STATE)
    .addCase(SessionActions.ended, () => INITIAL_WIZARD_STATE);
});
