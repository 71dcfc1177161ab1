import type { EntryValues } from '../entry';
import type { Clock } from '../time';
import { dependsOnOrder, findDateOrder, timeOfRow } from './dateOrder';
import type { DateOrder } from './dates';
import { CsvRefusal } from './refusal';
import { HIGHEST_MMOL, readRow, type RowRules, type SkipReason } from './row';
import { type ByteSource, readTable } from './table';
import { momentOn } from './timestamp';

/** Nobody corrects this many by hand, and a phone has to hold the list. */
const MOST_SKIPPED = 100_000;

export interface SkippedRow {
  row: number;
  reason: SkipReason;
}

export interface Leftovers {
  /** In the file's order. */
  skipped: SkippedRow[];
  unreadColumns: string[];
}

/**
 * Hands the file's valid entries to `take` a chunk at a time. A `CsvRefusal` can come after the last
 * chunk, so whatever `take` does must be undone if this rejects.
 */
export async function readEntries(
  file: ByteSource,
  { clock, medicationId }: { clock: Clock } & Pick<RowRules, 'medicationId'>,
  take: (entries: EntryValues[], progress: number) => Promise<void>,
): Promise<Leftovers> {
  const [nowMs, timeZone] = [clock.nowMs(), clock.timeZone()];
  const leftovers: Leftovers = { skipped: [], unreadColumns: [] };
  let order: DateOrder | undefined;
  let highestMgdl = 0;

  await readTable(file, async ({ header, rows, progress }) => {
    const rules = { header, nowMs, medicationId };
    const entries: EntryValues[] = [];
    const times = rows.map((row) => timeOfRow(row, header));
    if (!order && times.some(dependsOnOrder)) order = await findDateOrder(file);
    rows.forEach((row, index) => {
      const time = times[index];
      const day = time?.[order ?? 'dayFirst'] ?? null;
      const values = readRow(row, time && day !== null ? momentOn(day, time, timeZone) : null, rules);
      if (typeof values === 'string') leftovers.skipped.push({ row: row.number, reason: values });
      else {
        entries.push(values);
        highestMgdl = Math.max(highestMgdl, values.glucoseMgdl ?? 0);
      }
    });
    if (leftovers.skipped.length > MOST_SKIPPED)
      throw new CsvRefusal('tooManySkipped', { ...leftovers.skipped[0] });
    leftovers.unreadColumns = header.unreadColumns;
    await take(entries, progress);
  });

  // In a file kept in mmol/L, a whole 22 passes for mg/dL by itself.
  const inMmol = leftovers.skipped.find(({ reason }) => reason === 'glucoseInMmol');
  if (inMmol && highestMgdl > 0 && highestMgdl <= HIGHEST_MMOL) {
    throw new CsvRefusal('glucoseInMmol', { row: inMmol.row });
  }
  return leftovers;
}
