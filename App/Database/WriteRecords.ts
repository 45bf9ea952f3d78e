import {
  ArchivedProjectError,
  isAllowedInArchive,
  REOPENED_PROJECT_FIELDS,
  reopensProject,
} from '../Models/ProjectWriteRules';
import {createUpdate, type RecordChange} from '../Models/RecordChange';
import type {SqlStatement} from '../Services/SqlDatabase';
import {encodeValue, getColumns} from './Columns';
import {selectRecord} from './SelectRecords';
import {CORRECTED_NOW_SQL, type UserDatabase} from './UserDatabase';

/**
 * The path of every edit by the user. In one transaction it applies `changes`, sets `updatedAt`, marks
 * the rows as unsynced and reopens a completed project whose structure or results change.
 *
 * @param projectId The project to which all changes belong. Null skips the project rules.
 * @throws ArchivedProjectError
 */
export async function writeRecords(
  database: UserDatabase,
  projectId: string | null,
  changes: RecordChange[],
): Promise<void> {
  // Most writes are a run's readings, to which no project rule applies.
  const needsProject = projectId !== null && !isAllowedInArchive(changes);
  const project = needsProject ? await selectRecord(database, 'project', projectId) : null;
  if (project?.status === 'archived') {
    throw new ArchivedProjectError(project.id);
  }
  const reopening =
    project?.status === 'completed' && changes.some(reopensProject)
      ? [createUpdate('project', project.id, REOPENED_PROJECT_FIELDS)]
      : [];
  const nowMs = Math.round(database.clock.getInstant().wallMs);
  await database.sql.executeBatch(
    [...reopening, ...changes].map(change =>
      change.type === 'insert' ? buildInsert(change, nowMs) : buildUpdate(change, nowMs),
    ),
  );
}

function buildInsert({entity, fields}: RecordChange, nowMs: number): SqlStatement {
  const columns = Object.keys(getColumns(entity));
  return {
    sql: `INSERT INTO ${entity} (${columns.join(', ')}, updatedAt, deleted, isUnsynced)
          VALUES (${'?, '.repeat(columns.length)}${CORRECTED_NOW_SQL}, 0, 1)`,
    parameters: [...columns.map(column => encodeValue(fields[column])), nowMs],
  };
}

function buildUpdate({entity, id, fields}: RecordChange, nowMs: number): SqlStatement {
  const columns = Object.keys(fields);
  const assignments = columns.map(column => `${column} = ?`);
  const parameters = columns.map(column => encodeValue(fields[column]));
  if (columns.some(column => getColumns(entity)[column] !== 'local')) {
    assignments.push(`updatedAt = MAX(${CORRECTED_NOW_SQL}, updatedAt + 1)`, 'isUnsynced = 1');
    parameters.push(nowMs);
  }
  // A finished run never changes, except by deletion.
  const guard = entity === 'run' && !('deleted' in fields) ? " AND result = 'running'" : '';
  return {
    sql: `UPDATE ${entity} SET ${assignments.join(', ')} WHERE id = ?${guard}`,
    parameters: [...parameters, id],
  };
}
