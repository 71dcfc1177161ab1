import initSqlJs, { type SqlJsStatic } from 'sql.js';
import type { SqlConnection, SqlParams } from '../lib/platform/sqlConnection';

export interface MemorySqlite extends SqlConnection {
  /** The database as a file. */
  bytes(): Uint8Array;
}

/** The same database with calls that answer at once. */
export function openSqliteSync(engine: SqlJsStatic, file?: Uint8Array) {
  const database = new engine.Database(file);
  return {
    all<Row>(query: string, params: SqlParams = []): Row[] {
      const statement = database.prepare(query, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    run: (query: string, params: SqlParams = []): number => database.run(query, params).getRowsModified(),
    exec: (script: string): void => void database.exec(script),
    bytes(): Uint8Array {
      const file = database.export();
      // Exporting reopens the connection, which forgets its pragmas.
      database.exec('PRAGMA foreign_keys = ON');
      return file;
    },
  };
}

/** Real SQLite, in memory and outside the app: for tests, the benchmark and `npm run inspect`. */
export async function openMemorySqlite(file?: Uint8Array): Promise<MemorySqlite> {
  const { all, run, exec, bytes } = openSqliteSync(await initSqlJs(), file);
  return {
    all: async (query, params) => all(query, params),
    run: async (query, params) => run(query, params),
    exec: async (script) => exec(script),
    bytes,
  };
}
