import {compareProjects, type ProjectProgress, type ProjectTab} from '../Models/ProjectList';
import type {Project} from '../Models/Records';
import type {StatusCounts} from '../Models/TapStatus';
import {selectRecords} from './SelectRecords';
import type {UserDatabase} from './UserDatabase';

const TAB_CONDITIONS: Record<ProjectTab, string> = {
  active: "status != 'archived'",
  archived: "status = 'archived'",
};

// Mirrors buildLocationTree and getTapStatus without loading a record.
// - A result's rank is sortTimestamp * 4 plus 1 (passed), 2 (skipped) or 3 (failed), so a tap's
//   highest rank gives its status and breaks ties as TapStatus does. A pending tap has rank 0.
// - The unary + makes SQLite find the roots by projectId, not among the roots of all projects.
// - LIMIT -1 keeps it from inlining the subquery, which would repeat the lookups for each count.
const PROGRESS_QUERY = `
  WITH RECURSIVE visibleLocation (id) AS (
    SELECT id FROM location WHERE projectId = ? AND +parentId IS NULL AND deleted = 0
    UNION ALL
    SELECT location.id FROM visibleLocation
    CROSS JOIN location ON location.parentId = visibleLocation.id AND location.deleted = 0
  )
  SELECT
    COUNT(*) AS total,
    TOTAL(resultRank % 4 = 0) AS pending,
    TOTAL(resultRank % 4 = 1) AS passed,
    TOTAL(resultRank % 4 = 2) AS skipped,
    TOTAL(resultRank % 4 = 3) AS failed,
    NULLIF(MAX(resultRank), 0) / 4 AS lastResultAt
  FROM (
    SELECT MAX(
      (SELECT IFNULL(MAX(sortTimestamp * 4 + CASE result WHEN 'passed' THEN 1 ELSE 3 END), 0)
       FROM run WHERE tapId = tap.id AND deleted = 0 AND result IN ('passed', 'failed')),
      (SELECT IFNULL(MAX(sortTimestamp * 4 + 2), 0)
       FROM skip WHERE tapId = tap.id AND deleted = 0)
    ) AS resultRank
    FROM visibleLocation
    CROSS JOIN tap ON tap.locationId = visibleLocation.id AND tap.deleted = 0
    LIMIT -1
  )`;

/** In display order. */
export async function loadProjects(database: UserDatabase, tab: ProjectTab): Promise<Project[]> {
  return (await selectRecords(database, 'project', TAB_CONDITIONS[tab])).sort(compareProjects);
}

export async function hasArchivedProjects(database: UserDatabase): Promise<boolean> {
  const projects = await selectRecords(database, 'project', `${TAB_CONDITIONS.archived} LIMIT 1`);
  return projects.length > 0;
}

/** By project id. */
export async function loadProgress(
  database: UserDatabase,
  projectIds: string[],
): Promise<Record<string, ProjectProgress>> {
  const entries = projectIds.map(async projectId => {
    const rows = await database.sql.query<StatusCounts & {lastResultAt: number | null}>(
      PROGRESS_QUERY,
      [projectId],
    );
    return rows.map(({lastResultAt, ...counts}) => [projectId, {counts, lastResultAt}] as const);
  });
  return Object.fromEntries((await Promise.all(entries)).flat());
}
