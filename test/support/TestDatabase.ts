import initSqlJs from 'sql.js';

import {openUserDatabase, type UserDatabase} from '../../App/Database/UserDatabase';
import {writeRecords} from '../../App/Database/WriteRecords';
import {systemClock} from '../../App/Services/Clock';
import {SqlJsDriver} from '../../dev/Fakes/SqlJsDriver';
import {
  buildSampleProject,
  createSampleInserts,
  type SampleOptions,
} from '../../dev/SampleData/SampleProject';
import {TEST_SESSION} from './TestSession';

const sqlJsPromise = initSqlJs();

export async function createSqlDriver() {
  return new SqlJsDriver(await sqlJsPromise);
}

export async function createTestDatabase(clock = systemClock) {
  return openUserDatabase(await createSqlDriver(), clock, TEST_SESSION.userId);
}

export async function seedProject(database: UserDatabase, options?: SampleOptions) {
  const sample = buildSampleProject(options);
  await writeRecords(database, sample.project.id, createSampleInserts(sample));
  return sample;
}
