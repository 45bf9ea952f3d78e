import {createReducer} from '@reduxjs/toolkit';

import {getRecordKey} from '../../Models/SyncRecords';
import {SessionActions} from '../Session/Actions';
import {SyncActions} from './Actions';
import {INITIAL_SYNC_STATE} from './InitialState';

export const syncReducer = createReducer(INITIAL_SYNC_STATE, builder => {
  builder
    .addCase(SyncActions.attemptStarted, state => {
      state.isSyncing = true;
    })
    .addCase(SyncActions.progressed, (state, {payload}) => {
      state.error = null;
      state.receivedCount += payload.changedCount;
    })
    .addCase(SyncActions.attemptSucceeded, state => {
      state.isSyncing = false;
      state.receivedCount = 0;
    })
    .addCase(SyncActions.attemptFailed, (state, {payload: error}) => {
      state.isSyncing = false;
      state.error = error;
    })
    .addCase(SyncActions.itemsFailed, (state, {payload: {userId, failures}}) => {
      const failuresByKey = (state.failuresByUserId[userId] ??= {});
      for (const failure of failures) {
        failuresByKey[getRecordKey(failure)] = failure;
      }
    })
    .addCase(SyncActions.failuresCleared, (state, {payload: {userId, keys}}) => {
      for (const key of keys) {
        delete state.failuresByUserId[userId]?.[key];
      }
    })
    .addCase(SyncActions.statusLoaded, (state, {payload: status}) => {
      state.status = status;
      state.isStatusLoaded = true;
    })
    .addCase(SessionActions.accountDeleted, (state, {payload: {userId}}) => {
      delete state.failuresByUserId[userId];
    })
    .addCase(SessionActions.ended, state => ({
      ...INITIAL_SYNC_STATE,
      failuresByUserId: state.failuresByUserId,
    }));
});
