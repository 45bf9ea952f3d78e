import {createReducer} from '@reduxjs/toolkit';

import {PhoneActions} from './Actions';
import {INITIAL_PHONE_STATE} from './InitialState';

export const phoneReducer = createReducer(INITIAL_PHONE_STATE, builder => {
  builder
    .addCase(PhoneActions.appVersionRead, (state, {payload}) => {
      state.appVersion = payload;
    })
    .addCase(PhoneActions.foregroundChanged, (state, {payload}) => {
      state.isForeground = payload;
    })
    .addCase(PhoneActions.networkChanged, (state, {payload}) => {
      state.isOnline = payload;
    });
});
