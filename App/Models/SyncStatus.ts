import type {RunResult} from './Records';
import type {SyncFailure} from './SyncRecords';

/** Why a whole attempt failed. `refused` is a 4xx that a repeat would meet again. */
export type SyncError = 'noResponse' | 'unauthorized' | 'unavailable' | 'refused' | 'internal';

export type FailedItem = SyncFailure & {
  /** The record's own name, or its tap's label. Null for a report and the profile. */
  name: string | null;
  projectName: string | null;
  locationName: string | null;
};

/** A tap whose runs are not deleted, although the tap or one of its ancestors is. */
export type HiddenTap = {
  tapId: string;
  label: string;
  projectName: string;
  locationName: string | null;
  isProjectDeleted: boolean;
  isProjectActive: boolean;
  runCount: number;
  latestResult: Exclude<RunResult, 'running'>;
  latestStartedAt: number;
};

/** What the database says about sync. */
export type SyncStatus = {
  waitingCount: number;
  downloadCount: number;
  isPullIncomplete: boolean;
  /** Server time minus phone time. */
  clockOffsetMs: number;
  lastSyncAt: number | null;
  loadedAt: number;
  failedItems: FailedItem[];
  hiddenTaps: HiddenTap[];
};

export type SyncPhase =
  | 'signInRequired'
  | 'offline'
  | 'unreachable'
  | 'serverError'
  | 'internalError'
  | 'syncing'
  | 'failedItems'
  | 'waiting'
  | 'synced';

type PhaseInput = {
  status: SyncStatus;
  error: SyncError | null;
  isSyncing: boolean;
  isOnline: boolean;
  isSessionExpired: boolean;
};

/** An error outranks `isSyncing`, so that automatic retries do not make it flicker. */
export function getSyncPhase(input: PhaseInput): SyncPhase {
  const {status, error} = input;
  if (input.isSessionExpired) {
    return 'signInRequired';
  }
  if (error === 'noResponse') {
    return input.isOnline ? 'unreachable' : 'offline';
  }
  if (error === 'unavailable' || error === 'refused') {
    return 'serverError';
  }
  if (error === 'internal') {
    return 'internalError';
  }
  if (input.isSyncing) {
    return 'syncing';
  }
  if (status.failedItems.length > 0) {
    return 'failedItems';
  }
  return status.waitingCount + status.downloadCount > 0 ? 'waiting' : 'synced';
}
