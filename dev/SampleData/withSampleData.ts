import {migrateDatabase} from '../../App/Database/Migrations';
import {writeRecords} from '../../App/Database/WriteRecords';
import {systemClock, type Clock} from '../../App/Services/Clock';
import type {SessionStore} from '../../App/Services/SessionStore';
import type {SqlDatabase, SqlDriver} from '../../App/Services/SqlDatabase';
import testLogin from '../testLogin.json';
import {buildSampleProject, createSampleInserts, SAMPLE_START_MS} from './SampleProject';

// A fixed time in the past, so a second device's copy never overwrites edits made on the first.
const sampleClock: Clock = {
  ...systemClock,
  getInstant: () => ({monotonicMs: 0, wallMs: SAMPLE_START_MS}),
};

/** Writes a sample building into the test login's database when that is still empty. */
export function withSampleData(driver: SqlDriver, sessionStore: SessionStore): SqlDriver {
  return {
    deleteDatabase: fileName => driver.deleteDatabase(fileName),
    async openDatabase(fileName) {
      const sql = await driver.openDatabase(fileName);
      if ((await sessionStore.loadSession())?.email === testLogin.email) {
        await writeSampleBuilding(sql);
      }
      return sql;
    },
  };
}

async function writeSampleBuilding(sql: SqlDatabase): Promise<void> {
  await migrateDatabase(sql);
  if ((await sql.query('SELECT 1 FROM project LIMIT 1')).length > 0) {
    return;
  }
  const sample = buildSampleProject({
    tapCount: 36,
    statuses: ['passed', 'passed', 'passed', 'failed', 'passed', 'skipped', 'passed', 'passed'],
  });
  await writeRecords({sql, clock: sampleClock}, sample.project.id, createSampleInserts(sample));
}
