import {createAction} from '@reduxjs/toolkit';

import type {ProjectTab} from '../../Models/ProjectList';
import type {Project} from '../../Models/Records';
import type {ProjectListState} from './InitialState';

export type ListSummary = Pick<
  ProjectListState,
  'progressById' | 'hasArchivedProjects' | 'startOfTodayMs'
>;

export const ProjectListActions = {
  openTab: createAction<ProjectTab>('projectList/openTab'),
  loaded: createAction<ListSummary & {projects: Project[]}>('projectList/loaded'),
  progressLoaded: createAction<ListSummary['progressById']>('projectList/progressLoaded'),
  /** `project` is null once it is deleted. */
  projectLoaded: createAction<ListSummary & {projectId: string; project: Project | null}>(
    'projectList/projectLoaded',
  ),
  loadFailed: createAction('projectList/loadFailed'),
};
