import sumBy from 'lodash/sumBy';

import type {FailuresByKey} from '../../Models/SyncRecords';
import {getSyncPhase} from '../../Models/SyncStatus';
import {selectIsOnline} from '../Phone/Selectors';
import type {RootState} from '../RootState';
import {selectIsSessionExpired} from '../Session/Selectors';

const NO_FAILURES: FailuresByKey = {};

export const selectSyncStatus = (state: RootState) => state.sync.status;
export const selectIsSyncing = (state: RootState) => state.sync.isSyncing;
export const selectReceivedCount = (state: RootState) => state.sync.receivedCount;

/** The number of records that the server has not accepted yet. */
export const selectWaitingCount = (state: RootState) => state.sync.status.waitingCount;

/** While true, the data may lack taps or failed runs: completion and reports must wait. */
export const selectIsPullIncomplete = (state: RootState) => state.sync.status.isPullIncomplete;

export const selectFailedItemCount = (state: RootState) => state.sync.status.failedItems.length;

export const selectHiddenRunCount = (state: RootState) =>
  sumBy(state.sync.status.hiddenTaps, tap => tap.runCount);

export const selectFailuresByKey = (state: RootState, userId: string) =>
  state.sync.failuresByUserId[userId] ?? NO_FAILURES;

export const selectSyncPhase = (state: RootState) =>
  getSyncPhase({
    ...state.sync,
    isOnline: selectIsOnline(state),
    isSessionExpired: selectIsSessionExpired(state),
  });

/** Null unless the project list may lack projects: in the first pull, or amid a paged one. */
export function selectPullProgress(state: RootState): 'loading' | 'interrupted' | null {
  const {status, isStatusLoaded, error} = state.sync;
  const isFirstPull = isStatusLoaded && status.lastSyncAt === null && selectIsOnline(state);
  if (!isFirstPull && !status.isPullIncomplete) {
    return null;
  }
  return error === null ? 'loading' : 'interrupted';
}
