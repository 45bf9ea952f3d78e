import type {RootState} from '../RootState';

export const selectSessionStatus = (state: RootState) => state.session.status;
export const selectUserId = (state: RootState) => state.session.userId;
export const selectIsSessionExpired = (state: RootState) => state.session.isExpired;
export const selectEmail = (state: RootState) => state.session.email;
