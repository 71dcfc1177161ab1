import type { BackupSummary, Page } from '../../domain/backup/format';
import type { ByteSource } from '../../domain/csv/table';
import { failureCause } from '../../domain/failure';
import type { RestoreCounts } from '../../domain/sameEntry';
import type { BackupFiles } from '../../platform/backup/backupFiles.types';
import { addPage } from '../../storage/backup/pages';
import { areEmpty, dropStaleReminders, dropScreenIndexes } from '../../storage/backup/merge';
import { changeBackupState } from '../../storage/backup/state';
import type { Database, Sql } from '../../storage/database';
import { MIGRATIONS } from '../../storage/migrations';
import { allReminders } from '../../storage/reminders';
import { checkBackup, type OnProgress, partOf, UNFINISHED, withScratchDiary } from './backupFile';
import { mergeBackup } from './merge';

export interface RestoreReport extends RestoreCounts {
  /** The backup's entries and diary notes that no diary would accept. */
  skipped: number;
  setsReminders: boolean;
}

/** A file whose name starts with this is restored whatever happens, at the next start if need be. */
export const RESTORING = 'restoring';
const COPIED_BYTES = 2 ** 20;

const LISTED_TABLES = ['entries', 'diary_notes'];
const ROW_TABLES = [...LISTED_TABLES, 'former_values'];
const SET_UP_TABLES = ['medications', 'reminders', 'target_ranges'];

type Opening = { file: ByteSource; format: number; onProgress?: OnProgress };

/** Resolves to the name of the backup that is being restored, if there is one. */
export async function restoreUnderWay(files: BackupFiles): Promise<string | undefined> {
  return (await files.list()).find((name) => name.startsWith(RESTORING));
}

export async function abandonRestore(files: BackupFiles): Promise<void> {
  await files.remove((await restoreUnderWay(files)) ?? RESTORING);
}

export const isDiaryEmpty = (db: Database): Promise<boolean> =>
  db.read((sql) => areEmpty(sql, ...LISTED_TABLES));

const listedIn = ({ table }: Page, rows: number): number => (LISTED_TABLES.includes(table) ? rows : 0);

/** Runs `work` on the backup as a temporary diary. An older one goes through the diary's own migrations. */
export function withBackupDiary<Result>(
  files: BackupFiles,
  { file, format, onProgress }: Opening,
  work: (backup: Database, skipped: number) => Promise<Result>,
): Promise<Result> {
  let skipped = 0;
  async function fill(sql: Sql): Promise<void> {
    if (format === MIGRATIONS.length) await dropScreenIndexes(sql);
    await checkBackup(files, file, async (progress, page) => {
      skipped += listedIn(page, page.count - (await addPage(sql, page)));
      onProgress?.(progress);
    });
  }
  return withScratchDiary(files, format, fill, (backup) => work(backup, skipped));
}

const hasRinging = async (db: Database): Promise<boolean> =>
  (await db.read(allReminders)).some(({ enabled }) => enabled);

/** For a new diary, which has nothing to compare, and a file of today's format. */
async function copyIn(
  db: Database,
  files: BackupFiles,
  { file, onProgress }: Opening,
): Promise<RestoreReport> {
  // Settings and insulins go in first, because a restore that resumes in a diary with rows takes no settings.
  const profile: Page[] = [];
  await checkBackup(files, file, (progress, page) => {
    if (!ROW_TABLES.includes(page.table)) profile.push(page);
    partOf(onProgress, 0, 0.1)(progress);
  });
  await db.write(['medications'], async (sql) => {
    for (const page of profile) await addPage(sql, page);
    await dropStaleReminders(sql);
  });

  const counts = { added: 0, updated: 0, removed: 0, skipped: 0, notesTooLong: 0 };
  await checkBackup(files, file, async (progress, page) => {
    if (!ROW_TABLES.includes(page.table)) return;
    const added = await db.write([], (sql) => addPage(sql, page));
    counts.added += listedIn(page, added);
    counts.skipped += listedIn(page, page.count - added);
    partOf(onProgress, 0.1, 1)(progress);
  });
  return { ...counts, setsReminders: await hasRinging(db) };
}

function mergeIn(db: Database, files: BackupFiles, { onProgress, ...rest }: Opening): Promise<RestoreReport> {
  const opening = { ...rest, onProgress: partOf(onProgress, 0, 0.4) };
  return withBackupDiary(files, opening, async (backup, skipped) => {
    const counts = await mergeBackup(db, backup, { isRepair: false }, partOf(onProgress, 0.4, 1));
    return { ...counts, skipped, setsReminders: (await hasRinging(backup)) && (await hasRinging(db)) };
  });
}

/** Restores the backup that is under way, if any, and then deletes it. With no `summary` it is checked first. */
async function restore(
  db: Database,
  files: BackupFiles,
  onProgress?: OnProgress,
  summary?: BackupSummary,
): Promise<RestoreReport | null> {
  const name = await restoreUnderWay(files);
  if (!name) return null;
  const file = await files.read(name);
  const { format } = summary ?? (await checkBackup(files, file));
  const isNew = await db.read((sql) => areEmpty(sql, ...ROW_TABLES, ...SET_UP_TABLES));
  const add = isNew && format === MIGRATIONS.length ? copyIn : mergeIn;
  const report = await add(db, files, { file, format, onProgress }).finally(() =>
    // The screens hear of the restore once, even if it stopped halfway.
    db.write(['entries', 'medications', 'settings', 'reminders', 'backup'], async () => {}).catch(() => {}),
  );
  await files.remove(name);
  return report;
}

/** Finishes a restore that a kill or a full disk cut short. Resolves to null if there is none. */
export function finishRestore(
  db: Database,
  files: BackupFiles,
  onProgress?: OnProgress,
): Promise<RestoreReport | null> {
  return db.longJob(() => restore(db, files, onProgress));
}

/** `summary` is what `checkBackup` gave. A file that `isOffPhone` counts as an empty diary's last backup. */
export function restoreBackup(
  db: Database,
  files: BackupFiles,
  { file, summary, isOffPhone }: { file: ByteSource; summary: BackupSummary; isOffPhone: boolean },
  onProgress?: OnProgress,
): Promise<RestoreReport> {
  return db.longJob(async () => {
    // An earlier restore that still cannot be finished must not stand in the way of this one for ever.
    await restore(db, files).catch(async (error: unknown) => {
      if (failureCause(error) !== 'unknown') throw error;
      await abandonRestore(files);
    });
    await files.write(UNFINISHED, async (write) => {
      for (let start = 0; start < file.size; start += COPIED_BYTES)
        await write(await file.read(start, COPIED_BYTES));
    });
    await files.rename(UNFINISHED, RESTORING);
    if (isOffPhone && (await isDiaryEmpty(db)))
      await db.write([], (sql) => changeBackupState(sql, { lastBackupAt: summary.createdAt }));
    return (await restore(db, files, onProgress, summary))!;
  });
}
