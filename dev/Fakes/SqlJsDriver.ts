import type {Database, SqlJsStatic, Statement} from 'sql.js';

import type {SqlDatabase, SqlDriver, SqlStatement} from '../../App/Services/SqlDatabase';

/** Real SQLite, compiled to WebAssembly, in memory. It binds parameters as Android does. */
export class SqlJsDriver implements SqlDriver {
  /** While true every batch fails, as on a phone with no storage left. */
  isStorageFull = false;

  private readonly databases = new Map<string, Database>();

  constructor(
    private readonly sqlJs: SqlJsStatic,
    storedFiles: Iterable<[string, Uint8Array]> = [],
    private readonly onChange?: (fileName: string) => void,
  ) {
    for (const [fileName, bytes] of storedFiles) {
      this.databases.set(fileName, new sqlJs.Database(bytes));
    }
  }

  async openDatabase(fileName: string): Promise<SqlDatabase> {
    const database = this.databases.get(fileName) ?? new this.sqlJs.Database();
    this.databases.set(fileName, database);
    return {
      query: async <Row>(sql: string, parameters: (string | number)[] = []) =>
        readRows<Row>(database.prepare(sql, parameters.map(String))),
      executeBatch: async statements => {
        if (this.isStorageFull) {
          throw new Error('database or disk is full');
        }
        runTransaction(database, statements);
        this.onChange?.(fileName);
      },
      close: async () => undefined,
    };
  }

  async deleteDatabase(fileName: string): Promise<void> {
    this.databases.delete(fileName);
    this.onChange?.(fileName);
  }

  exportFile(fileName: string): Uint8Array | undefined {
    return this.databases.get(fileName)?.export();
  }

  /** A copy of all files as they are now: what a killed app finds at its next start. */
  clone(): SqlJsDriver {
    const files = [...this.databases].map(([fileName, database]): [string, Uint8Array] => [
      fileName,
      database.export(),
    ]);
    return new SqlJsDriver(this.sqlJs, files);
  }
}

function readRows<Row>(statement: Statement): Row[] {
  const columns = statement.getColumnNames();
  const rows: Row[] = [];
  while (statement.step()) {
    const row: Record<string, unknown> = {};
    statement.get().forEach((value, index) => {
      row[columns[index] as string] = value;
    });
    rows.push(row as Row);
  }
  statement.free();
  return rows;
}

function runTransaction(database: Database, statements: SqlStatement[]): void {
  const preparedBySql = new Map<string, Statement>();
  database.run('BEGIN');
  try {
    for (const {sql, parameters} of statements) {
      const prepared = preparedBySql.get(sql) ?? database.prepare(sql);
      preparedBySql.set(sql, prepared);
      prepared.run(parameters);
    }
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  } finally {
    preparedBySql.forEach(prepared => prepared.free());
  }
}
