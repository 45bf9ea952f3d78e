import type {FailuresByKey} from '../../Models/SyncRecords';
import type {SyncError, SyncStatus} from '../../Models/SyncStatus';

export type SyncState = {
  status: SyncStatus;
  isStatusLoaded: boolean;
  isSyncing: boolean;
  /** Why the last attempt failed; null again once a batch or page gets through. */
  error: SyncError | null;
  /** Items that came from the server since the last successful attempt. */
  receivedCount: number;
  /** The only persisted key. It outlives a sign-out, like the unsynced records themselves. */
  failuresByUserId: Record<string, FailuresByKey>;
};

export const INITIAL_SYNC_STATE: SyncState = {
  status: {
    waitingCount: 0,
    downloadCount: 0,
    isPullIncomplete: false,
    clockOffsetMs: 0,
    lastSyncAt: null,
    loadedAt: 0,
    failedItems: [],
    hiddenTaps: [],
  },
  isStatusLoaded: false,
  isSyncing: false,
  error: null,
  receivedCount: 0,
  failuresByUserId: {},
};
