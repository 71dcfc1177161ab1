import { copiesAmong, type Copy, copyName, isDailyCopyDue, outdatedCopies } from '../../domain/backup/copies';
import type { BackupFiles } from '../../platform/backup/backupFiles.types';
import { diaryBytes, keyChecks, QUICK_CHECK, runCheck } from '../../storage/backup/damage';
import type { Database, Sql } from '../../storage/database';
import { formatOf, openDiaryDatabase, rewriteFile } from '../../storage/open';
import { takeBackUnfinishedImports } from '../csv/undoImport';
import type { Diary } from '../diary';
import { checkBackup, UNFINISHED, writeBackup } from './backupFile';
import { isDiaryEmpty, restoreUnderWay } from './restore';

/** A copy is made only if this much is free on top of the diary's own size. */
const SPARE_BYTES = 50 * 2 ** 20;
/** A diary up to this size, which is about 100,000 entries, can be checked or rewritten in a moment. */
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

/** Opens the diary. If its format is older, calls `onMigrating` and tries to make a copy first. */
export async function openWithCopy(
  sql: Sql,
  files: BackupFiles,
  nowMs: number,
  onMigrating: () => void,
): Promise<Database> {
  let hasDeletedText = false;
  const db = await openDiaryDatabase(sql, undefined, async (old) => {
    onMigrating();
    hasDeletedText = (await formatOf(sql)) === 1 && (await diaryBytes(sql)) <= SMALL_BYTES;
    // A migration is all or nothing, so it goes ahead even if the copy fails.
    await checkDiary(old)
      .then(() => makeCopy(old, files, { kind: 'kept', atMs: nowMs }))
      .catch(() => {});
  });
  if (hasDeletedText) await rewriteFile(sql).catch(() => {});
  return db;
}

/** Rejects if the file is damaged. A long diary is checked in steps, so that no Save waits long. */
export async function checkDiary(db: Database, smallBytes: number = SMALL_BYTES): Promise<void> {
  const checks = (await db.read(diaryBytes)) <= smallBytes ? [QUICK_CHECK] : await db.read(keyChecks);
  for (const check of checks) await db.read((sql) => runCheck(sql, check));
}

/** For each start. A longer diary is checked only before a copy, a backup or an export. */
export async function checkSmallDiary(db: Database): Promise<void> {
  if ((await db.read(diaryBytes)) <= SMALL_BYTES) await checkDiary(db);
}

/** Runs a long job on a diary that is sound and holds no part of an unfinished import. */
export async function onWholeDiary<Result>(db: Database, work: () => Promise<Result>): Promise<Result> {
  await takeBackUnfinishedImports(db);
  return db.longJob(() => checkDiary(db).then(work));
}

/** Makes today's copy if it is due. Older copies are deleted only after the new one has been read back. */
export async function keepDailyCopy({ db, clock }: Diary, files: BackupFiles): Promise<void> {
  if (!isDailyCopyDue(copiesAmong(await files.list()), clock.nowMs())) return;
  await onWholeDiary(db, async () => {
    if (await isDiaryEmpty(db)) await removeOutdatedCopies(files, clock.nowMs());
    else await makeCopy(db, files, { kind: 'daily', atMs: clock.nowMs() });
  });
}

/** Deletes files that were half written when the app was stopped. */
export function removeLeftovers(db: Database, files: BackupFiles): Promise<void> {
  return db.longJob(async () => {
    const names = await files.list();
    const copies = copiesAmong(names).map(copyName);
    const wanted = [...copies, ...copies.map(logName), await restoreUnderWay(files)];
    for (const name of names) if (!wanted.includes(name)) await files.remove(name);
  });
}

/** The write-ahead log that goes with a copy of the diary's own file. */
export const logName = (name: string): string => `${name}-log`;

export async function removeCopy(files: BackupFiles, name: string): Promise<void> {
  await files.remove(name);
  await files.remove(logName(name));
}
