import type {ProjectDetails, ProjectDraft} from '../../Models/ProjectDraft';
import type {ClosingWork, Project} from '../../Models/Records';
import {createRequest} from '../Request';

export const ProjectActions = {
  /** Answers with the new project's id. */
  create: createRequest<ProjectDraft, string>('project/create'),
  update: createRequest<{original: ProjectDetails; draft: ProjectDraft}>('project/update'),
  /** Answers with the new project's id. */
  repeat: createRequest<{projectId: string; name: string}, string>('project/repeat'),
  /** For the open project. Answers false when a `CompletionBlocker` applies. */
  complete: createRequest<{projectId: string; closingWork: ClosingWork}, boolean>(
    'project/complete',
  ),
  correctClosingWork: createRequest<{projectId: string; closingWork: ClosingWork}>(
    'project/correctClosingWork',
  ),
  archive: createRequest<Project>('project/archive'),
  unarchive: createRequest<Project>('project/unarchive'),
  delete: createRequest<Project>('project/delete'),
};
