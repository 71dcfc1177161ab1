import { minutesOf, sortRows } from '../../domain/csv/duplicates';
import { readEntries } from '../../domain/csv/entries';
import type { ImportReport } from '../../domain/csv/report';
import type { ByteSource } from '../../domain/csv/table';
import type { EntryValues } from '../../domain/entry';
import { newestSeq, valuesHeldIn } from '../../storage/csv';
import type { Sql } from '../../storage/database';
import { entryById, insertEntries, updateEntry } from '../../storage/entries';
import type { Diary } from '../diary';
import { importedIds } from '../importedIds';
import { countUse } from '../sideEffects';
import { fileMedications } from './fileMedications';

/** Gives a held entry the row's note and context, where it has none. */
async function fillIn(sql: Sql, id: string, row: EntryValues, nowMs: number): Promise<void> {
  const entry = (await entryById(sql, id))!;
  await updateEntry(
    sql,
    id,
    { ...entry, context: entry.context ?? row.context, note: entry.note || row.note },
    nowMs,
  );
}

/** All or nothing. A file that cannot be trusted as a whole rejects with a `CsvRefusal`. */
export async function importCsv(
  diary: Diary,
  file: ByteSource,
  onProgress: (progress: number) => void = () => {},
): Promise<ImportReport> {
  const { db, clock, newId } = diary;
  const report = await db.write(['entries', 'medications'], async (sql) => {
    const medications = await fileMedications(sql, newId);
    // Only what was there before counts as present, so identical rows of one file all come in.
    const seqBefore = await newestSeq(sql);
    const withIds = importedIds(newId);
    const counts = { imported: 0, alreadyPresent: 0, otherNotes: 0 };

    const rules = { clock, medicationId: medications.idOf };
    const leftovers = await readEntries(file, rules, async (entries, progress) => {
      const held = seqBefore > 0 ? await valuesHeldIn(sql, minutesOf(entries), seqBefore) : [];
      const { fresh, fuller, otherNotes } = sortRows(entries, held, medications.mayBeSame);
      await medications.saveUsedBy(fresh);
      await insertEntries(sql, withIds(fresh), 'csv', clock.nowMs());
      for (const [id, row] of fuller) await fillIn(sql, id, row, clock.nowMs());
      counts.imported += fresh.length;
      counts.alreadyPresent += entries.length - fresh.length;
      counts.otherNotes += otherNotes;
      onProgress(progress);
    });
    return { ...counts, ...leftovers };
  });
  countUse(diary, 'csvImported');
  return report;
}
