import {createAction} from '@reduxjs/toolkit';

import type {LogoChange, ProfileDetails, ProfileFormValues} from '../../Models/ProfileForm';
import {createRequest} from '../Request';

export type LogoPick = {status: 'picked'; uri: string} | {status: 'cancelled' | 'denied'};
export type ProfileEdit = {values: ProfileFormValues; logoChange: LogoChange};

export const ProfileActions = {
  load: createAction('profile/load'),
  loaded: createAction<ProfileDetails>('profile/loaded'),
  loadFailed: createAction('profile/loadFailed'),
  pickLogo: createRequest<void, LogoPick>('profile/pickLogo'),
  save: createRequest<ProfileEdit, 'saved' | 'logoUnreadable'>('profile/save'),
};
