import { CSV_OPENING, csvLines, isNoteRow } from '../../domain/csv/ownFormat';
import { MAX_FILE_BYTES } from '../../domain/csv/table';
import { dayOf, isoDate } from '../../domain/time';
import { momentNow } from '../../domain/zone';
import type { CsvFiles, OutgoingFile } from '../../platform/files/csvFiles.types';
import { BEFORE_ALL_ROWS, type CsvKey, csvRowsAfter } from '../../storage/backup/csvRows';
import { entriesStored } from '../../storage/backup/damage';
import type { OnProgress } from '../backup/backupFile';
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
export async function writeCsv(
  diary: Pick<Diary, 'db' | 'clock'>,
  files: Pick<CsvFiles, 'create'>,
  onProgress?: OnProgress,
  maxBytes: number = MAX_FILE_BYTES,
): Promise<CsvExport> {
  const { db, clock } = diary;
  const written: CsvExport = { entries: 0, notes: 0, parts: [] };
  const encoder = new TextEncoder();
  let bytesLeft = -1;

  async function append(text: string): Promise<void> {
    const { length } = encoder.encode(text);
    if (length > bytesLeft) {
      const suffix = written.parts.length > 0 ? `-part-${written.parts.length + 1}` : '';
      written.parts.push(
        await files.create(`glucose-diary-${isoDate(dayOf(momentNow(clock)))}${suffix}.csv`),
      );
      await written.parts.at(-1)!.append(CSV_OPENING);
      bytesLeft = maxBytes - encoder.encode(CSV_OPENING).length;
    }
    await written.parts.at(-1)!.append(text);
    bytesLeft -= length;
  }

  const total = await db.read(entriesStored);
  let hasChanged = false;
  const stopListening = db.onChange((topics) => (hasChanged ||= topics.includes('entries')));
  try {
    for (let after: CsvKey | null = BEFORE_ALL_ROWS; after && !hasChanged;) {
      const start: CsvKey = after;
      const { rows, last } = await db.read((sql) => csvRowsAfter(sql, start));
      await append(csvLines(rows));
      const notes = rows.filter(isNoteRow).length;
      written.notes += notes;
      written.entries += rows.length - notes;
      onProgress?.(written.entries / Math.max(total, 1));
      if (!(after = last)) return written;
    }
  } finally {
    stopListening();
  }
  // Start again after a Save, which may have moved an entry into or out of the pages already written.
  return writeCsv(diary, files, onProgress, maxBytes);
}

export async function shareCsv({ parts }: CsvExport): Promise<void> {
  for (const part of parts) await part.share();
}

/** Writes the whole diary and opens the share sheet. */
export async function exportCsv(
  diary: Diary,
  files: Pick<CsvFiles, 'create'>,
  onProgress?: OnProgress,
): Promise<CsvExport> {
  const written = await onWholeDiary(diary.db, () => writeCsv(diary, files, onProgress));
  await shareCsv(written);
  countUse(diary, 'csvExported');
  return written;
}
