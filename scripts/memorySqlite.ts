import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '../lib/platform/sqlConnection';

export interface MemorySqlite extends SqlConnection {
  /** The database as a file. */
  bytes(): Uint8Array;
}

/** Real SQLite, in memory and outside the app: for tests, the benchmark and `npm run inspect`. */
export async function openMemorySqlite(file?: Uint8Array): Promise<MemorySqlite> {
  const database = new (await initSqlJs()).Database(file);
  return {
    async all<Row>(query: string, params: SqlValue[] = []) {
      const statement = database.prepare(query, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    run: async (query, params = []) => database.run(query, params).getRowsModified(),
    exec: async (script) => void database.exec(script),
    bytes() {
      const file = database.export();
      // Exporting reopens the connection, which forgets its pragmas.
      database.exec('PRAGMA foreign_keys = ON');
      return file;
    },
  };
}
