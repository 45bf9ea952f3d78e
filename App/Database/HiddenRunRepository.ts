import {REOPENED_PROJECT_FIELDS} from '../Models/ProjectWriteRules';
import {createDelete, createUpdate, type RecordChange} from '../Models/RecordChange';
import type {Entity, ProjectStatus} from '../Models/Records';
import {MAX_CLOCK_SKEW_MS} from '../Models/SyncRecords';
import type {HiddenTap} from '../Models/SyncStatus';
import type {UserDatabase} from './UserDatabase';

const IS_KEPT_RUN = "run.deleted = 0 AND run.result != 'running'";

type DeletedRow = {entity: Entity; id: string; updatedAt: number};
type TapProject = {id: string; status: ProjectStatus; deleted: number; updatedAt: number};

export type ProjectChanges = {projectId: string; changes: RecordChange[]};

/** Newest run first. A run whose tap or project has not arrived yet is not hidden. */
export async function loadHiddenTaps({sql}: UserDatabase): Promise<HiddenTap[]> {
  // UNION ends the recursion in a location cycle. MAX() picks the row of the bare run columns.
  // CROSS JOIN fixes the order, so that only the runs of hidden taps are read.
  const rows = await sql.query<HiddenTap>(
    `WITH RECURSIVE hiddenLocation(id) AS (
       SELECT id FROM location WHERE deleted = 1
       UNION SELECT location.id FROM location JOIN hiddenLocation ON parentId = hiddenLocation.id)
     SELECT tap.id AS tapId, tap.label, project.name AS projectName,
       (SELECT name FROM location WHERE id = tap.locationId) AS locationName,
       project.deleted AS isProjectDeleted, project.status = 'active' AS isProjectActive,
       COUNT(*) AS runCount, MAX(run.sortTimestamp) AS latestSortTimestamp,
       run.result AS latestResult, run.startedWaitAt AS latestStartedAt
     FROM tap CROSS JOIN project ON project.id = tap.projectId CROSS JOIN run ON run.tapId = tap.id
     WHERE ${IS_KEPT_RUN} AND (tap.deleted = 1 OR tap.locationId IN hiddenLocation
       OR tap.projectId IN (SELECT id FROM project WHERE deleted = 1))
     GROUP BY tap.id ORDER BY latestSortTimestamp DESC`,
  );
  return rows.map(row => ({
    ...row,
    isProjectDeleted: Boolean(row.isProjectDeleted),
    isProjectActive: Boolean(row.isProjectActive),
  }));
}

/**
 * Brings back the tap, its ancestors, its photos and its whole history, because a pass alone could
 * hide a later failure. A deleted project comes back whole, or it would read "1 of 1 taps passed".
 */
export async function buildRestoreChanges(
  database: UserDatabase,
  tapId: string,
): Promise<ProjectChanges> {
  const project = await loadTapProject(database, tapId);
  const ancestry = await loadDeletedAncestry(database, tapId);
  const deletionTimes = [...ancestry, ...(project.deleted ? [project] : [])].map(
    row => row.updatedAt,
  );
  if (deletionTimes.length === 0) {
    return {projectId: project.id, changes: []};
  }
  // The stamps of one delete differ by at most the clock skew that the server accepts.
  const deletedSince = Math.min(...deletionTimes) - MAX_CLOCK_SKEW_MS;
  const projectRows = project.deleted
    ? await loadDeletedWithProject(database, project.id, project.updatedAt - MAX_CLOCK_SKEW_MS)
    : [];
  const tapRows = await loadDeletedWithTap(database, tapId, deletedSince);
  const changes = [...ancestry, ...projectRows, ...tapRows].map(({entity, id}) =>
    createUpdate(entity, id, {deleted: false}),
  );
  if (project.deleted || project.status !== 'active') {
    // The project was completed without the restored runs, so it has to be completed again.
    changes.push(createUpdate('project', project.id, {...REOPENED_PROJECT_FIELDS, deleted: false}));
  }
  return {projectId: project.id, changes};
}

export async function buildDiscardChanges(
  database: UserDatabase,
  tapId: string,
): Promise<ProjectChanges> {
  const project = await loadTapProject(database, tapId);
  const runs = await database.sql.query<{id: string}>(
    `SELECT id FROM run WHERE tapId = ? AND ${IS_KEPT_RUN}`,
    [tapId],
  );
  return {projectId: project.id, changes: runs.map(run => createDelete('run', run.id))};
}

async function loadTapProject({sql}: UserDatabase, tapId: string): Promise<TapProject> {
  const [project] = await sql.query<TapProject>(
    `SELECT id, status, deleted, updatedAt FROM project
     WHERE id = (SELECT projectId FROM tap WHERE id = ?)`,
    [tapId],
  );
  if (!project) {
    throw new Error(`tap ${tapId} has no project`);
  }
  return project;
}

function loadDeletedAncestry({sql}: UserDatabase, tapId: string): Promise<DeletedRow[]> {
  return sql.query(
    `WITH RECURSIVE ancestor(id) AS (
       SELECT locationId FROM tap WHERE id = ?1
       UNION SELECT parentId FROM location JOIN ancestor USING (id))
     ${selectDeleted('location', 'id IN ancestor')} UNION ALL ${selectDeleted('tap', 'id = ?1')}`,
    [tapId],
  );
}

// A photo or report that was deleted before its upload has no file to restore.

function loadDeletedWithTap(
  {sql}: UserDatabase,
  tapId: string,
  deletedSince: number,
): Promise<DeletedRow[]> {
  const selects = [
    selectDeleted('run', 'tapId = ?1'),
    selectDeleted('skip', 'tapId = ?1'),
    selectDeleted('photo', 'tapId = ?1 AND updatedAt >= ?2 AND remoteKey IS NOT NULL'),
  ];
  return sql.query(selects.join(' UNION ALL '), [tapId, deletedSince]);
}

function loadDeletedWithProject(
  {sql}: UserDatabase,
  projectId: string,
  deletedSince: number,
): Promise<DeletedRow[]> {
  const ofProject = 'projectId = ?1 AND updatedAt >= ?2';
  const ofTaps =
    'tapId IN (SELECT id FROM tap WHERE projectId = ?1 AND (deleted = 0 OR updatedAt >= ?2))';
  const selects = [
    selectDeleted('contact', ofProject),
    selectDeleted('location', ofProject),
    selectDeleted('tap', ofProject),
    selectDeleted('report', `${ofProject} AND remoteKey IS NOT NULL`),
    selectDeleted('run', ofTaps),
    selectDeleted('skip', ofTaps),
    selectDeleted('photo', `${ofTaps} AND updatedAt >= ?2 AND remoteKey IS NOT NULL`),
  ];
  return sql.query(selects.join(' UNION ALL '), [projectId, deletedSince]);
}

function selectDeleted(entity: Entity, condition: string): string {
  return `SELECT '${entity}' AS entity, id, updatedAt FROM ${entity}
          WHERE deleted = 1 AND ${condition}`;
}
