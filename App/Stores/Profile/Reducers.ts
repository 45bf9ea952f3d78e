import {createReducer} from '@reduxjs/toolkit';

import {SessionActions} from '../Session/Actions';
import {ProfileActions} from './Actions';
import {INITIAL_PROFILE_STATE} from './InitialState';

export const profileReducer = createReducer(INITIAL_PROFILE_STATE, builder => {
  builder
    .addCase(ProfileActions.loaded, (_state, {payload}) => ({
      details: payload,
      hasLoadFailed: false,
    }))
    .addCase(ProfileActions.loadFailed, state => {
      state.hasLoadFailed = true;
    })
    .addCase(SessionActions.ended, () => INITIAL_PROFILE_STATE);
});
