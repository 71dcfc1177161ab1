import { PAGE_BYTES } from '../domain/backup/sqliteFile';
import { NewerDiaryError } from '../domain/failure';
import { type Database, inTransaction, queuedDatabase, type Sql } from './database';
import { type Migration, MIGRATIONS } from './migrations';

/** How many migrations the file has had. */
export async function formatOf(sql: Sql): Promise<number> {
  const [file] = await sql.all<{ format: number }>('SELECT user_version AS format FROM pragma_user_version');
  return file!.format;
}

/**
 * Brings the file up to date, all or nothing. One that SQLite cannot open, or from a newer version, rejects
 * before any write. `beforeMigrating` gets a diary that is about to change format.
 */
export async function openDiaryDatabase(
  sql: Sql,
  migrations: Migration[] = MIGRATIONS,
  beforeMigrating?: (db: Database) => Promise<void>,
): Promise<Database> {
  const format = await formatOf(sql);
  if (format > migrations.length) throw new NewerDiaryError();

  // Large pages mean far fewer disk reads for a long import or chart. Only a new file takes the page size.
  await sql.exec(
    `PRAGMA page_size = ${PAGE_BYTES}; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
     PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON`,
  );
  const db = queuedDatabase(sql);
  if (format === migrations.length) return db;

  if (format > 0) await beforeMigrating?.(db);
  await inTransaction(sql, async () => {
    for (const migration of migrations.slice(format))
      await (typeof migration === 'string' ? sql.exec(migration) : migration(sql));
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
  return db;
}

/** Erases deleted text from the write-ahead log. `secure_delete` erases it only from the main file. */
export function emptyLog(sql: Sql): Promise<void> {
  return sql.exec('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Rewrites the file without the deleted text that format 1 left in it. It takes the file's size in memory. */
export function rewriteFile(sql: Sql): Promise<void> {
  return sql.exec('VACUUM');
}
