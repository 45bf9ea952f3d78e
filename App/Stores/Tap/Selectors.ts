import type {RootState} from '../RootState';

export const selectOpenTapId = (state: RootState) => state.tap.tapId;

/** Null until the tap is open and loaded. */
export const selectTapDetails = (state: RootState, tapId: string) =>
  state.tap.tapId === tapId ? state.tap.details : null;

export const selectHasTapLoadFailed = (state: RootState, tapId: string) =>
  state.tap.tapId === tapId && state.tap.hasLoadFailed;
