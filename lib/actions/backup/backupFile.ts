import { type BackupSummary, readBackup, startBackup, type TakePage } from '../../domain/backup/format';
import type { ByteSource } from '../../domain/csv/table';
import type { BackupFiles, WriteBytes } from '../../platform/backup/backupFiles.types';
import { forEachTablePage } from '../../storage/backup/pages';
import { CARRIED_TABLES } from '../../storage/backup/tables';
import type { Database, Sql, Topic } from '../../storage/database';
import { type Migration, MIGRATIONS } from '../../storage/migrations';
import { formatOf, openDiaryDatabase } from '../../storage/open';

/** `progress` runs from 0 to 1. It may throw, to stop the job. */
export type OnProgress = (progress: number) => void;

/** Reports a step as the part of a whole job from `from` to `to`. */
export function partOf(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (progress) => onProgress?.(from + progress * (to - from));
}

/** A file's name until it is completely written. One that a crash leaves behind is deleted at the next start. */
export const UNFINISHED = 'unfinished';

/** Repeats `work` until nothing writes to `topic` during it. `work` may stop early when `hasChanged()`. */
export async function untilUnchanged<Result>(
  db: Database,
  topic: Topic,
  work: (hasChanged: () => boolean) => Promise<Result>,
): Promise<Result> {
  let hasChanged = false;
  const stopListening = db.onChange((topics) => (hasChanged ||= topics.includes(topic)));
  const result = await work(() => hasChanged).finally(stopListening);
  return hasChanged ? untilUnchanged(db, topic, work) : result;
}

/** Writes the diary under `name`, a page at a time, so that Saves go on meanwhile. For use inside a long job. */
export function writeBackup(
  db: Database,
  files: BackupFiles,
  { name, createdAt }: { name: string; createdAt: number },
  onProgress?: OnProgress,
): Promise<BackupSummary> {
  async function fill(write: WriteBytes): Promise<BackupSummary> {
    const summary = { format: await db.read(formatOf), createdAt, entries: 0, notes: 0 };
    const writeLine = await startBackup(summary.format, write, files.sha256);
    for (const table of CARRIED_TABLES) {
      await forEachTablePage(db, table.name, async ({ rows, ...heading }, progress) => {
        await writeLine(heading, rows);
        if (table.name === 'diary_notes') summary.notes += heading.count;
        if (table.name !== 'entries') return;
        summary.entries += heading.count;
        onProgress?.(progress);
      });
    }
    await writeLine({ summary }, '[]');
    return summary;
  }
  // The insulins come first in the file, and a dose that is saved meanwhile may name a new one.
  return untilUnchanged(db, 'medications', () => files.write(name, fill));
}

/** Passes each page to `take`, and rejects with a `BackupRefusal` unless every byte of the file is right. */
export function checkBackup(
  files: BackupFiles,
  file: ByteSource,
  take: TakePage = () => {},
): Promise<BackupSummary> {
  return readBackup(file, { newestFormat: MIGRATIONS.length, sha256: files.sha256 }, take);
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
