import type {ContentsPatch} from '../Models/ContentsPatch';
import type {RecordChange} from '../Models/RecordChange';
import {
  RUN_OUTLINE_FIELDS,
  type Location,
  type ProjectContents,
  type RunHeader,
  type RunOutline,
  type Skip,
  type Tap,
} from '../Models/Records';
import type {SqlRow} from '../Services/SqlDatabase';
import {COLUMNS, decodeRows} from './Columns';
import {OF_PROJECT_TAPS, selectRecord, selectRecords} from './SelectRecords';
import {queryByIds} from './SyncedRows';
import type {UserDatabase} from './UserDatabase';

type ListedEntity = 'location' | 'tap' | 'run' | 'skip';

/** Completes `selectPrefix`, which ends in `AND`, and runs it. */
type QueryRows = (entity: ListedEntity, selectPrefix: string) => Promise<SqlRow[]>;

const RUN_HEADER_FIELDS = Object.entries(COLUMNS.run)
  .filter(([, kind]) => kind !== 'json')
  .map(([column]) => column);

const PROJECT_CONDITIONS: Record<ListedEntity, string> = {
  location: 'projectId = ?',
  tap: 'projectId = ?',
  run: OF_PROJECT_TAPS,
  skip: OF_PROJECT_TAPS,
};

// Each loader gives null when the project is absent or deleted.

export function loadProjectContents(
  database: UserDatabase,
  projectId: string,
): Promise<ProjectContents | null> {
  return loadContents(
    database,
    projectId,
    RUN_OUTLINE_FIELDS,
    queryProjectRows(database, projectId),
  );
}

export function loadContentsWithRunHeaders(
  database: UserDatabase,
  projectId: string,
): Promise<ProjectContents<RunHeader> | null> {
  return loadContents(
    database,
    projectId,
    RUN_HEADER_FIELDS,
    queryProjectRows(database, projectId),
  );
}

/** Reads back only what `changes` wrote. */
export async function loadContentsPatch(
  database: UserDatabase,
  projectId: string,
  changes: RecordChange[],
): Promise<ContentsPatch | null> {
  const queryChangedRows: QueryRows = (entity, selectPrefix) => {
    const ids = changes.filter(change => change.entity === entity).map(change => change.id);
    return queryByIds(database, `${selectPrefix} id`, [...new Set(ids)]);
  };
  const contents = await loadContents<RunOutline>(
    database,
    projectId,
    RUN_OUTLINE_FIELDS,
    queryChangedRows,
  );
  return contents && {...contents, changedIds: changes.map(change => change.id)};
}

function queryProjectRows({sql}: UserDatabase, projectId: string): QueryRows {
  return (entity, selectPrefix) =>
    sql.query(`${selectPrefix} ${PROJECT_CONDITIONS[entity]}`, [projectId]);
}

// All queries are queued in the same tick, so no write falls between them.
async function loadContents<RunType>(
  database: UserDatabase,
  projectId: string,
  runColumns: readonly string[],
  queryRows: QueryRows,
): Promise<ProjectContents<RunType> | null> {
  async function loadList<Item>(entity: ListedEntity): Promise<Item[]> {
    const columns = entity === 'run' ? runColumns : Object.keys(COLUMNS[entity]);
    const condition = entity === 'run' ? "deleted = 0 AND result != 'running'" : 'deleted = 0';
    const selectPrefix = `SELECT ${columns.join(', ')} FROM ${entity} WHERE ${condition} AND`;
    return decodeRows(entity, await queryRows(entity, selectPrefix));
  }

  const [project, contacts, locations, taps, runs, skips] = await Promise.all([
    selectRecord(database, 'project', projectId),
    selectRecords(database, 'contact', 'projectId = ? ORDER BY sortIndex, id', [projectId]),
    loadList<Location>('location'),
    loadList<Tap>('tap'),
    loadList<RunType>('run'),
    loadList<Skip>('skip'),
  ]);
  return project && {project, contacts, locations, taps, runs, skips};
}
