import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { excludeFromCloudBackup } from './backupExclusion';
import type { SqlConnection } from './sqlConnection';

export async function openSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('diary.db');
  // The directory exists only now. A failure must not shut the user out, and every start tries again.
  excludeFromCloudBackup(defaultDatabaseDirectory).catch(() => {});
  return {
    all: (query, params = []) => database.getAllAsync(query, params),
    run: async (query, params = []) => (await database.runAsync(query, params)).changes,
    exec: (script) => database.execAsync(script),
  };
}
