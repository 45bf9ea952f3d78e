import chunk from 'lodash/chunk';

import type {Entity} from '../Models/Records';
import {COLUMNS, getColumns} from './Columns';
import type {UserDatabase} from './UserDatabase';

const MAX_PARAMETER_COUNT = 999;

export const ENTITIES = Object.keys(COLUMNS) as Entity[];

/** The columns that travel to the server. */
export function getSyncedColumns(entity: Entity): string[] {
  const columns = Object.entries(getColumns(entity)).filter(([, kind]) => kind !== 'local');
  return [...columns.map(([column]) => column), 'updatedAt', 'deleted'];
}

/** The SQL condition for rows that the server has yet to accept. */
export function getWaitingCondition(entity: Entity): string {
  return entity === 'run' ? "isUnsynced = 1 AND result != 'running'" : 'isUnsynced = 1';
}

/** Runs `sqlPrefix IN (ids)` for any number of ids. */
export async function queryByIds<Row>(
  {sql}: UserDatabase,
  sqlPrefix: string,
  ids: string[],
): Promise<Row[]> {
  const pages = await Promise.all(
    chunk(ids, MAX_PARAMETER_COUNT).map(pageIds =>
      sql.query<Row>(`${sqlPrefix} IN (${pageIds.map(() => '?').join(', ')})`, pageIds),
    ),
  );
  return pages.flat();
}
