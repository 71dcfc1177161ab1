import { copiesAmong, type Copy, copyName, latestCopy } from '../../domain/backup/copies';
import { openRawFile } from '../../domain/backup/sqliteFile';
import type { ByteSource } from '../../domain/csv/table';
import type { BackupFiles } from '../../platform/backup/backupFiles.types';
import type { CsvFiles } from '../../platform/files/csvFiles.types';
import { addRawRows, entriesListed, entriesStored, nameLostInsulins } from '../../storage/backup/damage';
import type { Database, Sql } from '../../storage/database';
import { MIGRATIONS } from '../../storage/migrations';
import { readSettings } from '../../storage/settings';
import { forgetLostRows } from '../../storage/storedRows';
import { type CsvExport, writeCsv } from '../csv/exportCsv';
import { takeBackUnfinishedImports } from '../csv/undoImport';
import type { Diary } from '../diary';
import {
  checkBackup,
  type OnProgress,
  partOf,
  UNFINISHED,
  withScratchDiary,
  writeBackup,
} from './backupFile';
import { logName, removeCopy } from './copies';
import { mergeBackup } from './merge';
import { abandonRestore, RESTORING, withBackupDiary } from './restore';

/** A diary whose `db` may refuse every statement. */
export interface DamagedDiary extends Pick<Diary, 'db' | 'clock'> {
  files: BackupFiles;
  /** The name to give insulins whose own names are lost. */
  unknownInsulin: string;
}

export interface Salvage {
  entries: number;
  /** How many entries could not be read, or null if the file no longer tells. */
  lost: number | null;
  unknownInsulins: number;
  /** The health switches are off after a repair, as after any restore. */
  usedHealthStore: boolean;
}

/** A copy of a damaged diary's file, with how many entries its index listed. */
interface DamagedFile {
  name: string;
  listed: number | null;
  /** Supplies the lost rows. Rows deleted or undone since this copy was made stay gone. */
  earlierCopy?: Copy;
}

/** Runs `work` on a temporary diary with all that can be saved of the file, and no half of an import. */
async function withSalvaged<Result>(
  { files, unknownInsulin }: DamagedDiary,
  { name, listed, earlierCopy }: DamagedFile,
  onProgress: OnProgress,
  work: (sound: Database, salvage: Salvage) => Promise<Result>,
): Promise<Result> {
  const hasLog = (await files.list()).includes(logName(name));
  const file = await openRawFile(await files.read(name), hasLog ? await files.read(logName(name)) : null);
  // Without a header the format is unknown, but older entries fit today's tables too.
  const format = Math.min(file.userVersion || Infinity, MIGRATIONS.length);
  const reading = earlierCopy ? 0.8 : 1;
  const fill = (sql: Sql): Promise<void> => addRawRows(sql, file, partOf(onProgress, 0, reading));

  return withScratchDiary(files, format, fill, async (db) => {
    await db.write([], forgetLostRows);
    if (earlierCopy) {
      const copy = await files.read(copyName(earlierCopy));
      const { format } = await checkBackup(files, copy);
      await withBackupDiary(files, { file: copy, format }, (backup) =>
        mergeBackup(db, backup, { isRepair: true }, partOf(onProgress, reading, 1)),
      );
    }
    const unknownInsulins = await db.write([], (sql) => nameLostInsulins(sql, unknownInsulin));
    const lost = listed === null ? null : Math.max(0, listed - (await db.read(entriesStored)));
    await takeBackUnfinishedImports(db);
    const entries = await db.read(entriesStored);
    const { healthRead, healthWrite } = await db.read(readSettings);
    return work(db, { entries, lost, unknownInsulins, usedHealthStore: healthRead || healthWrite });
  });
}

/** Copies the diary's file while nothing writes to it. */
function copyDiary({ db, files }: DamagedDiary, name: string): Promise<DamagedFile> {
  return db.read(async (sql) => {
    // The diary is deleted once this copy exists, so it gets its real name only when it is whole.
    await files.copyDiary(UNFINISHED, logName(name));
    await files.rename(UNFINISHED, name);
    return { name, listed: await entriesListed(sql) };
  });
}

/** Writes every readable entry to a CSV file, and leaves the diary as it is. */
export function salvageToCsv(
  diary: DamagedDiary,
  csvFiles: Pick<CsvFiles, 'create'>,
  onProgress?: OnProgress,
): Promise<CsvExport & Salvage> {
  const name = 'exporting';
  const write = async (db: Database, salvage: Salvage): Promise<CsvExport & Salvage> => ({
    ...salvage,
    ...(await writeCsv({ ...diary, db }, csvFiles, partOf(onProgress, 0.8, 1))),
  });
  return diary.db.longJob(async () => {
    await removeCopy(diary.files, name);
    return copyDiary(diary, name)
      .then((file) => withSalvaged(diary, file, partOf(onProgress, 0, 0.8), write))
      .finally(() => removeCopy(diary.files, name));
  });
}

/** Makes a backup, to be restored like any other, of what can be read from a damaged file that was kept. */
export function backupFromDamagedCopy(
  diary: DamagedDiary,
  copy: Copy,
  onProgress: OnProgress,
): Promise<ByteSource> {
  const file = { name: copyName(copy), listed: null };
  const backup = { name: 'staged', createdAt: copy.atMs };
  return diary.db.longJob(async () => {
    await withSalvaged(diary, file, onProgress, (sound) => writeBackup(sound, diary.files, backup));
    return diary.files.read(backup.name);
  });
}

/** What the next diary starts with: what can be read, that and the latest copy, or nothing. */
export type RepairSource = 'readable' | 'latestCopy' | 'nothing';

/**
 * Keeps the damaged file, writes what can be saved as a backup, and only then deletes the diary. The next opening
 * restores that backup, so a kill at any moment leaves either the old diary or the restore.
 */
export function repairDiary(
  diary: DamagedDiary,
  source: RepairSource,
  onProgress?: OnProgress,
): Promise<Salvage | null> {
  const { db, clock, files } = diary;
  async function backUp(sound: Database, salvage: Salvage): Promise<Salvage> {
    const backup = { name: UNFINISHED, createdAt: clock.nowMs() };
    await writeBackup(sound, files, backup, partOf(onProgress, 0.9, 1));
    await checkBackup(files, await files.read(UNFINISHED));
    return salvage;
  }

  return db.longJob(async () => {
    const latest = latestCopy(copiesAmong(await files.list()));
    const name = copyName({ kind: 'damaged', atMs: clock.nowMs() });
    let saved: Salvage | null = null;
    try {
      const file = await copyDiary(diary, name);
      if (source === 'latestCopy') file.earlierCopy = latest;
      if (source !== 'nothing') saved = await withSalvaged(diary, file, partOf(onProgress, 0, 0.9), backUp);
    } catch (error) {
      await removeCopy(files, name);
      throw error;
    }
    await abandonRestore(files);
    if (saved) await files.rename(UNFINISHED, RESTORING);
    // Otherwise the new diary's daily copies would replace the old diary's last one.
    if (latest?.kind === 'daily') await files.rename(copyName(latest), copyName({ ...latest, kind: 'kept' }));
    await files.deleteDiary();
    return saved;
  });
}
