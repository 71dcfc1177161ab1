import type { BackupSummary, Page } from '../../domain/backup/format';
import type { ByteSource } from '../../domain/csv/table';
import { failureCause } from '../../domain/failure';
import type { RestoreCounts } from '../../domain/sameEntry';
import type { BackupFiles } from '../../platform/backup/backupFiles.types';
import { addPage } from '../../storage/backup/addPages';
import { areEmpty, dropScreenIndexes } from '../../storage/backup/profile';
import { recordRestoredBackup } from '../../storage/backup/state';
import type { Database, Sql, Topic } from '../../storage/database';
import { MIGRATIONS } from '../../storage/migrations';
import { allReminders } from '../../storage/reminders';
import {
  checkBackup,
  forEachPage,
  type OnProgress,
  partOf,
  UNFINISHED,
  withScratchDiary,
} from './backupFile';
import { addRowPage, mergeProfile, mergeRows } from './merge';

export interface RestoreReport extends RestoreCounts {
  /** The backup's entries and diary notes that no diary would accept. */
  skipped: number;
  setsReminders: boolean;
}

/** The backup that is being restored is kept under this name until all of it is in the diary. */
const RESTORING = 'restoring';
const COPIED_BYTES = 2 ** 20;

const LISTED_TABLES = ['entries', 'diary_notes'];
const ROW_TABLES = [...LISTED_TABLES, 'former_values'];
const TOPICS: Topic[] = ['entries', 'medications', 'settings', 'reminders', 'backup'];

/** A restore that version 1.1.0 left unfinished has a number after the name. */
export const isRestoreUnderWay = (name: string): boolean => name.startsWith(RESTORING);

export async function hasRestoreUnderWay(files: BackupFiles): Promise<boolean> {
  return (await files.list()).some(isRestoreUnderWay);
}

export async function abandonRestore(files: BackupFiles): Promise<void> {
  for (const name of (await files.list()).filter(isRestoreUnderWay)) await files.remove(name);
}

/** From here on the backup named `UNFINISHED` is restored whatever happens, at the next start if need be. */
export function commitToRestore(files: BackupFiles): Promise<void> {
  return files.rename(UNFINISHED, RESTORING);
}

export function isDiaryEmpty(db: Database): Promise<boolean> {
  return db.read((sql) => areEmpty(sql, ...LISTED_TABLES));
}

const listedIn = ({ table }: Page, rows: number): number => (LISTED_TABLES.includes(table) ? rows : 0);

/** Runs `work` on the backup as a temporary diary. An older one goes through the diary's own migrations. */
export function withBackupDiary<Result>(
  files: BackupFiles,
  file: ByteSource,
  { format, without = [], onProgress }: { format: number; without?: string[]; onProgress?: OnProgress },
  work: (backup: Database, skipped: number) => Promise<Result>,
): Promise<Result> {
  let skipped = 0;
  async function fill(sql: Sql): Promise<void> {
    if (format === MIGRATIONS.length) await dropScreenIndexes(sql);
    await forEachPage(files, file, async (page, progress) => {
      if (!without.includes(page.table)) skipped += listedIn(page, page.count - (await addPage(sql, page)));
      onProgress?.(progress);
    });
  }
  return withScratchDiary(files, format, fill, (backup) => work(backup, skipped));
}

/** Restores the file `name`, and then deletes it. */
async function restore(
  db: Database,
  files: BackupFiles,
  name: string,
  { format, entries }: BackupSummary,
  onProgress?: OnProgress,
): Promise<RestoreReport> {
  const file = await files.read(name);
  const report = { added: 0, updated: 0, removed: 0, notesTooLong: 0, skipped: 0, setsReminders: false };
  // An empty diary has nothing to compare, so it takes its rows straight from a file of today's format.
  const isDirect = format === MIGRATIONS.length && (await db.read((sql) => areEmpty(sql, ...ROW_TABLES)));
  const opened = isDirect ? 0.05 : 0.4;
  const opening = { format, without: isDirect ? ROW_TABLES : [], onProgress: partOf(onProgress, 0, opened) };
  const onAdding = partOf(onProgress, opened, 1);

  try {
    await withBackupDiary(files, file, opening, async (backup, skipped) => {
      report.skipped = skipped;
      const insulinIds = await mergeProfile(db, backup);
      async function addWhole(page: Page): Promise<void> {
        if (!ROW_TABLES.includes(page.table)) return;
        const added = await addRowPage(db, page, insulinIds);
        report.added += listedIn(page, added);
        report.skipped += listedIn(page, page.count - added);
        onAdding(Math.min(1, report.added / (entries || 1)));
      }

      if (isDirect) await forEachPage(files, file, addWhole);
      else Object.assign(report, await mergeRows(db, backup, { insulinIds, keepsDeleted: false }, onAdding));

      const reminders = await Promise.all([backup.read(allReminders), db.read(allReminders)]);
      report.setsReminders = reminders.every((list) => list.some(({ enabled }) => enabled));
    });
  } finally {
    await db.write(TOPICS, async () => {}).catch(() => {});
  }
  await files.remove(name);
  return report;
}

async function resume(
  db: Database,
  files: BackupFiles,
  onProgress?: OnProgress,
): Promise<RestoreReport | null> {
  const name = (await files.list()).find(isRestoreUnderWay);
  if (!name) return null;
  return restore(db, files, name, await checkBackup(files, await files.read(name)), onProgress);
}

/** Finishes a restore that a kill or a full disk cut short. Resolves to null if there is none. */
export function finishRestore(
  db: Database,
  files: BackupFiles,
  onProgress?: OnProgress,
): Promise<RestoreReport | null> {
  return db.longJob(() => resume(db, files, onProgress));
}

export interface CheckedBackup {
  file: ByteSource;
  /** What `checkBackup` gave for the file. */
  summary: BackupSummary;
  /** Whether it would outlive the phone, and so counts as the diary's last backup. */
  isOffPhone: boolean;
}

export function restoreBackup(
  db: Database,
  files: BackupFiles,
  { file, summary, isOffPhone }: CheckedBackup,
  onProgress?: OnProgress,
): Promise<RestoreReport> {
  return db.longJob(async () => {
    // An earlier restore that still cannot be finished must not stand in the way of this one for ever.
    await resume(db, files).catch(async (error: unknown) => {
      if (failureCause(error) !== 'unknown') throw error;
      await abandonRestore(files);
    });
    await files.write(UNFINISHED, async (write) => {
      for (let start = 0; start < file.size; start += COPIED_BYTES)
        await write(await file.read(start, COPIED_BYTES));
    });
    await commitToRestore(files);
    if (isOffPhone && (await isDiaryEmpty(db)))
      await db.write([], (sql) => recordRestoredBackup(sql, summary.createdAt));
    return restore(db, files, RESTORING, summary, onProgress);
  });
}
