import { CSV_OPENING, csvLines, isNoteRow } from '../../domain/csv/ownFormat';
import { MAX_FILE_BYTES } from '../../domain/csv/table';
import { dayOf, isoDate } from '../../domain/time';
import { momentNow } from '../../domain/zone';
import type { CsvFiles, OutgoingFile } from '../../platform/files/csvFiles.types';
import { type CsvKey, type CsvPage, csvRowsAfter } from '../../storage/backup/csvRows';
import { entriesStored } from '../../storage/backup/damage';
import { type OnProgress, untilUnchanged } from '../backup/backupFile';
import { onWholeDiary } from '../backup/copies';
import type { Diary } from '../diary';
import { countUse } from '../sideEffects';

export interface CsvExport {
  entries: number;
  notes: number;
  /** More than one where a single file would be too large to import. */
  parts: OutgoingFile[];
}

/** Writes the whole diary as it stands at one moment. For use inside a long job. */
export function writeCsv(
  { db, clock }: Pick<Diary, 'db' | 'clock'>,
  files: Pick<CsvFiles, 'create'>,
  onProgress?: OnProgress,
  maxBytes: number = MAX_FILE_BYTES,
): Promise<CsvExport> {
  const name = `glucose-diary-${isoDate(dayOf(momentNow(clock)))}`;
  const bytesIn = (text: string): number => new TextEncoder().encode(text).length;
  // A Save may move an entry into or out of the pages already written.
  return untilUnchanged(db, 'entries', async (hasChanged) => {
    const [total, parts] = [await db.read(entriesStored), [] as OutgoingFile[]];
    let [entries, notes, bytesLeft] = [0, 0, -1];
    for (let after: CsvKey | null = [0, 0, 0]; after && !hasChanged();) {
      const { rows, last }: CsvPage = await db.read((sql) => csvRowsAfter(sql, after!));
      let text = csvLines(rows);
      if ((bytesLeft -= bytesIn(text)) < 0) {
        const suffix = parts.length > 0 ? `-part-${parts.length + 1}` : '';
        parts.push(await files.create(`${name}${suffix}.csv`));
        text = CSV_OPENING + text;
        bytesLeft = maxBytes - bytesIn(text);
      }
      await parts.at(-1)!.append(text);
      const noteRows = rows.filter(isNoteRow).length;
      [entries, notes, after] = [entries + rows.length - noteRows, notes + noteRows, last];
      onProgress?.(entries / Math.max(total, 1));
    }
    return { entries, notes, parts };
  });
}

/** Writes the whole diary and opens the share sheet. */
export async function exportCsv(
  diary: Diary,
  files: Pick<CsvFiles, 'create'>,
  onProgress?: OnProgress,
): Promise<CsvExport> {
  const written = await onWholeDiary(diary.db, () => writeCsv(diary, files, onProgress));
  for (const part of written.parts) await part.share();
  countUse(diary, 'csvExported');
  return written;
}
