import {selectRecords} from '../../../App/Database/SelectRecords';
import {openUserDatabase} from '../../../App/Database/UserDatabase';
import {systemClock} from '../../../App/Services/Clock';
import {createSqlDriver, seedProject} from '../../support/TestDatabase';

async function createDriverWithProject() {
  const driver = await createSqlDriver();
  const database = await openUserDatabase(driver, systemClock, 'first-user');
  await seedProject(database);
  return {driver, database};
}

it.each([
  ['first-user', 1],
  ['second-user', 0],
])('opens the file of %s with %d projects', async (userId, expectedCount) => {
  const {driver} = await createDriverWithProject();
  const database = await openUserDatabase(driver.clone(), systemClock, userId);
  expect(await selectRecords(database, 'project', '1')).toHaveLength(expectedCount);
});

it('refuses a file of a later app version', async () => {
  const {driver, database} = await createDriverWithProject();
  await database.sql.executeBatch([{sql: 'PRAGMA user_version = 999'}]);
  await expect(openUserDatabase(driver, systemClock, 'first-user')).rejects.toThrow('got 999');
});
