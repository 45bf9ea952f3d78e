import type {Run} from '../Models/Records';
import {selectRecords} from './SelectRecords';
import {getCorrectedNowMs, type UserDatabase} from './UserDatabase';

export type HistoryPosition = {attemptNo: number; sortTimestamp: number};

/** `tapPath` holds the names of the project, the tap's location and the tap. */
export type RunningRun = {run: Run; projectId: string | null; tapPath: string[]};

/** The position of a tap's next run or skip: after all its history, even if the clock is wrong. */
export async function loadNextHistoryPosition(
  database: UserDatabase,
  tapId: string,
): Promise<HistoryPosition> {
  const [nowMs, [latest]] = await Promise.all([
    getCorrectedNowMs(database),
    database.sql.query<HistoryPosition>(
      `SELECT IFNULL(MAX(attemptNo), 0) AS attemptNo, IFNULL(MAX(sortTimestamp), 0) AS sortTimestamp
       FROM (SELECT attemptNo, sortTimestamp FROM run WHERE tapId = ?
             UNION ALL SELECT 0, sortTimestamp FROM skip WHERE tapId = ?)`,
      [tapId, tapId],
    ),
  ]);
  return {
    attemptNo: (latest?.attemptNo ?? 0) + 1,
    sortTimestamp: Math.max(nowMs, (latest?.sortTimestamp ?? 0) + 1),
  };
}

export async function loadRunningRuns(database: UserDatabase): Promise<RunningRun[]> {
  const runs = await selectRecords(database, 'run', "result = 'running'");
  return Promise.all(
    runs.map(async run => {
      const [row] = await database.sql.query<
        Record<'projectId' | 'project' | 'location' | 'tap', string>
      >(
        `SELECT tap.projectId, project.name AS project, location.name AS location, tap.label AS tap
         FROM tap JOIN location ON location.id = tap.locationId
         JOIN project ON project.id = tap.projectId WHERE tap.id = ?`,
        [run.tapId],
      );
      const tapPath = row ? [row.project, row.location, row.tap] : [];
      return {run, projectId: row?.projectId ?? null, tapPath};
    }),
  );
}
