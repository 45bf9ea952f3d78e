import type {Checklist} from '../../Models/Checklist';
import type {TapWithPath} from '../../Models/LocationTree';
import type {Run} from '../../Models/Records';

export type WizardStep = 'checklist' | 'waiting' | 'logging' | 'result' | 'summary';

export type WizardScope = {projectId: string; locationId?: string};

/** A copy, so that the wizard can finish its run when another device deletes the tap. */
export type CurrentTap = TapWithPath & {tapNumber: number; tapCount: number};

export type SaveStatus = 'saving' | 'saved' | 'failed';

export type InterruptedRun = {run: Run; tapPath: string[]};

export type WizardState = {
  /** Null while the wizard is closed. */
  scope: WizardScope | null;
  /** Null on the summary. */
  currentTap: CurrentTap | null;
  /** The ids of the taps after the current one. */
  queue: string[];
  checklist: Checklist;
  /** The user pressed Retry at the current tap, and so has agreed to replace its result. */
  isRetry: boolean;
  /** The row of the next attempt is being written. */
  isStarting: boolean;
  /** The current attempt; null on the checklist. */
  run: Run | null;
  saveStatus: SaveStatus;
  phaseElapsedSeconds: number;
  /** The app has been in the background since the latest stored reading. */
  wasInBackground: boolean;
  isAutoRetryArmed: boolean;
  /** Runs that were still running when the app last ended, until the user has been told. */
  interruptedRuns: InterruptedRun[];
};

export const INITIAL_WIZARD_STATE: WizardState = {
  scope: null,
  currentTap: null,
  queue: [],
  checklist: {},
  isRetry: false,
  isStarting: false,
  run: null,
  saveStatus: 'saved',
  phaseElapsedSeconds: 0,
  wasInBackground: false,
  isAutoRetryArmed: false,
  interruptedRuns: [],
};
