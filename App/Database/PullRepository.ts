// The path of records from the server. Unlike writeRecords, it marks nothing as unsynced.
import type {SyncedRecord} from '../Models/SyncRecords';
import type {SqlStatement} from '../Services/SqlDatabase';
import {encodeValue} from './Columns';
import {buildHistoryCorrections} from './HistoryOrderRepository';
import {buildRevivalStatements} from './RevivalRepository';
import {ENTITIES, getSyncedColumns, queryByIds} from './SyncedRows';
import type {UserDatabase} from './UserDatabase';

// The server keeps the first of two versions with the same updatedAt, so it wins a tie here too.
// Takes the id, and the server's updatedAt twice.
const IS_SUPERSEDED = 'id = ? AND (updatedAt < ? OR (updatedAt = ? AND isUnsynced = 1))';

export type PulledPage = {
  records: SyncedRecord[];
  nextCursor: string;
  hasMore: boolean;
  serverTimeMs: number;
  clockOffsetMs: number;
};

export async function loadPullCursor({sql}: UserDatabase): Promise<string | null> {
  const [row] = await sql.query<{pullCursor: string | null}>('SELECT pullCursor FROM syncState');
  return row?.pullCursor ?? null;
}

/** Commits the records and the cursor together. Returns the number of changed records. */
export async function savePulledPage(database: UserDatabase, page: PulledPage): Promise<number> {
  return saveServerRecords(database, page.records, [
    ...(await buildHistoryCorrections(database, page.serverTimeMs, page.clockOffsetMs)),
    {
      sql: `UPDATE syncState SET pullCursor = ?, isPullIncomplete = ?, clockOffsetMs = ?
            ${page.hasMore ? '' : ', lastSyncAt = ?'}`,
      parameters: [
        page.nextCursor,
        Number(page.hasMore),
        page.clockOffsetMs,
        ...(page.hasMore ? [] : [page.serverTimeMs]),
      ],
    },
  ]);
}

/** Returns the number of changed records. `extraStatements` join the transaction. */
export async function saveServerRecords(
  database: UserDatabase,
  records: SyncedRecord[],
  extraStatements: SqlStatement[] = [],
): Promise<number> {
  const [newRecords, revivalStatements] = await Promise.all([
    omitKnownRecords(database, records),
    buildRevivalStatements(database, records),
  ]);
  await database.sql.executeBatch([
    ...newRecords.flatMap(buildStatements),
    ...extraStatements,
    ...revivalStatements,
  ]);
  return newRecords.length;
}

// Only saves work, mostly on the device's own pushes. A local write can still follow this check.
async function omitKnownRecords(
  database: UserDatabase,
  records: SyncedRecord[],
): Promise<SyncedRecord[]> {
  const groups = await Promise.all(
    ENTITIES.map(async entity => {
      const group = records.filter(record => record.entity === entity);
      const rows = await queryByIds<{id: string; updatedAt: number; isUnsynced: number}>(
        database,
        `SELECT id, updatedAt, isUnsynced FROM ${entity} WHERE id`,
        group.map(record => record.id),
      );
      const rowsById = new Map(rows.map(row => [row.id, row]));
      return group.filter(({id, updatedAt}) => {
        const row = rowsById.get(id);
        return !row || row.updatedAt < updatedAt || (row.updatedAt === updatedAt && row.isUnsynced);
      });
    }),
  );
  return groups.flat();
}

// SQLite 3.18 has no UPSERT, and INSERT OR REPLACE would drop the local-only columns.
function buildStatements(record: SyncedRecord): SqlStatement[] {
  const {entity, id, updatedAt} = record;
  const columns = getSyncedColumns(entity);
  const values = columns.map(column => encodeValue(record[column]));
  const guardValues = [id, updatedAt, updatedAt];
  const resetLogo = {
    sql: `UPDATE profile SET logoUri = NULL WHERE logoKey IS NOT ? AND ${IS_SUPERSEDED}`,
    parameters: [encodeValue(record.logoKey), ...guardValues],
  };
  return [
    ...(entity === 'profile' ? [resetLogo] : []),
    {
      sql: `UPDATE ${entity} SET ${columns.join(' = ?, ')} = ?, isUnsynced = 0
            WHERE ${IS_SUPERSEDED}`,
      parameters: [...values, ...guardValues],
    },
    {
      // OR IGNORE would also skip a record that violates NOT NULL, and the cursor would pass it.
      sql: `INSERT INTO ${entity} (${columns.join(', ')}, isUnsynced, wasSent)
            SELECT ${'?, '.repeat(columns.length)}0, 1
            WHERE NOT EXISTS (SELECT 1 FROM ${entity} WHERE id = ?)`,
      parameters: [...values, id],
    },
  ];
}
