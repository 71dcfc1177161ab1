import { CSV_OPENING, csvLines } from '../../domain/csv/lines';
import { dayOf, isoDate } from '../../domain/time';
import { momentNow } from '../../domain/zone';
import type { CsvFiles } from '../../platform/files/csvFiles.types';
import { entryCount, forEachCsvPage } from '../../storage/csv';
import type { Diary } from '../diary';
import { changeSettings } from '../settings';
import { countUse } from '../sideEffects';

/** Writes the whole diary, as it stands at one moment, and offers the file. Resolves to its entry count. */
export async function exportCsv(
  diary: Diary,
  files: Pick<CsvFiles, 'create'>,
  onProgress: (progress: number) => void = () => {},
): Promise<number> {
  const now = momentNow(diary.clock);
  const file = await files.create(`glucose-diary-${isoDate(dayOf(now))}.csv`);
  let written = 0;
  await diary.db.read(async (sql) => {
    const total = await entryCount(sql);
    await file.append(CSV_OPENING);
    await forEachCsvPage(sql, async (rows) => {
      await file.append(csvLines(rows));
      written += rows.length;
      onProgress(written / Math.max(total, 1));
    });
  });
  await file.share();
  // A diary that can no longer be written to must still be able to leave.
  await changeSettings(diary, { lastExport: now.atMs }).catch(() => {});
  countUse(diary, 'csvExported');
  return written;
}
