export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;
export type SqlStatement = {sql: string; parameters?: SqlValue[]};

/**
 * SQL must run on SQLite 3.18 (Android 8): no UPSERT, RETURNING, window or JSON functions, and at
 * most 999 parameters. Calls run in the order in which they were made.
 */
export interface SqlDatabase {
  /** Android binds each parameter of a query as a string, so null is not a valid parameter. */
  query<Row = SqlRow>(sql: string, parameters?: (string | number)[]): Promise<Row[]>;
  /** Runs all statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Creates the database file if it is absent. */
  openDatabase(fileName: string): Promise<SqlDatabase>;
  deleteDatabase(fileName: string): Promise<void>;
}
