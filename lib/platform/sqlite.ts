import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import { excludeFromCloudBackup } from './backupExclusion';
import type { SqlConnection, SqlParams } from './sqlConnection';

type FileName = 'diary.db' | 'scratch.db' | 'scratch-2.db';

const closers = new Map<FileName, () => Promise<void>>();

export async function openSqlite(name: FileName = 'diary.db'): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  // The directory exists only now. A failure must not shut the user out, and every start tries again.
  excludeFromCloudBackup(defaultDatabaseDirectory).catch(() => {});

  // Keeping statements prepared saves two trips to SQLite's thread in each query.
  const idle = new Map<string, SQLiteStatement[]>();
  closers.set(name, async () => {
    for (const statement of [...idle.values()].flat()) await statement.finalizeAsync();
    idle.clear();
    await database.closeAsync();
  });

  async function execute<Row, Answer>(
    query: string,
    params: SqlParams,
    answer: (result: SQLiteExecuteAsyncResult<Row>) => Answer | Promise<Answer>,
  ): Promise<Answer> {
    const statement = idle.get(query)?.pop() ?? (await database.prepareAsync(query));
    try {
      const answered = await answer(await statement.executeAsync<Row>(params));
      idle.set(query, [...(idle.get(query) ?? []), statement]);
      return answered;
    } catch (error) {
      // Finalizing a failed statement fails too, with a message that would hide the cause.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  return {
    all: <Row>(query: string, params: SqlParams = []) =>
      execute<Row, Row[]>(query, params, (rows) => rows.getAllAsync()),
    run: (query, params = []) => execute(query, params, ({ changes }) => changes),
    exec: (script) => database.execAsync(script),
  };
}

/** Closes the file if it is open, since phones refuse to delete an open one. Rejects on a phone if there is none. */
export async function deleteSqlite(name: FileName): Promise<void> {
  const close = closers.get(name);
  closers.delete(name);
  await close?.();
  await deleteDatabaseAsync(name);
}
