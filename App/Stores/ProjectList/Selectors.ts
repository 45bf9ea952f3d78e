import type {RootState} from '../RootState';

export const selectProjectTab = (state: RootState) => state.projectList.tab;
export const selectProjectListStatus = (state: RootState) => state.projectList.status;
export const selectListedProjects = (state: RootState) => state.projectList.projects;
export const selectStartOfTodayMs = (state: RootState) => state.projectList.startOfTodayMs;

export const selectHasArchivedProjects = (state: RootState) =>
  state.projectList.hasArchivedProjects;

/** Undefined until the project's page is loaded. */
export const selectProjectProgress = (state: RootState, projectId: string) =>
  state.projectList.progressById[projectId];
