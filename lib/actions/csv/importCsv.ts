import type { ImportReport } from '../../domain/csv/report';
import { hasNumbers, type StoredRow } from '../../domain/sameEntry';
import type { Sql } from '../../storage/database';
import { type EntryToInsert, insertEntries } from '../../storage/entries';
import { forgetImport, markUnfinished, markWhole, rememberAnswers, saveChanges } from '../../storage/imports';
import { allMedications, putMedication } from '../../storage/medications';
import { ROWS_PER_WRITE, saveRows } from '../../storage/storedRows';
import type { OnProgress } from '../backup/backupFile';
import type { Diary } from '../diary';
import { idsUnder, newImportId } from '../importedIds';
import { countUse } from '../sideEffects';
import { compareFile, missingInsulins } from './compareFile';
import { headerKey, openQuestion, type ReadFile } from './readFile';
import { IMPORT_TOPICS, takeBack, takeBackUnfinished } from './undoImport';

async function insertRows(sql: Sql, rows: EntryToInsert[], nowMs: number): Promise<void> {
  await insertEntries(sql, rows.filter(hasNumbers), 'csv', nowMs);
  const history = { externalId: null, createdAt: nowMs, updatedAt: nowMs, former: [] };
  const asNote = (row: EntryToInsert): StoredRow =>
    // To SQLite a text that starts with a NUL is empty.
    ({ ...row, ...history, source: 'csv', state: 'live', note: row.note.replace(/^\0/, '\ufffd') });
  await saveRows(sql, rows.filter((row) => !hasNumbers(row)).map(asNote));
}

async function store(
  { db, clock }: Diary,
  read: ReadFile,
  importId: string,
  onProgress?: OnProgress,
): Promise<ImportReport> {
  const newInsulins = missingInsulins(read, await db.read(allMedications), importId);
  // A screen must know an insulin before it meets a dose of it.
  await db.write(newInsulins.length > 0 ? ['medications'] : [], async (sql) => {
    await markUnfinished(sql, importId, clock.nowMs());
    for (const insulin of newInsulins) await putMedication(sql, insulin);
  });

  const withIds = idsUnder(importId);
  let changed = 0;
  // These writes name no topic, so that no screen reads half an import again after each.
  const report = await compareFile(db, read, { importId, newInsulins }, async ({ compare, progress }) => {
    const added = await db.write([], async (sql) => {
      const plan = await compare(sql);
      await saveChanges(sql, importId, plan.changes);
      changed += plan.changes.length;
      return withIds(plan.added);
    });
    for (let start = 0; start < added.length; start += ROWS_PER_WRITE) {
      onProgress?.(progress);
      await db.write([], (sql) => insertRows(sql, added.slice(start, start + ROWS_PER_WRITE), clock.nowMs()));
    }
    onProgress?.(progress);
  });

  const header = read.contents.isOwn ? '' : headerKey(read.table);
  await db.write(IMPORT_TOPICS, async (sql) => {
    // An import that did nothing leaves the one before it to be undone.
    if (report.imported + changed > 0) await markWhole(sql, importId, report.imported);
    else await forgetImport(sql, importId);
    if (header) await rememberAnswers(sql, header, read.answers);
  });
  return report;
}

/**
 * Stores what is new, in many short writes so that a Save never waits long. It is still all or nothing: a failure
 * takes it back at once, and a kill at the next start. `onProgress` may throw, to cancel.
 */
export async function importCsv(
  diary: Diary,
  read: ReadFile,
  onProgress?: OnProgress,
): Promise<ImportReport> {
  const question = openQuestion(read);
  if (question) throw question;
  const importId = newImportId(diary.newId);
  const report = await diary.db.longJob(async () => {
    await takeBackUnfinished(diary.db);
    return store(diary, read, importId, onProgress).catch(async (error: unknown) => {
      // If this fails too, the import stays marked as unfinished, and the next start tries again.
      await takeBack(diary.db, importId).catch(() => {});
      throw error;
    });
  });
  countUse(diary, 'csvImported');
  return report;
}
