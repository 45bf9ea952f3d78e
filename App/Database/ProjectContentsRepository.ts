import type {ContentsPatch} from '../Models/ContentsPatch';
import type {RecordChange} from '../Models/RecordChange';
import type {Location, ProjectContents, RunHeader, Skip, Tap} from '../Models/Records';
import type {SqlRow} from '../Services/SqlDatabase';
import {decodeRows, getColumns} from './Columns';
import {OF_PROJECT_TAPS, selectRecord, selectRecords} from './SelectRecords';
import {queryByIds} from './SyncedRows';
import type {UserDatabase} from './UserDatabase';

type ListedEntity = 'location' | 'tap' | 'run' | 'skip';

/** Completes `selectPrefix`, which ends in `AND`, and runs it. */
type QueryRows = (entity: ListedEntity, selectPrefix: string) => Promise<SqlRow[]>;

const PROJECT_CONDITIONS: Record<ListedEntity, string> = {
  location: 'projectId = ?',
  tap: 'projectId = ?',
  run: OF_PROJECT_TAPS,
  skip: OF_PROJECT_TAPS,
};

/** Null when the project is absent or deleted. */
export function loadProjectContents(
  database: UserDatabase,
  projectId: string,
): Promise<ProjectContents | null> {
  return loadContents(database, projectId, (entity, selectPrefix) =>
    database.sql.query(`${selectPrefix} ${PROJECT_CONDITIONS[entity]}`, [projectId]),
  );
}

/** Reads back only what `changes` wrote. Null when the project is absent or deleted. */
export async function loadContentsPatch(
  database: UserDatabase,
  projectId: string,
  changes: RecordChange[],
): Promise<ContentsPatch | null> {
  const contents = await loadContents(database, projectId, (entity, selectPrefix) => {
    const ids = changes.filter(change => change.entity === entity).map(change => change.id);
    return queryByIds(database, `${selectPrefix} id`, [...new Set(ids)]);
  });
  return contents && {...contents, changedIds: changes.map(change => change.id)};
}

// All queries are queued in the same tick, so no write falls between them.
async function loadContents(
  database: UserDatabase,
  projectId: string,
  queryRows: QueryRows,
): Promise<ProjectContents | null> {
  async function loadList<Item>(entity: ListedEntity): Promise<Item[]> {
    return decodeRows(entity, await queryRows(entity, buildSelectPrefix(entity)));
  }

  const [project, contacts, locations, taps, runs, skips] = await Promise.all([
    selectRecord(database, 'project', projectId),
    selectRecords(database, 'contact', 'projectId = ? ORDER BY sortIndex, id', [projectId]),
    loadList<Location>('location'),
    loadList<Tap>('tap'),
    loadList<RunHeader>('run'),
    loadList<Skip>('skip'),
  ]);
  return project && {project, contacts, locations, taps, runs, skips};
}

// Leaves out the readings, and runs that are still running.
function buildSelectPrefix(entity: ListedEntity): string {
  const columns = Object.entries(getColumns(entity)).filter(([, kind]) => kind !== 'json');
  return `SELECT ${columns.map(([column]) => column).join(', ')} FROM ${entity}
          WHERE deleted = 0 AND ${entity === 'run' ? "result != 'running' AND" : ''}`;
}
