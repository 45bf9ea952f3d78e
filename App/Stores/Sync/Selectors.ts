import type {RootState} from '../RootState';

/** The number of records that the server has not accepted yet. */
export const selectWaitingCount = (state: RootState) => state.sync.waitingCount;

/** While true, the data may lack taps or failed runs: completion and reports must wait. */
export const selectIsPullIncomplete = (state: RootState) => state.sync.isPullIncomplete;
