import { sum } from 'd3-array';
import type { Page } from '../../domain/backup/format';
import {
  planInsulins,
  planRestore,
  type RestoreCounts,
  startComparison,
  type StoredRow,
} from '../../domain/sameEntry';
import { type Day, dayOf } from '../../domain/time';
import {
  areEmpty,
  dropStaleReminders,
  rowsPerDay,
  saveInsulin,
  saveRestorePlan,
  storedInsulins,
} from '../../storage/backup/merge';
import { addPage, forEachTablePage } from '../../storage/backup/pages';
import type { Database, Sql } from '../../storage/database';
import { dropUnusedInsulins, forgetImport, undoneImports } from '../../storage/imports';
import { readSettings } from '../../storage/settings';
import { fingerprint, inBatches, namedInsulins, readRows, withNeighbours } from '../../storage/storedRows';
import { takeBack } from '../csv/undoImport';
import type { OnProgress } from './backupFile';

type InsulinIds = Record<string, string>;

/** All but the entries and diary notes. Resolves to the diary's id for each insulin that it has under another. */
function mergeProfile(db: Database, backup: Database, isRepair: boolean): Promise<InsulinIds> {
  // A screen must know an insulin before it meets a dose of it.
  return db.write(['medications'], async (sql) => {
    const { saved, ids } = planInsulins(await backup.read(storedInsulins), await storedInsulins(sql));
    for (const insulin of saved) await saveInsulin(sql, insulin);
    const copy = (table: string): Promise<void> =>
      forEachTablePage(backup, table, (page) => addPage(sql, page, ids));

    const { onboarded, targetSet } = await readSettings(sql);
    const takesSettings = !onboarded || (await areEmpty(sql, 'entries', 'diary_notes'));
    if (takesSettings) for (const table of ['settings', 'report_options']) await copy(table);
    // Under the custom set, having no target is the user's choice, unless damage took them.
    const takesTargets = isRepair || takesSettings || targetSet !== 'custom';
    if (takesTargets && (await areEmpty(sql, 'target_ranges'))) await copy('target_ranges');
    if (await areEmpty(sql, 'reminders')) {
      await copy('reminders');
      await dropStaleReminders(sql);
    }
    for (const table of ['health_samples', 'import_answers', 'undone_imports']) await copy(table);
    return ids;
  });
}

/** The backup's rows of these days, naming the diary's insulins. */
async function rowsOn(backup: Database, days: Day[], insulinIds: InsulinIds): Promise<StoredRow[]> {
  const found = await backup.read((sql) => readRows(sql, { days }));
  const rows = found.filter((row) => days.includes(dayOf(row)));
  for (const value of [...rows, ...rows.flatMap(({ former }) => former)])
    value.medicationId &&= insulinIds[value.medicationId] ?? value.medicationId;
  return rows;
}

/** The diary's rows that may be the same as these. One that the backup has on other days is compared there. */
async function rowsNear(sql: Sql, backup: Database, rows: StoredRow[], days: Day[]): Promise<StoredRow[]> {
  const formerDays = rows.flatMap(({ former }) => former).map(dayOf);
  const near = await readRows(sql, { days: withNeighbours([...days, ...formerDays]) });
  const missing = new Set(rows.map(({ id }) => id));
  const ids = near.map(({ id }) => id).filter((id) => !missing.has(id));
  for (const { id } of near) missing.delete(id);
  const inBackup = await backup.read((from) => readRows(from, { ids }));
  const elsewhere = new Map(inBackup.map((row) => [row.id, row.state]));
  return near
    .filter(({ id, state }) => (state === 'deleted' ? !elsewhere.has(id) : elsewhere.get(id) !== 'live'))
    .concat(await readRows(sql, { ids: [...missing] }));
}

/**
 * Adds a backup, opened as a temporary diary, a few days in each write so that a Save passes between them. Running
 * it twice does no harm. A restore brings deleted rows back, and a repair does not.
 */
export async function mergeBackup(
  db: Database,
  backup: Database,
  { isRepair }: { isRepair: boolean },
  onProgress: OnProgress,
): Promise<RestoreCounts> {
  const insulinIds = await mergeProfile(db, backup, isRepair);
  // The backup may be older than an Undo import, which removed those rows and forgot which of them were deleted.
  const undoneBefore = await backup.read(undoneImports);
  for (const id of (await db.read(undoneImports)).filter((one) => !undoneBefore.includes(one)))
    await (isRepair ? takeBack(backup, id) : backup.write([], (sql) => forgetImport(sql, id)));

  // A row can only have a duplicate near the diary's days, unless it once had another time. The rest are copied.
  const backupDays = await backup.read(rowsPerDay);
  const nearDays = new Set(withNeighbours((await db.read(rowsPerDay)).map(({ day }) => day)));
  const editedDays = new Set(backupDays.flatMap(({ day, isEdited }) => (isEdited ? day : [])));
  const needsComparing = ({ day }: { day: Day }): boolean => nearDays.has(day) || editedDays.has(day);
  const counts = { added: 0, updated: 0, removed: 0, notesTooLong: 0 };
  const comparison = startComparison(await db.read(namedInsulins));
  const allRows = sum(backupDays, ({ count }) => count);
  let doneRows = 0;
  const advance = (rows: number): void => onProgress((doneRows += rows) / allRows);

  for (const batch of inBatches(backupDays.filter(needsComparing))) {
    // Days that are alike in both need nothing, as when a backup is restored on the phone that made it.
    const unedited = batch.days.filter((day) => !editedDays.has(day));
    const summaryOf = (diary: Database): Promise<string> => diary.read((sql) => fingerprint(sql, unedited));
    const areAlike = (await summaryOf(db)) === (await summaryOf(backup));
    const days = areAlike ? batch.days.filter((day) => editedDays.has(day)) : batch.days;
    const rows = await rowsOn(backup, days, insulinIds);
    await db.write([], async (sql) => {
      const existing = await rowsNear(sql, backup, rows, days);
      const plan = planRestore(rows, existing, comparison, isRepair);
      await saveRestorePlan(sql, plan);
      for (const name of Object.keys(counts) as (keyof RestoreCounts)[]) counts[name] += plan.counts[name];
    });
    advance(batch.count);
  }

  async function copyPage(page: Page): Promise<void> {
    counts.added += await db.write([], (sql) => addPage(sql, page, insulinIds));
    advance(page.count);
  }
  const newDays = backupDays.filter((one) => !needsComparing(one)).map(({ day }) => day);
  const where = `local_day IN (${newDays.join()})`;
  if (newDays.length > 0)
    for (const table of ['entries', 'diary_notes']) await forEachTablePage(backup, table, copyPage, where);

  await db.write([], (sql) => dropUnusedInsulins(sql));
  return counts;
}
