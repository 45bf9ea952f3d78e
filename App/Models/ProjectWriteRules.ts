import {UNANSWERED_CLOSING_WORK} from './Completion';
import type {RecordChange} from './RecordChange';

export class ArchivedProjectError extends Error {
  override readonly name = 'ArchivedProjectError';

  constructor(projectId: string) {
    super(`project ${projectId} is archived and accepts no edits`);
  }
}

const FILE_TRANSFER_FIELDS = ['remoteKey', 'localUri', 'fileUri', 'uploadState'];

/**
 * An archived project accepts its own deletion, unarchiving, the results of file transfers, and
 * updates to a run that began before the archiving.
 */
export function isAllowedInArchive(changes: RecordChange[]): boolean {
  const deletesProject = changes.some(
    change => change.entity === 'project' && change.fields.deleted === true,
  );
  return (
    deletesProject ||
    changes.every(
      change =>
        updatesOnly(change, FILE_TRANSFER_FIELDS) ||
        (change.entity === 'project' && updatesOnly(change, ['status'])) ||
        (change.entity === 'run' && change.type === 'update' && !('deleted' in change.fields)),
    )
  );
}

/** The closing work was answered for the earlier work, so the next completion asks again. */
export const REOPENED_PROJECT_FIELDS = {
  status: 'active',
  completedAt: null,
  ...UNANSWERED_CLOSING_WORK,
} as const;

/** A change of the structure, a new run or a new skip reopens a completed project. */
export function reopensProject(change: RecordChange): boolean {
  switch (change.entity) {
    case 'location':
    case 'tap':
      return !updatesOnly(change, ['notes']);
    case 'run':
    case 'skip':
      return change.type === 'insert';
    default:
      return false;
  }
}

function updatesOnly(change: RecordChange, fieldNames: string[]): boolean {
  return (
    change.type === 'update' && Object.keys(change.fields).every(name => fieldNames.includes(name))
  );
}
