import type {Entity, RecordByEntity} from '../Models/Records';
import {decodeRows, getColumns} from './Columns';
import type {UserDatabase} from './UserDatabase';

/** The records that are not deleted and match `condition`, which may end in ORDER BY or LIMIT. */
export async function selectRecords<E extends Entity>(
  database: UserDatabase,
  entity: E,
  condition: string,
  parameters: (string | number)[] = [],
): Promise<RecordByEntity[E][]> {
  const columns = Object.keys(getColumns(entity)).join(', ');
  const rows = await database.sql.query(
    `SELECT ${columns} FROM ${entity} WHERE deleted = 0 AND ${condition}`,
    parameters,
  );
  return decodeRows(entity, rows);
}

export async function selectRecord<E extends Entity>(
  database: UserDatabase,
  entity: E,
  id: string,
): Promise<RecordByEntity[E] | null> {
  const [record] = await selectRecords(database, entity, 'id = ?', [id]);
  return record ?? null;
}

/** For tables with a `tapId`. Takes the project id as its one parameter. */
export const OF_PROJECT_TAPS = 'tapId IN (SELECT id FROM tap WHERE projectId = ? AND deleted = 0)';
