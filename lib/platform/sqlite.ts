import {
  defaultDatabaseDirectory,
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import { excludeFromCloudBackup } from './backupExclusion';
import type { SqlConnection, SqlValue } from './sqlConnection';

export async function openSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('diary.db');
  // The directory exists only now. A failure must not shut the user out, and every start tries again.
  excludeFromCloudBackup(defaultDatabaseDirectory).catch(() => {});

  // Keeping statements prepared saves two trips to SQLite's thread in each query.
  const idle = new Map<string, SQLiteStatement[]>();

  async function execute<Row, Answer>(
    query: string,
    params: SqlValue[],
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
    all: <Row>(query: string, params: SqlValue[] = []) =>
      execute<Row, Row[]>(query, params, (rows) => rows.getAllAsync()),
    run: (query, params = []) => execute(query, params, ({ changes }) => changes),
    exec: (script) => database.execAsync(script),
  };
}
