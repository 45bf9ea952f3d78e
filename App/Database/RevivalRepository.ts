// A revival is an edit that is later than a deletion and so brings back its one record.
import type {SyncedRecord} from '../Models/SyncRecords';
import type {SqlStatement} from '../Services/SqlDatabase';
import {getColumns} from './Columns';
import {IS_HIDDEN_TAP, WITH_HIDDEN_LOCATIONS} from './HiddenRunRepository';
import {buildRestoreChanges, PARENT_ENTITIES, type ParentKey} from './RestoreRepository';
import {getSyncedColumns, queryByIds} from './SyncedRows';
import type {UserDatabase} from './UserDatabase';
import {writeRecords} from './WriteRecords';

type Revival = ParentKey & {deletedAt: number};
type LocalRow = {id: string; updatedAt: number; deleted: number; [column: string]: unknown};

// Runs and skips are deleted only with or under a deleted parent, so any device can see this case.
const SELECT_TAPS_WITH_DELETED_HISTORY = `${WITH_HIDDEN_LOCATIONS}
  SELECT 'tap' AS entity, tap.id, MAX(entry.updatedAt) AS deletedAt
  FROM (SELECT tapId, updatedAt FROM run WHERE deleted = 1
        UNION ALL SELECT tapId, updatedAt FROM skip WHERE deleted = 1) AS entry
  CROSS JOIN tap ON tap.id = entry.tapId CROSS JOIN project ON project.id = tap.projectId
  WHERE NOT ${IS_HIDDEN_TAP} GROUP BY tap.id`;

/**
 * The statements that store the revivals among the server's `records`. They end the transaction
 * that saves the records, and make completion and reports wait for `completeRevivals`.
 */
export async function buildRevivalStatements(
  database: UserDatabase,
  records: SyncedRecord[],
): Promise<SqlStatement[]> {
  const groups = await Promise.all(
    PARENT_ENTITIES.map(entity => findRevivals(database, entity, records)),
  );
  return [
    ...groups.flat().map(({entity, id, deletedAt}) => ({
      sql: 'INSERT OR REPLACE INTO revival (entity, id, deletedAt) VALUES (?, ?, ?)',
      parameters: [entity, id, deletedAt],
    })),
    {
      sql: `UPDATE syncState SET isPullIncomplete = 1
            WHERE EXISTS (SELECT 1 FROM revival) OR EXISTS (${SELECT_TAPS_WITH_DELETED_HISTORY})`,
    },
  ];
}

/**
 * Restores what was deleted with each revived record, and returns the number of changes. Call it
 * after the last page of a pull. A repeat after an interruption finds only what is still deleted.
 */
export async function completeRevivals(database: UserDatabase): Promise<number> {
  const {sql} = database;
  if ((await sql.query('SELECT 1 FROM syncState WHERE isPullIncomplete = 1')).length === 0) {
    return 0;
  }
  let changedCount = 0;
  for (const query of [...PARENT_ENTITIES.map(selectRevivals), SELECT_TAPS_WITH_DELETED_HISTORY]) {
    for (const revival of await sql.query<Revival>(query)) {
      const {changes} = await buildRestoreChanges(database, revival, revival.deletedAt);
      await writeRecords(database, null, changes);
      changedCount += changes.length;
    }
  }
  await sql.executeBatch([
    {sql: 'DELETE FROM revival'},
    {sql: 'UPDATE syncState SET isPullIncomplete = 0'},
  ]);
  return changedCount;
}

/** Leaves out a record that was deleted again, or whose project has not arrived. */
function selectRevivals(entity: ParentKey['entity']): string {
  const projectId = entity === 'project' ? 'id' : 'projectId';
  return `SELECT entity, id, deletedAt FROM revival JOIN ${entity} USING (id)
          WHERE deleted = 0 AND ${projectId} IN (SELECT id FROM project)`;
}

/** Either the local row or the server's record can be the edit. */
async function findRevivals(
  database: UserDatabase,
  entity: ParentKey['entity'],
  records: SyncedRecord[],
): Promise<Revival[]> {
  const group = records.filter(record => record.entity === entity);
  const rows = await queryByIds<LocalRow>(
    database,
    `SELECT ${getSyncedColumns(entity).join(', ')} FROM ${entity} WHERE id`,
    group.map(record => record.id),
  );
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return group.flatMap(record => {
    const row = rowsById.get(record.id);
    if (!row || Boolean(row.deleted) === record.deleted) {
      return [];
    }
    const [deletion, edit] = record.deleted ? [record, row] : [row, record];
    // Restore changes no field of a location or tap, and has chosen their descendants itself.
    const isRestore =
      entity !== 'project' &&
      Object.keys(getColumns(entity)).every(column => row[column] === record[column]);
    return edit.updatedAt >= deletion.updatedAt && !isRestore
      ? [{entity, id: record.id, deletedAt: deletion.updatedAt}]
      : [];
  });
}
