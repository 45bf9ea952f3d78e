import type {RootState} from '../RootState';

export const selectAppVersion = (state: RootState) => state.phone.appVersion;
export const selectIsForeground = (state: RootState) => state.phone.isForeground;
export const selectIsOnline = (state: RootState) => state.phone.isOnline;
