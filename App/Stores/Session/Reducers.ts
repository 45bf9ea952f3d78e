import {createReducer} from '@reduxjs/toolkit';

import {SessionActions} from './Actions';
import {INITIAL_SESSION_STATE} from './InitialState';

export const sessionReducer = createReducer(INITIAL_SESSION_STATE, builder => {
  builder
    .addCase(SessionActions.started, (_state, {payload}) => ({
      ...payload,
      status: 'signedIn',
      isExpired: false,
    }))
    .addCase(SessionActions.expired, state => {
      state.isExpired = state.status === 'signedIn';
    })
    .addCase(SessionActions.ended, () => ({...INITIAL_SESSION_STATE, status: 'signedOut'}))
    .addCase(SessionActions.failed, () => ({...INITIAL_SESSION_STATE, status: 'failed'}))
    .addCase(SessionActions.restart, () => INITIAL_SESSION_STATE);
});
