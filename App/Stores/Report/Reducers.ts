import {createReducer} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import {SessionActions} from '../Session/Actions';
import {ReportActions} from './Actions';
import {INITIAL_REPORT_STATE} from './InitialState';

export const reportReducer = createReducer(INITIAL_REPORT_STATE, builder => {
  builder
    .addCase(ReportActions.open, (state, {payload: target}) => {
      if (state.target?.projectId !== target.projectId) {
        state.overview = null;
      }
      state.target = target;
      state.hasLoadFailed = false;
      state.preview = {status: 'loading'};
    })
    .addCase(ReportActions.close, ({generationByProjectId}) => ({
      ...INITIAL_REPORT_STATE,
      generationByProjectId,
    }))
    .addCase(ReportActions.loaded, (state, {payload: overview}) => {
      state.overview = overview;
      state.hasLoadFailed = false;
    })
    .addCase(ReportActions.loadFailed, state => {
      state.overview = null;
      state.hasLoadFailed = true;
      state.preview = {status: 'error'};
    })
    .addCase(ReportActions.previewChanged, (state, {payload: {target, preview}}) => {
      // A print cannot be cancelled, so it can finish after the language or project has changed.
      if (isEqual(state.target, target)) {
        state.preview = preview;
      }
    })
    .addCase(ReportActions.generationChanged, (state, {payload: {projectId, generation}}) => {
      state.generationByProjectId[projectId] = generation;
    })
    .addCase(ReportActions.generationEnded, (state, {payload: {projectId}}) => {
      delete state.generationByProjectId[projectId];
    })
    .addCase(SessionActions.ended, () => INITIAL_REPORT_STATE);
});
