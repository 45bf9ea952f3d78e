import type {ProfileDetails} from '../../Models/ProfileForm';

export type ProfileState = {details: ProfileDetails | null; hasLoadFailed: boolean};

export const INITIAL_PROFILE_STATE: ProfileState = {details: null, hasLoadFailed: false};
