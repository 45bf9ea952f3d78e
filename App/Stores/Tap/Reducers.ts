import {createReducer} from '@reduxjs/toolkit';

import {SessionActions} from '../Session/Actions';
import {TapActions} from './Actions';
import {INITIAL_TAP_STATE} from './InitialState';

export const tapReducer = createReducer(INITIAL_TAP_STATE, builder => {
  builder
    .addCase(TapActions.open, (state, {payload: tapId}) =>
      state.tapId === tapId ? state : {...INITIAL_TAP_STATE, tapId},
    )
    .addCase(TapActions.loaded, (state, {payload: {tapId, details}}) =>
      state.tapId === tapId ? {tapId, details, hasLoadFailed: false} : state,
    )
    .addCase(TapActions.loadFailed, (state, {payload: {tapId}}) =>
      state.tapId === tapId ? {tapId, details: null, hasLoadFailed: true} : state,
    )
    .addCase(SessionActions.ended, () => INITIAL_TAP_STATE);
});
