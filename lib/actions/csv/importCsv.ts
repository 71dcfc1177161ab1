import { secondOf, withoutHeld } from '../../domain/csv/duplicates';
import { readEntries } from '../../domain/csv/entries';
import type { ImportReport } from '../../domain/csv/report';
import type { ByteSource } from '../../domain/csv/table';
import { newestSeq, valuesHeldIn } from '../../storage/csv';
import { insertEntries } from '../../storage/entries';
import type { Diary } from '../diary';
import { importedIds } from '../importedIds';
import { countUse } from '../sideEffects';
import { fileMedications } from './fileMedications';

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
    let [imported, alreadyPresent] = [0, 0];

    const rules = { clock, medicationId: medications.idOf };
    const leftovers = await readEntries(file, rules, async (entries, progress) => {
      const held =
        seqBefore > 0 ? await valuesHeldIn(sql, [...new Set(entries.map(secondOf))], seqBefore) : [];
      const fresh = withoutHeld(entries, held, medications.mayBeSame);
      await medications.saveUsedBy(fresh);
      await insertEntries(sql, withIds(fresh), 'csv', clock.nowMs());
      imported += fresh.length;
      alreadyPresent += entries.length - fresh.length;
      onProgress(progress);
    });
    return { imported, alreadyPresent, ...leftovers };
  });
  countUse(diary, 'csvImported');
  return report;
}
