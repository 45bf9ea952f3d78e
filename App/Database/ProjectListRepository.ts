import {compareProjects, type ProjectProgress, type ProjectTab} from '../Models/ProjectList';
import type {Project} from '../Models/Records';
import type {StatusCounts} from '../Models/TapStatus';
import {selectRecords} from './SelectRecords';
import type {UserDatabase} from './UserDatabase';

const TAB_CONDITIONS: Record<ProjectTab, string> = {
  active: "status != 'archived'",
  archived: "status = 'archived'",
};

// Mirrors buildLocationTree and getTapStatus without loading a record. At equal timestamps a
// failure outranks a skip, and a skip a pass. LIMIT -1 keeps SQLite from inlining the subquery,
// which would repeat the three lookups for each use of their columns. The unary + makes it search
// the roots by projectId, not among the roots of all projects.
const PROGRESS_QUERY = `
  WITH RECURSIVE visibleLocation (id) AS (
    SELECT id FROM location WHERE projectId = ? AND +parentId IS NULL AND deleted = 0
    UNION ALL
    SELECT location.id FROM visibleLocation
    CROSS JOIN location ON location.parentId = visibleLocation.id AND location.deleted = 0
  )
  SELECT
    COUNT(*) AS total,
    TOTAL(passedAt > MAX(skippedAt, failedAt)) AS passed,
    TOTAL(skippedAt >= passedAt AND skippedAt > failedAt) AS skipped,
    TOTAL(failedAt >= MAX(passedAt, skippedAt, 0)) AS failed,
    TOTAL(MAX(passedAt, skippedAt, failedAt) < 0) AS pending,
    NULLIF(MAX(MAX(passedAt, skippedAt, failedAt)), -1) AS lastResultAt
  FROM (
    SELECT
      ${selectLatestTimestamp('run', "AND result = 'passed'")} AS passedAt,
      ${selectLatestTimestamp('run', "AND result = 'failed'")} AS failedAt,
      ${selectLatestTimestamp('skip')} AS skippedAt
    FROM visibleLocation
    CROSS JOIN tap ON tap.locationId = visibleLocation.id AND tap.deleted = 0
    LIMIT -1
  )`;

/** Gives -1 when the tap has no such record. */
function selectLatestTimestamp(table: 'run' | 'skip', condition = ''): string {
  return `(SELECT IFNULL(MAX(sortTimestamp), -1) FROM ${table}
           WHERE tapId = tap.id AND deleted = 0 ${condition})`;
}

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
