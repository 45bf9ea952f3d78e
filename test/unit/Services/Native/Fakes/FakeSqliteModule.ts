// A fake of react-native-sqlite-storage's native module, on sql.js. The library's JavaScript is real.
import initSqlJs, {type Database, type SqlValue} from 'sql.js';

type Callback = (result?: unknown) => void;
type Statement = {sql: string; params: SqlValue[]};

export const UNREADABLE_FILE_NAME = 'unreadable.db';

/** The keys have the form `<iOS location>/<file name>`. */
export const databasesByPath = new Map<string, Database>();
const connectionsByName = new Map<string, Database>();

function executeStatement(database: Database, {sql, params}: Statement) {
  try {
    const [{columns, values} = {columns: [], values: []}] = database.exec(sql, params);
    const rows = values.map(row =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]])),
    );
    return {type: 'success', result: {rows}};
  } catch (error) {
    return {type: 'error', result: {message: (error as Error).message, code: 5}};
  }
}

export const fakeSqliteModule = {
  async open(options: {name: string; dblocation: string}, onSuccess: Callback, onError: Callback) {
    const {Database: SqlJsDatabase} = await initSqlJs();
    if (options.name === UNREADABLE_FILE_NAME) {
      onError('Unable to open DB');
      return;
    }
    const path = `${options.dblocation}/${options.name}`;
    const database = databasesByPath.get(path) ?? new SqlJsDatabase();
    databasesByPath.set(path, database);
    connectionsByName.set(options.name, database);
    onSuccess();
  },

  // Both platforms run the remaining statements after one has failed.
  backgroundExecuteSqlBatch(
    {dbargs, executes}: {dbargs: {dbname: string}; executes: Statement[]},
    onSuccess: Callback,
    onError: Callback,
  ) {
    setTimeout(() => {
      const database = connectionsByName.get(dbargs.dbname);
      if (database) {
        onSuccess(executes.map(statement => executeStatement(database, statement)));
      } else {
        onError('database not open');
      }
    });
  },

  close({path}: {path: string}, onSuccess: Callback) {
    connectionsByName.delete(path);
    setTimeout(onSuccess);
  },

  delete(options: {path: string; dblocation: string}, onSuccess: Callback, onError: Callback) {
    if (databasesByPath.delete(`${options.dblocation}/${options.path}`)) {
      onSuccess();
    } else {
      onError('The database does not exist on that path');
    }
  },
};
