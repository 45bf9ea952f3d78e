import type {ProjectProgress, ProjectTab} from '../../Models/ProjectList';
import type {Project} from '../../Models/Records';

export type ProjectListState = {
  tab: ProjectTab;
  status: 'loading' | 'ready' | 'error';
  /** The projects of `tab`, in display order. */
  projects: Project[];
  /** Fills page by page, from the top of the list. */
  progressById: Record<string, ProjectProgress>;
  hasArchivedProjects: boolean;
  /** The reference for "Today". Unlike the current time, it re-renders the cards once a day. */
  startOfTodayMs: number;
};

export const INITIAL_PROJECT_LIST_STATE: ProjectListState = {
  tab: 'active',
  status: 'loading',
  projects: [],
  progressById: {},
  hasArchivedProjects: false,
  startOfTodayMs: 0,
};
