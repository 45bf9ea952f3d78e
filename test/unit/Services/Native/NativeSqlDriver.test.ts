import {NativeModules} from 'react-native';

import {nativeSqlDriver} from '../../../../App/Services/Native/NativeSqlDriver';
import type {SqlDatabase} from '../../../../App/Services/SqlDatabase';
import {databasesByPath, fakeSqliteModule, UNREADABLE_FILE_NAME} from './Fakes/FakeSqliteModule';

const FILE_NAME = 'user.db';

function createInsert(id: string, value: string | number | null = null) {
  return {sql: 'INSERT INTO item VALUES (?, ?)', parameters: [id, value]};
}

let database: SqlDatabase;

beforeEach(async () => {
  NativeModules.SQLite = fakeSqliteModule;
  database = await nativeSqlDriver.openDatabase(FILE_NAME);
  await database.executeBatch([{sql: 'CREATE TABLE item (id TEXT PRIMARY KEY, value)'}]);
});

afterEach(async () => {
  if (databasesByPath.size > 0) {
    await nativeSqlDriver.deleteDatabase(FILE_NAME);
  }
});

it.each([1_799_558_402_123, 70.1, 0, '', 'Müller', null])(
  'returns the stored value %p',
  async value => {
    await database.executeBatch([createInsert('a', value)]);

    expect(await database.query('SELECT value FROM item WHERE id = ?', ['a'])).toEqual([{value}]);
  },
);

it('rolls a whole batch back when one statement fails', async () => {
  const batch = database.executeBatch([createInsert('a'), createInsert('a'), createInsert('b')]);

  await expect(batch).rejects.toThrow('UNIQUE constraint failed');
  expect(await database.query('SELECT id FROM item')).toEqual([]);
});

it('rejects a failed query with an Error that has the code', async () => {
  const query = database.query('SELECT * FROM absent');

  await expect(query).rejects.toBeInstanceOf(Error);
  await expect(query).rejects.toMatchObject({name: 'SqlError', code: 5});
});

it('runs a query after an earlier batch that was not awaited', async () => {
  void database.executeBatch([createInsert('a')]);

  expect(await database.query('SELECT id FROM item')).toEqual([{id: 'a'}]);
});

it('finishes pending writes before it closes', async () => {
  void database.executeBatch([createInsert('a')]);
  void database.executeBatch([createInsert('b')]);

  await database.close();

  const reopenedDatabase = await nativeSqlDriver.openDatabase(FILE_NAME);
  expect(await reopenedDatabase.query('SELECT id FROM item')).toHaveLength(2);
});

it('rejects a query on a closed database', async () => {
  await database.close();

  await expect(database.query('SELECT id FROM item')).rejects.toThrow('database not open');
});

it('rejects when the file cannot be opened', async () => {
  await expect(nativeSqlDriver.openDatabase(UNREADABLE_FILE_NAME)).rejects.toThrow(
    'Could not open',
  );
});

it('keeps the file in the Library directory, which iOS backs up', () => {
  expect([...databasesByPath.keys()]).toEqual([`libs/${FILE_NAME}`]);
});

it('deletes the file from the directory in which it was created', async () => {
  await database.close();

  await nativeSqlDriver.deleteDatabase(FILE_NAME);

  expect(databasesByPath.size).toBe(0);
});
