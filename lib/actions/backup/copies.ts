import { copiesAmong, type Copy, copyName, isDailyCopyDue, outdatedCopies } from '../../domain/backup/copies';
import type { BackupFiles } from '../../platform/backup/backupFiles.types';
import { checkAtOnce, diaryBytes, soundnessQueries } from '../../storage/backup/damage';
import type { Database, Sql } from '../../storage/database';
import { emptyLog, formatOf, openDiaryDatabase, rewriteFile } from '../../storage/open';
import { takeBackUnfinishedImports } from '../csv/undoImport';
import type { Diary } from '../diary';
import { checkBackup, UNFINISHED, writeBackup } from './backupFile';
import { isDiaryEmpty, isRestoreUnderWay } from './restore';

/** Left free beyond the diary's own size, which is more than a copy takes. */
const SPARE_BYTES = 50 * 2 ** 20;
/** A diary up to this size, which is about 100,000 entries, can be gone through in a moment. */
const SMALL_BYTES = 24 * 2 ** 20;

/** For use inside a long job. Does nothing if space is short. */
async function makeCopy(db: Database, files: BackupFiles, copy: Copy): Promise<void> {
  if ((await files.freeBytes()) < (await db.read(diaryBytes)) + SPARE_BYTES) return;
  try {
    await writeBackup(db, files, { name: UNFINISHED, createdAt: copy.atMs });
    await checkBackup(files, await files.read(UNFINISHED));
    await files.rename(UNFINISHED, copyName(copy));
    await removeOutdatedCopies(files, copy.atMs);
  } finally {
    await files.remove(UNFINISHED);
  }
}

async function removeOutdatedCopies(files: BackupFiles, nowMs: number): Promise<void> {
  for (const copy of outdatedCopies(copiesAmong(await files.list()), nowMs))
    await files.remove(copyName(copy));
}

/** Opens the diary. One of an older format is copied first, if it can be, and `onMigrating` is told of the wait. */
export async function openWithCopy(
  sql: Sql,
  files: BackupFiles,
  nowMs: number,
  onMigrating: () => void,
): Promise<Database> {
  let holdsDeletedText = false;
  const db = await openDiaryDatabase(sql, undefined, async (old) => {
    onMigrating();
    holdsDeletedText = (await formatOf(sql)) === 1 && (await diaryBytes(sql)) <= SMALL_BYTES;
    // A migration is all or nothing, so it goes ahead without the copy too.
    await makeCopy(old, files, { kind: 'kept', atMs: nowMs }).catch(() => {});
  });
  if (holdsDeletedText) await rewriteFile(sql).catch(() => {});
  return db;
}

/** Rejects if a page of the file is damaged. */
async function checkDiary(db: Database): Promise<void> {
  for (const query of await db.read(soundnessQueries)) await db.read((sql) => sql.all(query));
}

/** A longer diary is checked only before its daily copy. */
export async function checkSmallDiary(db: Database): Promise<void> {
  if ((await db.read(diaryBytes)) <= SMALL_BYTES) await db.read(checkAtOnce);
}

/** A long job that sees no part of an import, not even of one that could not be taken back at the start. */
export async function onWholeDiary<Result>(db: Database, work: () => Promise<Result>): Promise<Result> {
  await takeBackUnfinishedImports(db);
  return db.longJob(work);
}

/** Makes today's copy if it is due. Older ones go only once it has been read back, and never for a damaged diary. */
export async function keepDailyCopy({ db, clock }: Diary, files: BackupFiles): Promise<void> {
  if (!isDailyCopyDue(copiesAmong(await files.list()), clock.nowMs())) return;
  await onWholeDiary(db, async () => {
    await checkDiary(db);
    if (await isDiaryEmpty(db)) await removeOutdatedCopies(files, clock.nowMs());
    else await makeCopy(db, files, { kind: 'daily', atMs: clock.nowMs() });
  });
}

export function eraseDeleted(db: Database): Promise<void> {
  return db.read(emptyLog);
}

/** Deletes what a kill left half written. */
export function removeLeftovers(db: Database, files: BackupFiles): Promise<void> {
  return db.longJob(async () => {
    const names = await files.list();
    const wanted = copiesAmong(names).map(copyName);
    for (const name of names) {
      const isWanted =
        isRestoreUnderWay(name) || wanted.some((copy) => name === copy || name === logName(copy));
      if (!isWanted) await files.remove(name);
    }
  });
}

/** The write-ahead log that goes with a copy of the diary's own file. */
export const logName = (name: string): string => `${name}-log`;

export async function removeCopy(files: BackupFiles, name: string): Promise<void> {
  await files.remove(name);
  await files.remove(logName(name));
}
