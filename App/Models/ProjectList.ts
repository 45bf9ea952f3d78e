import type {Project} from './Records';
import type {StatusCounts} from './TapStatus';
import {searchItems} from './TextSearch';

export const PROJECT_TABS = ['active', 'archived'] as const;
export type ProjectTab = (typeof PROJECT_TABS)[number];

export type ProjectProgress = {
  counts: StatusCounts;
  /** The sortTimestamp of the latest passed run, failed run or skip. */
  lastResultAt: number | null;
};

export function getProjectTab(project: Project): ProjectTab {
  return project.status === 'archived' ? 'archived' : 'active';
}

/** Newest first. */
export function compareProjects(first: Project, second: Project): number {
  return second.createdAt - first.createdAt || (first.id < second.id ? -1 : 1);
}

/** Searches each project's name and customer. */
export function searchProjects(projects: Project[], query: string): Project[] {
  return searchItems(projects, query, project => `${project.name} ${project.customerName}`);
}
