import type {ProjectContents} from '../../Models/Records';

export type OpenProjectState = {
  projectId: string | null;
  status: 'loading' | 'ready' | 'missing' | 'error';
  contents: ProjectContents | null;
};

export const INITIAL_OPEN_PROJECT_STATE: OpenProjectState = {
  projectId: null,
  status: 'loading',
  contents: null,
};
