import type {Entity} from '../Models/Records';
import {
  MAX_CLOCK_SKEW_MS,
  omitFailed,
  type FailuresByKey,
  type RecordVersion,
  type SyncedRecord,
} from '../Models/SyncRecords';
import {decodeRows} from './Columns';
import {buildHistoryCorrections} from './HistoryOrderRepository';
import {PARENT_ENTITIES} from './RestoreRepository';
import {ENTITIES, getSyncedColumns, getWaitingCondition} from './SyncedRows';
import {NEEDS_UPLOAD} from './TransferRepository';
import type {UserDatabase} from './UserDatabase';

// Another device can see any prefix of this order, and none may look better than the whole.
const PUSH_ORDER: [Entity, condition: string][] = [
  // A deleted project disappears before its open taps do.
  ['project', 'deleted = 1'],
  // Failures, open taps and skips arrive before the passes that they outweigh.
  ['run', "deleted = 0 AND result = 'failed'"],
  // A tap that has moved to a new location is invisible until that location arrives.
  ['location', 'deleted = 0'],
  ['tap', 'deleted = 0'],
  ['skip', 'deleted = 0'],
  ['run', "deleted = 0 AND result != 'failed'"],
  // A tap disappears before its failed run does.
  ['location', 'deleted = 1'],
  ['tap', 'deleted = 1'],
  ['run', 'deleted = 1'],
  ['skip', 'deleted = 1'],
  ['contact', 'deleted IN (0, 1)'],
  ['photo', `NOT (${NEEDS_UPLOAD.photo})`],
  ['report', `NOT (${NEEDS_UPLOAD.report})`],
  ['profile', `NOT (${NEEDS_UPLOAD.profile})`],
  // A new, restored or completed project appears as such only with all its contents.
  ['project', 'deleted = 0'],
];

/** The first `maxCount` records that can be pushed now, in push order. */
export async function loadPushableRecords(
  {sql}: UserDatabase,
  failuresByKey: FailuresByKey,
  maxCount: number,
): Promise<SyncedRecord[]> {
  const rowLimit = maxCount + Object.keys(failuresByKey).length;
  // The queries are queued together, so no write falls between two of them.
  const groups = await Promise.all(
    PUSH_ORDER.map(async ([entity, condition]) => {
      const rows = await sql.query(
        `SELECT '${entity}' AS entity, ${getSyncedColumns(entity).join(', ')} FROM ${entity}
         WHERE ${getWaitingCondition(entity)} AND ${condition} LIMIT ${rowLimit}`,
      );
      return decodeRows<SyncedRecord>(entity, rows);
    }),
  );
  return omitFailed(groups.flat(), failuresByKey)
    .slice(0, maxCount)
    .map(record => ({...record, deleted: Boolean(record.deleted)}));
}

export async function hasUnsyncedParents({sql}: UserDatabase): Promise<boolean> {
  const selects = PARENT_ENTITIES.map(entity => `SELECT 1 FROM ${entity} WHERE isUnsynced = 1`);
  return (await sql.query(`${selects.join(' UNION ALL ')} LIMIT 1`)).length > 0;
}

/** Call it before the request: the server can store a record although its response is lost. */
export async function markSent({sql}: UserDatabase, versions: RecordVersion[]): Promise<void> {
  await sql.executeBatch(
    versions.map(({entity, id}) => ({
      sql: `UPDATE ${entity} SET wasSent = 1 WHERE id = ? AND wasSent = 0`,
      parameters: [id],
    })),
  );
}

/** A row that changed during the request has another `updatedAt`, and stays unsynced. */
export async function markSynced({sql}: UserDatabase, versions: RecordVersion[]): Promise<void> {
  await sql.executeBatch(
    versions.map(({entity, id, updatedAt}) => ({
      sql: `UPDATE ${entity} SET isUnsynced = 0 WHERE id = ? AND updatedAt = ?`,
      parameters: [id, updatedAt],
    })),
  );
}

/**
 * Stores the clock offset, corrects the order of unsent history, and restamps the rows that the
 * server would reject as too far ahead.
 */
export async function correctClock(
  database: UserDatabase,
  serverTimeMs: number,
  clockOffsetMs: number,
): Promise<void> {
  await database.sql.executeBatch([
    ...(await buildHistoryCorrections(database, serverTimeMs, clockOffsetMs)),
    {sql: 'UPDATE syncState SET clockOffsetMs = ?', parameters: [clockOffsetMs]},
    ...ENTITIES.map(entity => ({
      sql: `UPDATE ${entity} SET updatedAt = ? WHERE isUnsynced = 1 AND updatedAt > ?`,
      parameters: [serverTimeMs, serverTimeMs + MAX_CLOCK_SKEW_MS],
    })),
  ]);
}
