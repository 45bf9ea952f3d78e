import {createAction} from '@reduxjs/toolkit';

import type {ChecklistItem} from '../../Models/Checklist';
import type {Run} from '../../Models/Records';
import {createRequest} from '../Request';
import type {CurrentTap, InterruptedRun, SaveStatus, WizardScope} from './InitialState';

export const WizardActions = {
  /** The project must be the open one. */
  open: createAction<WizardScope & {tapId?: string}>('wizard/open'),
  /** Stops a running attempt. */
  close: createAction('wizard/close'),
  toggleChecklistItem: createAction<ChecklistItem>('wizard/toggleChecklistItem'),
  startAttempt: createAction('wizard/startAttempt'),
  retryTap: createAction('wizard/retryTap'),
  /** The payload is the id of the tap that the user leaves, so a double tap advances once. */
  leaveTap: createAction<string>('wizard/leaveTap'),
  queueTaps: createAction<string[]>('wizard/queueTaps'),
  skipTap: createRequest<string>('wizard/skipTap'),
  saveNote: createRequest<string>('wizard/saveNote'),
  saveResultAgain: createAction('wizard/saveResultAgain'),
  cancelAutoRetry: createAction('wizard/cancelAutoRetry'),
  dismissInterruptedRuns: createAction('wizard/dismissInterruptedRuns'),

  tapEntered: createAction<{scope: WizardScope; currentTap: CurrentTap | null; queue: string[]}>(
    'wizard/tapEntered',
  ),
  checklistItemSet: createAction<{item: ChecklistItem; checkedAt: number | undefined}>(
    'wizard/checklistItemSet',
  ),
  noteSaved: createAction<string>('wizard/noteSaved'),
  attemptStarting: createAction('wizard/attemptStarting'),
  attemptStartFailed: createAction('wizard/attemptStartFailed'),
  attemptStarted: createAction<Run>('wizard/attemptStarted'),
  readingLogged: createAction<{run: Run; isForeground: boolean}>('wizard/readingLogged'),
  secondElapsed: createAction<number>('wizard/secondElapsed'),
  attemptFinished: createAction<{run: Run; isAutoRetryArmed: boolean}>('wizard/attemptFinished'),
  autoRetryEnded: createAction('wizard/autoRetryEnded'),
  /** `result` tells the outcome of a progress write from that of the final write. */
  saveStatusChanged: createAction<Pick<Run, 'id' | 'result'> & {saveStatus: SaveStatus}>(
    'wizard/saveStatusChanged',
  ),
  interruptedRunsFound: createAction<InterruptedRun[]>('wizard/interruptedRunsFound'),
};
