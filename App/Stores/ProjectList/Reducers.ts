import {createReducer} from '@reduxjs/toolkit';

import {compareProjects, getProjectTab} from '../../Models/ProjectList';
import {SessionActions} from '../Session/Actions';
import {ProjectListActions, type ListSummary} from './Actions';
import {INITIAL_PROJECT_LIST_STATE, type ProjectListState} from './InitialState';

export const projectListReducer = createReducer(INITIAL_PROJECT_LIST_STATE, builder => {
  builder
    .addCase(ProjectListActions.openTab, (state, {payload: tab}) => {
      if (tab !== state.tab || state.status === 'error') {
        state.tab = tab;
        state.status = 'loading';
        state.projects = [];
      }
    })
    .addCase(ProjectListActions.loaded, (state, {payload}) => {
      state.status = 'ready';
      state.projects = payload.projects;
      applySummary(state, payload);
    })
    .addCase(ProjectListActions.progressLoaded, (state, {payload}) => {
      Object.assign(state.progressById, payload);
    })
    .addCase(ProjectListActions.projectLoaded, (state, {payload}) => {
      const projects = state.projects.filter(({id}) => id !== payload.projectId);
      if (payload.project && getProjectTab(payload.project) === state.tab) {
        projects.push(payload.project);
      }
      state.projects = projects.sort(compareProjects);
      applySummary(state, payload);
    })
    .addCase(ProjectListActions.loadFailed, state => {
      state.status = 'error';
    })
    .addCase(SessionActions.ended, () => INITIAL_PROJECT_LIST_STATE);
});

function applySummary(state: ProjectListState, summary: ListSummary) {
  Object.assign(state.progressById, summary.progressById);
  state.hasArchivedProjects = summary.hasArchivedProjects;
  state.startOfTodayMs = summary.startOfTodayMs;
}
