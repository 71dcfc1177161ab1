import { copiesAmong, type Copy, copyName, latestCopy } from '../../domain/backup/copies';
import { openRawFile } from '../../domain/backup/sqliteFile';
import type { ByteSource } from '../../domain/csv/table';
import type { BackupFiles } from '../../platform/backup/backupFiles.types';
import type { CsvFiles } from '../../platform/files/csvFiles.types';
import { entriesListed, entriesStored, nameLostInsulins, rawRowSink } from '../../storage/backup/damage';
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
import { mergeProfile, mergeRows } from './merge';
import { abandonRestore, commitToRestore, withBackupDiary } from './restore';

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

const STAGED_COPY = 'staged';

/** Runs `work` on a temporary diary with every row that can be read from the damaged file `name`. */
async function withReadableRows<Result>(
  files: BackupFiles,
  name: string,
  onProgress: OnProgress,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const hasLog = (await files.list()).includes(logName(name));
  const file = await openRawFile(await files.read(name), hasLog ? await files.read(logName(name)) : null);
  async function fill(sql: Sql): Promise<void> {
    const sink = await rawRowSink(sql);
    await file.forEachRows(async (rows, progress) => {
      await sink.add(rows);
      onProgress(progress);
    });
    await sink.finish();
  }
  // Without a header the format is unknown, but older entries fit today's tables too.
  const format = Math.min(file.userVersion || Infinity, MIGRATIONS.length);
  return withScratchDiary(files, format, fill, (db) => db.write([], forgetLostRows).then(() => work(db)));
}

/** Names lost insulins, drops half an import and counts what was saved. `listed` is the damaged diary's count. */
async function finishSalvage(db: Database, listed: number | null, unknownInsulin: string): Promise<Salvage> {
  const unknownInsulins = await db.write([], (sql) => nameLostInsulins(sql, unknownInsulin));
  const lost = listed === null ? null : Math.max(0, listed - (await db.read(entriesStored)));
  await takeBackUnfinishedImports(db);
  const { healthRead, healthWrite } = await db.read(readSettings);
  return {
    entries: await db.read(entriesStored),
    lost,
    unknownInsulins,
    usedHealthStore: healthRead || healthWrite,
  };
}

/** Copies the diary's file while nothing writes to it. Resolves to how many entries it lists. */
function copyDiary({ db, files }: DamagedDiary, name: string): Promise<number | null> {
  return db.read(async (sql) => {
    // The diary is deleted once this copy exists, so it gets its real name only when it is whole.
    await files.copyDiary(UNFINISHED, logName(name));
    await files.rename(UNFINISHED, name);
    return entriesListed(sql);
  });
}

/** Writes every readable entry to a CSV file, and leaves the diary as it is. */
export function salvageToCsv(
  diary: DamagedDiary,
  csvFiles: Pick<CsvFiles, 'create'>,
  onProgress?: OnProgress,
): Promise<CsvExport & Salvage> {
  const { db, clock, files, unknownInsulin } = diary;
  const name = 'exporting';
  return db.longJob(async () => {
    await removeCopy(files, name);
    try {
      const listed = await copyDiary(diary, name);
      return await withReadableRows(files, name, partOf(onProgress, 0, 0.8), async (sound) => ({
        ...(await finishSalvage(sound, listed, unknownInsulin)),
        ...(await writeCsv({ db: sound, clock }, csvFiles, partOf(onProgress, 0.8, 1))),
      }));
    } finally {
      await removeCopy(files, name);
    }
  });
}

/** Makes a backup, to be restored like any other, of what can be read from a damaged file that was kept. */
export function backupFromDamagedCopy(
  { db, files, unknownInsulin }: DamagedDiary,
  copy: Copy,
  onProgress: OnProgress,
): Promise<ByteSource> {
  return db.longJob(async () => {
    await withReadableRows(files, copyName(copy), onProgress, async (sound) => {
      await finishSalvage(sound, null, unknownInsulin);
      await writeBackup(sound, files, { name: STAGED_COPY, createdAt: copy.atMs });
    });
    return files.read(STAGED_COPY);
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
  const { db, clock, files, unknownInsulin } = diary;

  /** Adds what the damage took. What the user deleted, or undid, since the copy was made stays gone. */
  async function addCopy(sound: Database, copy: Copy): Promise<void> {
    const file = await files.read(copyName(copy));
    await withBackupDiary(files, file, await checkBackup(files, file), async (backup) => {
      const insulinIds = await mergeProfile(sound, backup, { isRepair: true });
      await mergeRows(sound, backup, { insulinIds, keepsDeleted: true }, partOf(onProgress, 0.7, 0.9));
    });
  }

  async function salvage(name: string, listed: number | null, latest?: Copy | null): Promise<Salvage> {
    return withReadableRows(files, name, partOf(onProgress, 0, 0.7), async (sound) => {
      if (source === 'latestCopy' && latest) await addCopy(sound, latest);
      const saved = await finishSalvage(sound, listed, unknownInsulin);
      const backup = { name: UNFINISHED, createdAt: clock.nowMs() };
      await writeBackup(sound, files, backup, partOf(onProgress, 0.9, 1));
      await checkBackup(files, await files.read(UNFINISHED));
      return saved;
    });
  }

  return db.longJob(async () => {
    const latest = latestCopy(copiesAmong(await files.list()));
    const name = copyName({ kind: 'damaged', atMs: clock.nowMs() });
    let saved: Salvage | null = null;
    try {
      const listed = await copyDiary(diary, name);
      if (source !== 'nothing') saved = await salvage(name, listed, latest);
    } catch (error) {
      await removeCopy(files, name);
      throw error;
    }
    await abandonRestore(files);
    if (saved) await commitToRestore(files);
    // Otherwise the new diary's daily copies would replace the old diary's last one.
    if (latest?.kind === 'daily') await files.rename(copyName(latest), copyName({ ...latest, kind: 'kept' }));
    await files.deleteDiary();
    return saved;
  });
}
