import type {ProjectContents, RunHeader} from '../Models/Records';
import {COLUMNS, decodeRows} from './Columns';
import {OF_PROJECT_TAPS, selectRecord, selectRecords} from './SelectRecords';
import type {UserDatabase} from './UserDatabase';

const RUN_HEADER_COLUMNS = Object.entries(COLUMNS.run)
  .filter(([, kind]) => kind !== 'json')
  .map(([column]) => column)
  .join(', ');

/** Null when the project is absent or deleted. */
export async function loadProjectContents(
  database: UserDatabase,
  projectId: string,
): Promise<ProjectContents | null> {
  const [project, contacts, locations, taps, runs, skips] = await Promise.all([
    selectRecord(database, 'project', projectId),
    selectRecords(database, 'contact', 'projectId = ? ORDER BY sortIndex, id', [projectId]),
    selectRecords(database, 'location', 'projectId = ?', [projectId]),
    selectRecords(database, 'tap', 'projectId = ?', [projectId]),
    loadRunHeaders(database, projectId),
    selectRecords(database, 'skip', OF_PROJECT_TAPS, [projectId]),
  ]);
  return project && {project, contacts, locations, taps, runs, skips};
}

async function loadRunHeaders(database: UserDatabase, projectId: string): Promise<RunHeader[]> {
  const rows = await database.sql.query(
    `SELECT ${RUN_HEADER_COLUMNS} FROM run
     WHERE deleted = 0 AND result != 'running' AND ${OF_PROJECT_TAPS}`,
    [projectId],
  );
  return decodeRows('run', rows);
}
