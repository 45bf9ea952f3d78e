export type ProfileState = object;

export const INITIAL_PROFILE_STATE: ProfileState = {};
