import { type BackupSummary, type Page, readBackup, startBackup } from '../../domain/backup/format';
import type { ByteSource } from '../../domain/csv/table';
import type { BackupFiles } from '../../platform/backup/backupFiles.types';
import type { SqlValue } from '../../platform/sqlConnection';
import { lastEntrySeq, type PageRead, pageReader } from '../../storage/backup/readPages';
import { CARRIED_TABLES } from '../../storage/backup/tables';
import type { Database, Sql } from '../../storage/database';
import { type Migration, MIGRATIONS } from '../../storage/migrations';
import { formatOf, openDiaryDatabase } from '../../storage/open';

/** `progress` runs from 0 to 1. */
export type OnProgress = (progress: number) => void;

/** Reports a step as the part of a whole job from `from` to `to`. */
export const partOf =
  (onProgress: OnProgress | undefined, from: number, to: number): OnProgress =>
  (progress) =>
    onProgress?.(from + progress * (to - from));

/** A file's name until it is completely written. One that a crash leaves behind is deleted at the next start. */
export const UNFINISHED = 'unfinished';

/** Writes the diary under `name`, a page at a time, so that Saves go on meanwhile. For use inside a long job. */
export function writeBackup(
  db: Database,
  files: BackupFiles,
  { name, createdAt }: { name: string; createdAt: number },
  onProgress?: OnProgress,
): Promise<BackupSummary> {
  return files.write(name, async (write) => {
    const [format, lastSeq] = await db.read((sql) => Promise.all([formatOf(sql), lastEntrySeq(sql)]));
    const writer = await startBackup(format, write, files.sha256);
    const counts: Record<string, number> = {};
    const [medicationTable, ...tables] = CARRIED_TABLES;
    const readMedications = (await db.read((sql) => pageReader(sql, medicationTable!)))!;

    async function writePage({ heading, rows }: PageRead): Promise<void> {
      if (heading.count > 0) await writer.page(heading, rows);
      counts[heading.table] = (counts[heading.table] ?? 0) + heading.count;
    }

    // Insulins are written again if they change during the backup, so that every dose's insulin is in the file.
    let haveMedicationsChanged = true;
    const stopListening = db.onChange(
      (topics) => (haveMedicationsChanged ||= topics.includes('medications')),
    );
    try {
      for (const table of tables) {
        const readPage = await db.read((sql) => pageReader(sql, table));
        for (let after: SqlValue = null; readPage;) {
          const pages: PageRead[] = await db.read(async (sql) => {
            const medications: PageRead[] = [];
            while (haveMedicationsChanged) {
              medications.push(await readMedications(sql, medications.at(-1)?.last ?? null));
              haveMedicationsChanged = medications.at(-1)!.last !== null;
            }
            return [...medications, await readPage(sql, after)];
          });
          for (const page of pages) await writePage(page);
          if ((after = pages.at(-1)!.last) === null) break;
          if (table.name === 'entries') onProgress?.(Math.min(1, Number(after) / lastSeq));
        }
      }
    } finally {
      stopListening();
    }
    const summary = { format, createdAt, entries: counts.entries!, notes: counts.diary_notes ?? 0 };
    await writer.end(summary);
    return summary;
  });
}

export function forEachPage(
  files: BackupFiles,
  file: ByteSource,
  take: (page: Page, progress: number) => Promise<void> | void,
): Promise<BackupSummary> {
  return readBackup(file, { newestFormat: MIGRATIONS.length, sha256: files.sha256 }, take);
}

/** Reads the whole file, and rejects with a `BackupRefusal` unless every byte of it is right. */
export function checkBackup(
  files: BackupFiles,
  file: ByteSource,
  onProgress?: OnProgress,
): Promise<BackupSummary> {
  return forEachPage(files, file, (_, progress) => onProgress?.(progress));
}

/** Runs `work` on a temporary diary, which `fill` fills in the given format before it is migrated to today's. */
export function withScratchDiary<Result>(
  files: BackupFiles,
  format: number,
  fill: (sql: Sql) => Promise<unknown>,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  return files.withScratch(async (sql) => {
    async function open(migrations: Migration[]): Promise<Database> {
      const db = await openDiaryDatabase(sql, migrations);
      // Nothing in it needs to survive a crash.
      await sql.exec('PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF');
      return db;
    }
    await open(MIGRATIONS.slice(0, format));
    await fill(sql);
    return work(await open(MIGRATIONS));
  });
}
