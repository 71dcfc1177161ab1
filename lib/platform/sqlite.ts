import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './sqlConnection';

export async function openSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('diary.db');
  return {
    all: (query, params = []) => database.getAllAsync(query, params),
    run: async (query, params = []) => (await database.runAsync(query, params)).changes,
    exec: (script) => database.execAsync(script),
  };
}
