import { BACKUP_EXTENSION, type BackupSummary } from '../../domain/backup/format';
import { BACKUPS_IN_FOLDER } from '../../domain/backup/state';
import { dayOf, wallMsOf } from '../../domain/time';
import { momentIn, momentNow } from '../../domain/zone';
import type { BackupFiles } from '../../platform/backup/backupFiles.types';
import { changeBackupState, countChange, readBackupState } from '../../storage/backup/state';
import type { Topic } from '../../storage/database';
import type { Diary } from '../diary';
import { checkBackup, type OnProgress, partOf, writeBackup } from './backupFile';
import { onWholeDiary } from './copies';

export class FolderGoneError extends Error {}

/**
 * Writes a backup to the folder, reads it back from there, and only then records it. Where the platform
 * remembers folders, this one then gets a backup each day.
 */
export function backUpTo(
  { db, clock }: Diary,
  files: BackupFiles,
  folder: string,
  onProgress?: OnProgress,
): Promise<BackupSummary> {
  return onWholeDiary(db, async () => {
    if (!(await files.hasFolder(folder))) throw new FolderGoneError();
    const now = momentNow(clock);
    const stamp = new Date(wallMsOf(now)).toISOString().slice(0, 19).replace('T', '-').replaceAll(':', '');
    const name = `glucose-diary-${stamp}.${BACKUP_EXTENSION}`;
    const before = await db.read(readBackupState);
    try {
      await writeBackup(db, files, { name, createdAt: now.atMs }, partOf(onProgress, 0, 0.8));
      const address = await files.send(name, folder);
      const readBack = checkBackup(files, await files.read(name), partOf(onProgress, 0.8, 1));
      const summary = await readBack.catch(async (error: unknown) => {
        await files.removeSent(address).catch(() => {});
        throw error;
      });

      const sent = files.keepsFolders ? [...(folder === before.folder ? before.sent : []), address] : [];
      // An old backup that cannot be deleted does no harm.
      for (const old of sent.splice(0, sent.length - BACKUPS_IN_FOLDER))
        await files.removeSent(old).catch(() => {});
      const state = { lastBackupAt: now.atMs, folder: files.keepsFolders ? folder : null, sent };
      await db.write(['backup'], async (sql) => {
        // Changes made while the backup was written stay counted.
        const changesSinceBackup =
          (await readBackupState(sql)).changesSinceBackup - before.changesSinceBackup;
        await changeBackupState(sql, { ...state, changesSinceBackup });
      });
      return summary;
    } finally {
      await files.remove(name);
    }
  });
}

/** Backs up to the daily folder, if there is one, once a day and only if the diary has changed. */
export async function keepFolderCurrent(diary: Diary, files: BackupFiles): Promise<void> {
  const { db, clock } = diary;
  const { folder, changesSinceBackup, lastBackupAt } = await db.read(readBackupState);
  if (folder === null) return;
  if (!(await files.hasFolder(folder))) throw new FolderGoneError();
  const isDoneToday = dayOf(momentIn(clock.timeZone(), lastBackupAt!)) === dayOf(momentNow(clock));
  if (changesSinceBackup > 0 && !isDoneToday) await backUpTo(diary, files, folder);
}

const BACKED_UP_TOPICS: Topic[] = ['entries', 'medications', 'settings', 'reminders'];

/** Counts changes in the database, so that a restart still knows that a backup is due. Returns how to stop. */
export function countChanges({ db }: Diary): () => void {
  return db.onChange((topics) => {
    // The next change tries again.
    if (topics.some((topic) => BACKED_UP_TOPICS.includes(topic))) db.write([], countChange).catch(() => {});
  });
}

/** The backups in the folder stay. */
export function stopDailyBackups({ db }: Diary): Promise<void> {
  return db.write(['backup'], (sql) => changeBackupState(sql, { folder: null, sent: [] }));
}

export function putOffReminder({ db, clock }: Diary): Promise<void> {
  return db.write(['backup'], (sql) => changeBackupState(sql, { putOffAt: clock.nowMs() }));
}
