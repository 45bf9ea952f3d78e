import {REOPENED_PROJECT_FIELDS} from '../Models/ProjectWriteRules';
import {createUpdate, type RecordChange} from '../Models/RecordChange';
import type {Entity, ProjectStatus} from '../Models/Records';
import {MAX_CLOCK_SKEW_MS, type RecordVersion} from '../Models/SyncRecords';
import type {UserDatabase} from './UserDatabase';

/** The entities whose deletion also deletes descendants, outermost first. */
export const PARENT_ENTITIES = ['project', 'location', 'tap'] as const;

export type ParentKey = {entity: (typeof PARENT_ENTITIES)[number]; id: string};
export type ProjectChanges = {projectId: string; changes: RecordChange[]};

type ProjectRow = {id: string; status: ProjectStatus; deleted: number; updatedAt: number};
type TimeRange = {startMs: number; endMs: number};

// In the queries for descendants, ?1 is the parent's id, and ?2 and ?3 are the TimeRange.
const IN_RANGE = 'updatedAt BETWEEN ?2 AND ?3';
const WAS_LIVE = `(deleted = 0 OR ${IN_RANGE})`;
// A photo or report that was deleted before its upload has no file to restore.
const HAS_FILE = 'remoteKey IS NOT NULL';

const DESCENDANT_QUERIES: Record<ParentKey['entity'], string> = {
  project: [
    selectDeleted('contact', `projectId = ?1 AND ${IN_RANGE}`),
    selectDeleted('location', `projectId = ?1 AND ${IN_RANGE}`),
    selectDeleted('report', `projectId = ?1 AND ${IN_RANGE} AND ${HAS_FILE}`),
    selectDeletedOfTaps(`projectId = ?1 AND ${WAS_LIVE}`),
  ].join(' UNION ALL '),
  location: `WITH RECURSIVE subtree(id) AS (
      SELECT ?1 UNION
      SELECT location.id FROM location JOIN subtree ON parentId = subtree.id WHERE ${WAS_LIVE})
    ${selectDeleted('location', 'id IN subtree')}
    UNION ALL ${selectDeletedOfTaps(`locationId IN subtree AND ${WAS_LIVE}`)}`,
  tap: selectDeletedOfTaps('id = ?1'),
};

/**
 * Brings back `parent`, its ancestors and the descendants that were deleted with it. A tap gets its
 * whole history, because a pass alone could hide a later failure. A deleted project comes back
 * whole, or it would read "1 of 1 taps passed".
 *
 * @param deletedAt The `updatedAt` of the deletion, if an edit has already revived `parent`.
 */
export async function buildRestoreChanges(
  database: UserDatabase,
  parent: ParentKey,
  deletedAt?: number,
): Promise<ProjectChanges> {
  const project = await loadProjectRow(database, parent);
  const ancestry = await loadDeletedAncestry(database, parent);
  const deletionTimes = [
    ...ancestry.map(row => row.updatedAt),
    ...(project.deleted ? [project.updatedAt] : []),
    ...(deletedAt === undefined ? [] : [deletedAt]),
  ];
  if (deletionTimes.length === 0) {
    return {projectId: project.id, changes: []};
  }
  const descendants = await loadDeletedDescendants(database, parent, {
    startMs: Math.min(...deletionTimes),
    // What a user has deleted since the revival stays deleted.
    endMs: deletedAt ?? Number.MAX_SAFE_INTEGER,
  });
  const projectRows = project.deleted
    ? await loadDeletedDescendants(
        database,
        {entity: 'project', id: project.id},
        {startMs: project.updatedAt, endMs: Number.MAX_SAFE_INTEGER},
      )
    : [];
  const changes = [...ancestry, ...projectRows, ...descendants].map(({entity, id}) =>
    createUpdate(entity, id, {deleted: false}),
  );
  // Such a project was completed without the restored records, so it has to be completed again.
  const isCompletionOutdated =
    parent.entity !== 'project' && project.status !== 'active' && changes.length > 0;
  if (project.deleted || isCompletionOutdated) {
    changes.push(createUpdate('project', project.id, {...REOPENED_PROJECT_FIELDS, deleted: false}));
  }
  return {projectId: project.id, changes};
}

/** Also returns a deleted project. */
export async function loadProjectRow(
  {sql}: UserDatabase,
  {entity, id}: ParentKey,
): Promise<ProjectRow> {
  const projectId = entity === 'project' ? '?' : `(SELECT projectId FROM ${entity} WHERE id = ?)`;
  const [project] = await sql.query<ProjectRow>(
    `SELECT id, status, deleted, updatedAt FROM project WHERE id = ${projectId}`,
    [id],
  );
  if (!project) {
    throw new Error(`${entity} ${id} has no project`);
  }
  return project;
}

/** The tap or location itself and the locations above it, as far as they are deleted. */
function loadDeletedAncestry({sql}: UserDatabase, {id}: ParentKey): Promise<RecordVersion[]> {
  return sql.query(
    `WITH RECURSIVE ancestor(id) AS (
       SELECT IFNULL((SELECT locationId FROM tap WHERE id = ?1), ?1)
       UNION SELECT parentId FROM location JOIN ancestor USING (id))
     ${selectDeleted('location', 'id IN ancestor')} UNION ALL ${selectDeleted('tap', 'id = ?1')}`,
    [id],
  );
}

function loadDeletedDescendants(
  {sql}: UserDatabase,
  {entity, id}: ParentKey,
  {startMs, endMs}: TimeRange,
): Promise<RecordVersion[]> {
  // The stamps of one delete differ by at most the clock skew that the server accepts.
  return sql.query(DESCENDANT_QUERIES[entity], [
    id,
    startMs - MAX_CLOCK_SKEW_MS,
    endMs + MAX_CLOCK_SKEW_MS,
  ]);
}

function selectDeletedOfTaps(tapCondition: string): string {
  const ofTaps = `tapId IN (SELECT id FROM tap WHERE ${tapCondition})`;
  return [
    selectDeleted('tap', tapCondition),
    selectDeleted('run', ofTaps),
    selectDeleted('skip', ofTaps),
    selectDeleted('photo', `${ofTaps} AND ${IN_RANGE} AND ${HAS_FILE}`),
  ].join(' UNION ALL ');
}

function selectDeleted(entity: Entity, condition: string): string {
  return `SELECT '${entity}' AS entity, id, updatedAt FROM ${entity}
          WHERE deleted = 1 AND ${condition}`;
}
