import deburr from 'lodash/deburr';

import type {Project} from './Records';
import type {StatusCounts} from './TapStatus';

export const PROJECT_TABS = ['active', 'archived'] as const;
export type ProjectTab = (typeof PROJECT_TABS)[number];

export type ProjectProgress = {
  counts: StatusCounts;
  /** The sortTimestamp of the latest passed run, failed run or skip. */
  lastResultAt: number | null;
};

const GERMAN_TRANSCRIPTIONS: Record<string, string> = {ä: 'ae', ö: 'oe', ü: 'ue'};

export function getProjectTab(project: Project): ProjectTab {
  return project.status === 'archived' ? 'archived' : 'active';
}

/** Newest first. */
export function compareProjects(first: Project, second: Project): number {
  return second.createdAt - first.createdAt || (first.id < second.id ? -1 : 1);
}

/**
 * The projects whose name or customer contains every word of `query`, ignoring case and accents.
 * "Müller" and "Mueller" find each other.
 */
export function searchProjects(projects: Project[], query: string): Project[] {
  const words = query.split(/\s+/).filter(Boolean).map(listSpellings);
  if (words.length === 0) {
    return projects;
  }
  return projects.filter(project => {
    const text = listSpellings(`${project.name} ${project.customerName}`).join(' ');
    return words.every(spellings => spellings.some(spelling => text.includes(spelling)));
  });
}

function listSpellings(text: string): string[] {
  const lowerCaseText = text.normalize('NFC').toLowerCase();
  const transcription = lowerCaseText.replace(
    /[äöü]/g,
    umlaut => GERMAN_TRANSCRIPTIONS[umlaut] ?? umlaut,
  );
  return [deburr(lowerCaseText), deburr(transcription)];
}
