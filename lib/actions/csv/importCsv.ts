import { isDiaryNote } from '../../domain/csv/days';
import type { ImportReport } from '../../domain/csv/report';
import type { Sql } from '../../storage/database';
import { insertEntries } from '../../storage/entries';
import {
  fillInEntry,
  insertDiaryNotes,
  markUnfinished,
  markWhole,
  rememberAnswers,
} from '../../storage/imports';
import { putMedication } from '../../storage/medications';
import type { Diary } from '../diary';
import { idsUnder, newImportId } from '../importedIds';
import { countUse } from '../sideEffects';
import { type Batch, compareFile } from './compareFile';
import { headerKey, openQuestion, type ReadFile } from './readFile';
import { IMPORT_TOPICS, ROWS_PER_WRITE, takeBack, takeBackUnfinished } from './undoImport';

/** Each is two statements, where any number of new rows is one. */
const ADDITIONS_PER_WRITE = 50;

/**
 * Stores what is new, in many short writes so that a Save never waits long. It is still all or nothing: a failure
 * takes it back at once, and a kill at the next start. `onProgress` may throw, to cancel.
 */
export async function importCsv(
  diary: Diary,
  read: ReadFile,
  onProgress?: (progress: number) => void,
): Promise<ImportReport> {
  const question = openQuestion(read);
  if (question) throw question;
  const { db, clock } = diary;
  const importId = newImportId(diary.newId);
  const withIds = idsUnder(importId);
  const saved = new Set<string>();
  let hasBegun = false;

  // No topic, so that no screen reads half an import again after each write.
  async function write(work: (sql: Sql) => Promise<void>): Promise<void> {
    await db.write([], async (sql) => {
      if (!hasBegun) await markUnfinished(sql, importId, clock.nowMs());
      await work(sql);
    });
    hasBegun = true;
  }

  async function store({ fresh, additions, medications, progress }: Batch): Promise<void> {
    for (let start = 0; start < fresh.length; start += ROWS_PER_WRITE) {
      const rows = withIds(fresh.slice(start, start + ROWS_PER_WRITE));
      const used = new Set(rows.map(({ medicationId }) => medicationId));
      const notes = rows.filter(isDiaryNote);
      await write(async (sql) => {
        for (const medication of medications.added) {
          if (used.has(medication.id) && !saved.has(medication.id)) await putMedication(sql, medication);
        }
        await insertEntries(
          sql,
          rows.filter((row) => !isDiaryNote(row)),
          'csv',
          clock.nowMs(),
        );
        if (notes.length > 0) await insertDiaryNotes(sql, notes, clock.nowMs());
      });
      for (const id of used) if (id !== null) saved.add(id);
      onProgress?.(progress);
    }
    for (let start = 0; start < additions.length; start += ADDITIONS_PER_WRITE) {
      await write(async (sql) => {
        for (const addition of additions.slice(start, start + ADDITIONS_PER_WRITE)) {
          await fillInEntry(sql, importId, addition, clock.nowMs());
        }
      });
    }
    onProgress?.(progress);
  }

  const report = await db.longJob(async () => {
    await takeBackUnfinished(db);
    try {
      const found = await compareFile(diary, read, importId, store);
      const header = read.contents.isOwn ? '' : headerKey(read.table);
      await db.write(IMPORT_TOPICS, async (sql) => {
        if (hasBegun) await markWhole(sql, importId, found.imported);
        if (header) await rememberAnswers(sql, header, read.answers);
      });
      return found;
    } catch (error) {
      // If this fails too, the import stays marked as unfinished, and the next start tries again.
      if (hasBegun) await takeBack(db, importId).catch(() => {});
      throw error;
    }
  });
  countUse(diary, 'csvImported');
  return report;
}
