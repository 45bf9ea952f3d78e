import {createReducer, freeze, original} from '@reduxjs/toolkit';

import {applyContentsPatch} from '../../Models/ContentsPatch';
import {SessionActions} from '../Session/Actions';
import {OpenProjectActions} from './Actions';
import {INITIAL_OPEN_PROJECT_STATE} from './InitialState';

export const openProjectReducer = createReducer(INITIAL_OPEN_PROJECT_STATE, builder => {
  builder
    .addCase(OpenProjectActions.open, (state, {payload: projectId}) =>
      state.projectId === projectId && state.status === 'ready'
        ? state
        : {projectId, status: 'loading', contents: null},
    )
    .addCase(OpenProjectActions.loaded, (state, {payload: {projectId, contents}}) =>
      state.projectId === projectId
        ? // A shallow freeze keeps Immer from walking thousands of records.
          {projectId, status: contents ? 'ready' : 'missing', contents: freeze(contents)}
        : state,
    )
    .addCase(OpenProjectActions.patched, (state, {payload: patch}) => {
      const contents = original(state)?.contents;
      if (contents?.project.id === patch.project.id) {
        state.contents = freeze(applyContentsPatch(contents, patch));
      }
    })
    .addCase(OpenProjectActions.loadFailed, (state, {payload: {projectId}}) =>
      state.projectId === projectId ? {projectId, status: 'error', contents: null} : state,
    )
    .addCase(SessionActions.ended, () => INITIAL_OPEN_PROJECT_STATE);
});
