import type {RootState} from '../RootState';

/** Null until loaded. An account without a profile record has empty texts. */
export const selectProfileDetails = (state: RootState) => state.profile.details;
export const selectHasProfileLoadFailed = (state: RootState) => state.profile.hasLoadFailed;
