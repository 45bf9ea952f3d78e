import {createDelete} from '../Models/RecordChange';
import type {HiddenTap} from '../Models/SyncStatus';
import {loadProjectRow, type ProjectChanges} from './RestoreRepository';
import type {UserDatabase} from './UserDatabase';

const IS_KEPT_RUN = "run.deleted = 0 AND run.result != 'running'";

// UNION ends the recursion in a location cycle.
export const WITH_HIDDEN_LOCATIONS = `WITH RECURSIVE hiddenLocation(id) AS (
  SELECT id FROM location WHERE deleted = 1
  UNION SELECT location.id FROM location JOIN hiddenLocation ON parentId = hiddenLocation.id)`;

/** For a query that starts with WITH_HIDDEN_LOCATIONS. */
export const IS_HIDDEN_TAP = `(tap.deleted = 1 OR tap.locationId IN hiddenLocation
  OR tap.projectId IN (SELECT id FROM project WHERE deleted = 1))`;

/** Newest run first. A run whose tap or project has not arrived yet is not hidden. */
export async function loadHiddenTaps({sql}: UserDatabase): Promise<HiddenTap[]> {
  // MAX() picks the row of the bare run columns.
  // CROSS JOIN fixes the order, so that only the runs of hidden taps are read.
  const rows = await sql.query<HiddenTap>(
    `${WITH_HIDDEN_LOCATIONS}
     SELECT tap.id AS tapId, tap.label, project.name AS projectName,
       (SELECT name FROM location WHERE id = tap.locationId) AS locationName,
       project.deleted AS isProjectDeleted, project.status = 'active' AS isProjectActive,
       COUNT(*) AS runCount, MAX(run.sortTimestamp) AS latestSortTimestamp,
       run.result AS latestResult, run.startedWaitAt AS latestStartedAt
     FROM tap CROSS JOIN project ON project.id = tap.projectId CROSS JOIN run ON run.tapId = tap.id
     WHERE ${IS_KEPT_RUN} AND ${IS_HIDDEN_TAP}
     GROUP BY tap.id ORDER BY latestSortTimestamp DESC`,
  );
  return rows.map(row => ({
    ...row,
    isProjectDeleted: Boolean(row.isProjectDeleted),
    isProjectActive: Boolean(row.isProjectActive),
  }));
}

export async function buildDiscardChanges(
  database: UserDatabase,
  tapId: string,
): Promise<ProjectChanges> {
  const project = await loadProjectRow(database, {entity: 'tap', id: tapId});
  const runs = await database.sql.query<{id: string}>(
    `SELECT id FROM run WHERE tapId = ? AND ${IS_KEPT_RUN}`,
    [tapId],
  );
  return {projectId: project.id, changes: runs.map(run => createDelete('run', run.id))};
}
