import SQLite, {type SQLError, type SQLiteDatabase} from 'react-native-sqlite-storage';

import type {SqlDatabase, SqlDriver, SqlStatement} from '../SqlDatabase';
import {createSerialQueue} from './SerialQueue';

// On iOS, `Library` is backed up together with the photos in `Documents`. `default` is excluded from
// backups, so a restored phone would lose its unsynced runs. Android ignores the option.
const DATABASE_LOCATION = 'Library';

type FailureCallback = (failure: SQLError | string) => void;

class SqlError extends Error {
  override readonly name = 'SqlError';
  readonly code: number | undefined;

  constructor(failure: SQLError | string) {
    super(typeof failure === 'string' ? failure : failure.message);
    this.code = typeof failure === 'string' ? undefined : failure.code;
  }
}

// The library's own promise mode resolves `openDatabase` before the file is open and drops its error.
function callLibrary<Result = void>(
  call: (onSuccess: (result: Result) => void, onFailure: FailureCallback) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => call(resolve, failure => reject(new SqlError(failure))));
}

// `readTransaction` and `transaction` fail on a closed database, where `executeSql` and `sqlBatch`
// never call back.
function readRows<Row>(connection: SQLiteDatabase, statement: SqlStatement): Promise<Row[]> {
  return callLibrary<Row[]>((onSuccess, onFailure) => {
    let rows: Row[] = [];
    connection.readTransaction(
      transaction => {
        transaction.executeSql(statement.sql, statement.parameters, (_transaction, resultSet) => {
          rows = resultSet.rows.raw() as Row[];
        });
      },
      onFailure,
      () => onSuccess(rows),
    );
  });
}

function writeAtomically(connection: SQLiteDatabase, statements: SqlStatement[]): Promise<void> {
  return callLibrary((onSuccess, onFailure) => {
    connection.transaction(
      transaction => {
        for (const {sql, parameters} of statements) {
          void transaction.executeSql(sql, parameters);
        }
      },
      onFailure,
      () => onSuccess(),
    );
  });
}

function createDatabase(connection: SQLiteDatabase): SqlDatabase {
  // The library's `close` does not wait for earlier calls: it fails, or leaves them pending forever.
  const enqueue = createSerialQueue();
  return {
    query: (sql, parameters) => enqueue(() => readRows(connection, {sql, parameters})),
    executeBatch: statements => enqueue(() => writeAtomically(connection, statements)),
    close: () =>
      enqueue(() => callLibrary((onSuccess, onFailure) => connection.close(onSuccess, onFailure))),
  };
}

export const nativeSqlDriver: SqlDriver = {
  async openDatabase(fileName) {
    const connection = await callLibrary<SQLiteDatabase>((onSuccess, onFailure) => {
      SQLite.openDatabase({name: fileName, location: DATABASE_LOCATION}, onSuccess, onFailure);
    });
    return createDatabase(connection);
  },

  deleteDatabase: fileName =>
    callLibrary((onSuccess, onFailure) => {
      SQLite.deleteDatabase({name: fileName, location: DATABASE_LOCATION}, onSuccess, onFailure);
    }),
};
