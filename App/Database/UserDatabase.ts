import type {Clock} from '../Services/Clock';
import type {SqlDatabase, SqlDriver} from '../Services/SqlDatabase';
import {migrateDatabase} from './Migrations';

export type UserDatabase = {sql: SqlDatabase; clock: Clock};

export function getDatabaseFileName(userId: string): string {
  return `tap70-${userId}.sqlite`;
}

export async function openUserDatabase(
  driver: SqlDriver,
  clock: Clock,
  userId: string,
): Promise<UserDatabase> {
  const sql = await driver.openDatabase(getDatabaseFileName(userId));
  await migrateDatabase(sql);
  return {sql, clock};
}

/** `getCorrectedNowMs` inside a statement. Takes the phone's wall clock as its one parameter. */
export const CORRECTED_NOW_SQL = '? + (SELECT clockOffsetMs FROM syncState)';

/** The phone's wall clock, corrected by its last known offset from the server's. */
export async function getCorrectedNowMs({sql, clock}: UserDatabase): Promise<number> {
  const [row] = await sql.query<{clockOffsetMs: number}>('SELECT clockOffsetMs FROM syncState');
  return Math.round(clock.getInstant().wallMs + (row?.clockOffsetMs ?? 0));
}
