import { groups } from 'd3-array';
import type { BackupSummary, Page } from '../../domain/backup/format';
import { claimOn } from '../../domain/csv/duplicates';
import type { ByteSource } from '../../domain/csv/table';
import { failureCause } from '../../domain/failure';
import type { Medication } from '../../domain/medication';
import { twinsOf } from '../../domain/profile/medicationForm';
import { dayOf } from '../../domain/time';
import type { BackupFiles } from '../../platform/backup/backupFiles.types';
import {
  addPage,
  type IncomingPage,
  remindersIn,
  rowsOf,
  takeLaterEdits,
  withoutHealthQueue,
} from '../../storage/backup/addPages';
import { recordRestoredBackup } from '../../storage/backup/state';
import {
  archiveTwinInsulin,
  dropOutdatedTwins,
  mergeIntoNoteTwins,
  mergeIntoTwins,
  sortEntriesById,
  type Twin,
} from '../../storage/backup/twins';
import type { Database, Sql, Topic } from '../../storage/database';
import { heldTwins, newestSeq } from '../../storage/importHeld';
import { allMedications } from '../../storage/medications';
import { MIGRATIONS } from '../../storage/migrations';
import { readSettings } from '../../storage/settings';
import { restoreReminders } from '../reminders/edit';
import {
  forEachPage,
  type OnProgress,
  partOf,
  UNFINISHED,
  withScratchDiary,
  writeBackup,
} from './backupFile';

export interface RestoreReport {
  /** Entries and diary notes. */
  added: number;
  /** Those that the backup had in a later version. */
  updated: number;
  setsReminders: boolean;
}

/** A restore under way is a file with this name, and then the highest `seq` that the diary had before it. */
const UNDER_WAY = 'restoring-';
const COPIED_BYTES = 2 ** 20;
/** The diary's entries on these many days are read at once, to be compared with a backup's. */
const DAYS_COMPARED = 16;
/** Identical rows lie close together, so only the entries that were matched last need be remembered. */
const MATCHES_REMEMBERED = 20_000;

const TOPICS: Topic[] = ['entries', 'medications', 'settings', 'reminders', 'backup'];

export const isRestoreUnderWay = (name: string): boolean => name.startsWith(UNDER_WAY);

export async function hasRestoreUnderWay(files: BackupFiles): Promise<boolean> {
  return (await files.list()).some(isRestoreUnderWay);
}

export async function abandonRestore(files: BackupFiles): Promise<void> {
  for (const name of (await files.list()).filter(isRestoreUnderWay)) await files.remove(name);
}

/** From here on the restore is finished whatever happens, at the next start if need be. */
export function commitToRestore(files: BackupFiles, name: string, heldSeq: number): Promise<void> {
  return files.rename(name, UNDER_WAY + heldSeq);
}

/** Puts a checked backup under `name` in today's format. An older one goes through the diary's own migrations. */
export async function stageBackup(
  files: BackupFiles,
  file: ByteSource,
  { format, createdAt }: BackupSummary,
  name: string,
  onProgress?: OnProgress,
): Promise<void> {
  if (format === MIGRATIONS.length) {
    return files.write(name, async (write) => {
      for (let start = 0; start < file.size; start += COPIED_BYTES)
        await write(await file.read(start, COPIED_BYTES));
    });
  }
  const fill = (sql: Sql): Promise<unknown> =>
    forEachPage(files, file, async (page, progress) => {
      await addPage(sql, page);
      onProgress?.(progress);
    });
  await withScratchDiary(files, format, fill, (db) => writeBackup(db, files, { name, createdAt }));
}

/**
 * Adds what the diary lacks, in one write for each page. Running it twice does no harm. Only the entries up
 * to `heldSeq` can stand for a backup's entry with another id, as they do when a CSV file brought them.
 */
export async function mergeBackup(
  db: Database,
  files: BackupFiles,
  file: ByteSource,
  heldSeq: number,
  onProgress?: OnProgress,
): Promise<RestoreReport> {
  const report = { added: 0, updated: 0, setsReminders: false };
  const takesSettings = heldSeq === 0 || !(await db.read(readSettings)).onboarded;
  const medicationIds: Record<string, string> = {};
  let matched = new Set<number>();

  async function addMedications(sql: Sql, page: Page): Promise<void> {
    const [held, restored] = [await allMedications(sql), await rowsOf<Medication>(sql, page)];
    const isIn = (medications: Medication[], id: string): boolean => medications.some((one) => one.id === id);
    const others = held.filter(({ id }) => !isIn(restored, id));
    const skipped: number[] = [];
    for (const medication of restored) {
      const [twin] = isIn(held, medication.id) ? [] : twinsOf(medication, others);
      if (!twin) continue;
      medicationIds[medication.id] = twin.id;
      skipped.push(medication.place);
      if ([medication, ...twinsOf(medication, restored)].every(({ archived }) => archived))
        await archiveTwinInsulin(sql, twin.id);
    }
    await addPage(sql, { ...page, skipped });
  }

  async function twinsIn(page: IncomingPage): Promise<Twin[]> {
    const { heldSeqs, twins, unknown } = await db.read((sql) => sortEntriesById(sql, page));
    if (unknown.length === 0) return twins;
    const taken = [...heldSeqs, ...twins.map(([, seq]) => seq)].map((seq) => claimOn(seq));
    matched = new Set([...matched, ...taken].slice(-MATCHES_REMEMBERED));
    for (const [, entries] of groups(unknown, (entry) => Math.floor(dayOf(entry) / DAYS_COMPARED))) {
      for (const [{ place }, seq] of await db.read((sql) => heldTwins(sql, entries, heldSeq, matched)))
        twins.push([place, seq]);
    }
    return twins;
  }

  async function addEntries(sql: Sql, page: IncomingPage, twins: Twin[]): Promise<void> {
    if (heldSeq > 0) report.updated += await takeLaterEdits(sql, page);
    await withoutHealthQueue(sql, async () => {
      await mergeIntoTwins(sql, page, twins);
      report.added += await addPage(sql, { ...page, skipped: twins.map(([place]) => place) });
    });
  }

  async function add(sql: Sql, page: IncomingPage, twins: Twin[]): Promise<unknown> {
    switch (page.table) {
      case 'medications':
        return addMedications(sql, page);
      case 'entries':
        return addEntries(sql, page, twins);
      case 'earlier_values': {
        const outdated = await dropOutdatedTwins(sql, page, heldSeq);
        report.added = Math.max(0, report.added - outdated);
        report.updated += outdated;
        return addPage(sql, page);
      }
      case 'diary_notes': {
        const skipped = await mergeIntoNoteTwins(sql, page);
        report.updated += await takeLaterEdits(sql, page);
        return (report.added += await addPage(sql, { ...page, skipped }));
      }
      case 'reminders':
        return (report.setsReminders = await restoreReminders(sql, await remindersIn(sql, page)));
      case 'report_options':
      case 'settings':
        return takesSettings && addPage(sql, page);
      default:
        return addPage(sql, page);
    }
  }

  try {
    await forEachPage(files, file, async (read, progress) => {
      const page: IncomingPage = { ...read, medicationIds };
      const twins = page.table === 'entries' && heldSeq > 0 ? await twinsIn(page) : [];
      // A screen must know an insulin before it meets a dose of it. The rest can wait for the end.
      await db.write(page.table === 'medications' ? ['medications'] : [], (sql) => add(sql, page, twins));
      onProgress?.(progress);
    });
  } finally {
    await db.write(TOPICS, async () => {}).catch(() => {});
  }
  return report;
}

async function finish(
  db: Database,
  files: BackupFiles,
  onProgress?: OnProgress,
): Promise<RestoreReport | null> {
  const name = (await files.list()).find(isRestoreUnderWay);
  if (!name) return null;
  const report = await mergeBackup(
    db,
    files,
    await files.read(name),
    Number(name.slice(UNDER_WAY.length)),
    onProgress,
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
  return db.longJob(() => finish(db, files, onProgress));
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
    await finish(db, files).catch(async (error: unknown) => {
      if (failureCause(error) !== 'unknown') throw error;
      await abandonRestore(files);
    });
    const staging = summary.format === MIGRATIONS.length ? 0 : 0.5;
    await stageBackup(files, file, summary, UNFINISHED, partOf(onProgress, 0, staging));
    const heldSeq = await db.read(newestSeq);
    await commitToRestore(files, UNFINISHED, heldSeq);
    if (isOffPhone && heldSeq === 0)
      await db.write([], (sql) => recordRestoredBackup(sql, summary.createdAt));
    return (await finish(db, files, partOf(onProgress, staging, 1)))!;
  });
}

export async function isDiaryEmpty(db: Database): Promise<boolean> {
  return (await db.read(newestSeq)) === 0;
}
