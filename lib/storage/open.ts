import { NewerDiaryError } from '../domain/failure';
import { type Database, inTransaction, queuedDatabase, type Sql } from './database';
import { MIGRATIONS } from './migrations';

/** Brings the file up to date. A damaged file, or one from a newer version, rejects before any write. */
export async function openDiaryDatabase(sql: Sql, migrations: string[] = MIGRATIONS): Promise<Database> {
  const [file] = await sql.all<{ version: number }>(
    'SELECT user_version AS version FROM pragma_user_version',
  );
  const version = file?.version ?? 0;
  if (version > migrations.length) throw new NewerDiaryError();

  // Large pages take a long import or a 90-day chart to the disk far less often. Only a new file heeds this.
  await sql.exec('PRAGMA page_size = 16384');
  await sql.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
  for (let next = version; next < migrations.length; next++) {
    await inTransaction(sql, () => sql.exec(`${migrations[next]}; PRAGMA user_version = ${next + 1}`));
  }
  return queuedDatabase(sql);
}
