import groupBy from 'lodash/groupBy';
import takeRightWhile from 'lodash/takeRightWhile';

import type {Run} from '../Models/Records';
import {MAX_CLOCK_SKEW_MS} from '../Models/SyncRecords';
import type {SqlStatement} from '../Services/SqlDatabase';
import type {UserDatabase} from './UserDatabase';

type HistoryRow = {
  entity: 'run' | 'skip';
  id: string;
  tapId: string;
  result: Run['result'] | 'skipped';
  sortTimestamp: number;
  wasSent: number;
};

type ClockChange = {serverTimeMs: number; offsetChangeMs: number};

/**
 * The statements that correct the `sortTimestamp` of unsent runs and skips after the phone's clock
 * has changed. They join the transaction that stores `clockOffsetMs`, so that they apply once.
 */
export async function buildHistoryCorrections(
  {sql}: UserDatabase,
  serverTimeMs: number,
  clockOffsetMs: number,
): Promise<SqlStatement[]> {
  const [state] = await sql.query<{clockOffsetMs: number}>('SELECT clockOffsetMs FROM syncState');
  const offsetChangeMs = clockOffsetMs - (state?.clockOffsetMs ?? 0);
  if (Math.abs(offsetChangeMs) <= MAX_CLOCK_SKEW_MS) {
    return [];
  }
  const rows = await sql.query<HistoryRow>(
    `WITH entry AS (
       SELECT 'run' AS entity, id, tapId, result, sortTimestamp, wasSent FROM run
       UNION ALL SELECT 'skip', id, tapId, 'skipped', sortTimestamp, wasSent FROM skip)
     SELECT * FROM entry WHERE tapId IN (SELECT tapId FROM entry WHERE wasSent = 0)
     ORDER BY sortTimestamp`,
  );
  return Object.values(groupBy(rows, row => row.tapId))
    .flatMap(history => correctHistory(history, {serverTimeMs, offsetChangeMs}))
    .map(({entity, id, sortTimestamp}) => ({
      sql: `UPDATE ${entity} SET sortTimestamp = ? WHERE id = ?`,
      parameters: [sortTimestamp, id],
    }));
}

/** Returns the entries after the tap's last sent one, in the same order and still after it. */
function correctHistory(history: HistoryRow[], change: ClockChange): HistoryRow[] {
  const unsentRows = takeRightWhile(history, row => !row.wasSent);
  const results = unsentRows.map(row => row.result);
  const hasOpenFailure = results.lastIndexOf('failed') > results.lastIndexOf('passed');
  let previousTimestamp = history.at(-unsentRows.length - 1)?.sortTimestamp ?? 0;
  return unsentRows.map(row => {
    const candidates = listPossibleTimestamps(row, change);
    // An open failure must not sort too early, and nothing else too late: either hides a failure.
    const timestamp = hasOpenFailure ? Math.max(...candidates) : Math.min(...candidates);
    previousTimestamp = Math.max(Math.min(timestamp, change.serverTimeMs), previousTimestamp + 1);
    return {...row, sortTimestamp: previousTimestamp};
  });
}

/** An entry was made before or after the clock changed, but not in the future. */
function listPossibleTimestamps(
  {result, sortTimestamp}: HistoryRow,
  {serverTimeMs, offsetChangeMs}: ClockChange,
): number[] {
  const timestamps = [sortTimestamp, sortTimestamp + offsetChangeMs].filter(
    timestamp => timestamp <= serverTimeMs + MAX_CLOCK_SKEW_MS,
  );
  return result === 'running' || timestamps.length === 0 ? [serverTimeMs] : timestamps;
}
