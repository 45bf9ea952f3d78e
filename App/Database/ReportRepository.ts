import type {Report, Run, RunReadings} from '../Models/Records';
import type {ReportRecords} from '../Models/ReportOverview';
import type {SqlRow} from '../Services/SqlDatabase';
import {decodeRows} from './Columns';
import {loadContentsWithRunHeaders} from './ProjectContentsRepository';
import {OF_PROJECT_TAPS, selectRecord, selectRecords} from './SelectRecords';
import {queryByIds} from './SyncedRows';
import type {UserDatabase} from './UserDatabase';

export type ReportSnapshot = ReportRecords & {
  /** Newest first. */
  reports: Report[];
  isPullIncomplete: boolean;
};

/**
 * One consistent read: all queries are queued in the same tick, so no write falls between them.
 * Null when the project is absent or deleted.
 */
export async function loadReportSnapshot(
  database: UserDatabase,
  projectId: string,
  userId: string,
): Promise<ReportSnapshot | null> {
  const [contents, photos, profile, reports, incompletePulls] = await Promise.all([
    loadContentsWithRunHeaders(database, projectId),
    selectRecords(database, 'photo', OF_PROJECT_TAPS, [projectId]),
    selectRecord(database, 'profile', userId),
    selectRecords(database, 'report', 'projectId = ? ORDER BY createdAt DESC, id', [projectId]),
    database.sql.query('SELECT 1 FROM syncState WHERE isPullIncomplete = 1'),
  ]);
  const isPullIncomplete = incompletePulls.length > 0;
  return contents && {...contents, photos, profile, reports, isPullIncomplete};
}

/** Agrees with an earlier snapshot: a finished run never changes, and deleted runs are included. */
export async function loadReadings(
  database: UserDatabase,
  runIds: string[],
): Promise<Map<string, RunReadings>> {
  const sqlPrefix = 'SELECT id, readingTimesMs, readingTempsC FROM run WHERE id';
  const rows = await queryByIds<SqlRow>(database, sqlPrefix, runIds);
  const runs = decodeRows<Pick<Run, 'id'> & RunReadings>('run', rows);
  return new Map(runs.map(({id, ...readings}) => [id, readings]));
}
