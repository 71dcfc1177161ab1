import { sum } from 'd3-array';
import {
  planInsulins,
  planRestore,
  type RestoreCounts,
  startComparison,
  type StoredRow,
} from '../../domain/sameEntry';
import { type Day, dayOf } from '../../domain/time';
import { addPage, type AnyPage } from '../../storage/backup/addPages';
import {
  areEmpty,
  forEachTablePage,
  dropRemindersOfFormerInsulins,
  saveInsulin,
  storedInsulins,
} from '../../storage/backup/profile';
import type { Database, Sql } from '../../storage/database';
import { dropUnusedInsulins, forgetChanges, forgetImport, undoneImports } from '../../storage/imports';
import { readSettings } from '../../storage/settings';
import {
  daysWithHistory,
  fingerprint,
  inBatches,
  namedInsulins,
  readRows,
  renameEntries,
  rowsPerDay,
  saveRows,
  withNeighbours,
  withoutHealthQueue,
} from '../../storage/storedRows';
import { takeBack } from '../csv/undoImport';
import type { OnProgress } from './backupFile';

// Adds a backup, opened as a temporary diary, to the user's diary. Running either step twice does no harm.

type InsulinIds = Record<string, string>;

/** All but the entries and diary notes. Resolves to the diary's id for each insulin that it has under another. */
export function mergeProfile(db: Database, backup: Database, { isRepair = false } = {}): Promise<InsulinIds> {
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
      await dropRemindersOfFormerInsulins(sql);
    }
    for (const table of ['health_samples', 'import_answers', 'undone_imports']) await copy(table);
    return ids;
  });
}

/** Adds a page of rows that need no comparing. Resolves to how many were valid and new. */
export function addRowPage(db: Database, page: AnyPage, insulinIds: InsulinIds): Promise<number> {
  return db.write([], (sql) => withoutHealthQueue(sql, () => addPage(sql, page, insulinIds)));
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
async function counterparts(
  sql: Sql,
  backup: Database,
  rows: StoredRow[],
  days: Day[],
): Promise<StoredRow[]> {
  const formerDays = rows.flatMap(({ former }) => former).map(dayOf);
  const near = await readRows(sql, { days: withNeighbours([...days, ...formerDays]) });
  const missing = new Set(rows.map(({ id }) => id));
  const ids = near.map(({ id }) => id).filter((id) => !missing.has(id));
  for (const { id } of near) missing.delete(id);
  const elsewhere = new Map(
    (await backup.read((from) => readRows(from, { ids }))).map((row) => [row.id, row.state]),
  );
  return near
    .filter(({ id, state }) => (state === 'deleted' ? !elsewhere.has(id) : elsewhere.get(id) !== 'live'))
    .concat(await readRows(sql, { ids: [...missing] }));
}

/** Entries and diary notes, a few days in each write, so that a Save passes between them. */
export async function mergeRows(
  db: Database,
  backup: Database,
  { insulinIds, keepsDeleted }: { insulinIds: InsulinIds; keepsDeleted: boolean },
  onProgress: OnProgress,
): Promise<RestoreCounts> {
  // The backup may be older than an Undo import, which removed those rows and forgot which of them were deleted.
  const undoneBefore = await backup.read(undoneImports);
  for (const id of (await db.read(undoneImports)).filter((one) => !undoneBefore.includes(one)))
    await (keepsDeleted ? takeBack(backup, id) : backup.write([], (sql) => forgetImport(sql, id)));

  // A row can only have a duplicate near the diary's days, unless it once had another time. The rest are copied.
  const backupDays = await backup.read(rowsPerDay);
  const nearDays = new Set(withNeighbours((await db.read(rowsPerDay)).map(({ day }) => day)));
  const editedDays = new Set(await backup.read(daysWithHistory));
  const needsComparing = ({ day }: { day: Day }): boolean => nearDays.has(day) || editedDays.has(day);
  const counts = { added: 0, updated: 0, removed: 0, notesTooLong: 0 };
  const comparison = startComparison(await db.read(namedInsulins));
  const allRows = sum(backupDays, ({ count }) => count);
  let doneRows = 0;
  const advance = (rows: number): void => onProgress((doneRows += rows) / allRows);

  for (const batch of inBatches(backupDays.filter(needsComparing))) {
    // Days that are alike in both need nothing, as when a backup is restored on the phone that made it.
    const unedited = batch.days.filter((day) => !editedDays.has(day));
    const [ours, theirs] = await Promise.all(
      [db, backup].map((one) => one.read((sql) => fingerprint(sql, unedited))),
    );
    const days = ours === theirs ? batch.days.filter((day) => editedDays.has(day)) : batch.days;
    const rows = await rowsOn(backup, days, insulinIds);
    await db.write([], async (sql) => {
      const existing = await counterparts(sql, backup, rows, days);
      const plan = planRestore(rows, existing, comparison, keepsDeleted);
      await saveRows(sql, plan.saved);
      await forgetChanges(sql, plan.saved);
      await renameEntries(sql, plan.renamed);
      for (const name of ['added', 'updated', 'removed', 'notesTooLong'] as const)
        counts[name] += plan.counts[name];
    });
    advance(batch.count);
  }

  async function copyPage(page: AnyPage): Promise<void> {
    counts.added += await addRowPage(db, page, insulinIds);
    advance(page.count);
  }
  const newDays = backupDays.filter((one) => !needsComparing(one)).map(({ day }) => day);
  const where = `deleted_at IS NULL AND local_day IN (${newDays.join()})`;
  if (newDays.length > 0)
    for (const table of ['entries', 'diary_notes']) await forEachTablePage(backup, table, copyPage, where);

  await db.write([], (sql) => dropUnusedInsulins(sql));
  return counts;
}
