import { group } from 'd3-array';
import type { Context, EntryValues } from '../entry';
import { MINUTE_MS } from '../time';

/** An entry with its time and values, as they are or as they were before an edit. */
export type HeldValues = [
  atMs: number,
  glucoseMgdl: number | null,
  carbsGrams: number | null,
  insulinUnits: number | null,
  medicationId: string | null,
  entryId: string,
  context: Context | null,
  note: string,
];

export interface SortedRows {
  fresh: EntryValues[];
  /** By their entry's id, the rows with a note or context that it lacks. */
  fuller: Map<string, EntryValues>;
  /** How many rows have a note other than their entry's. */
  otherNotes: number;
}

const minuteOf = (atMs: number): number => Math.floor(atMs / MINUTE_MS);

/** The minutes, counted from 1970, in which these rows may be held. */
export function minutesOf(rows: EntryValues[]): number[] {
  return [...new Set(rows.map(({ atMs }) => minuteOf(atMs)))];
}

/** To six places, because spreadsheets drop what is finer. */
function keyOf(atMs: number, glucose: number | null, carbs: number | null, units: number | null): string {
  return `${minuteOf(atMs)} ${glucose} ${carbs?.toFixed(6)} ${units?.toFixed(6)}`;
}

/** For two times in one minute. A spreadsheet rounds a time to the second, or drops its seconds. */
function isSameTime(oneMs: number, otherMs: number): boolean {
  return Math.abs(oneMs - otherMs) < 1000 || oneMs % MINUTE_MS === 0 || otherMs % MINUTE_MS === 0;
}

/** Tells a file's new rows from those whose time and values are held already. */
export function sortRows(
  rows: EntryValues[],
  held: HeldValues[],
  mayBeSameInsulin: (fileId: string, heldId: string) => boolean,
): SortedRows {
  const sorted: SortedRows = { fresh: rows, fuller: new Map(), otherNotes: 0 };
  if (held.length === 0) return sorted;
  const heldByKey = group(held, (values) => keyOf(values[0], values[1], values[2], values[3]));

  sorted.fresh = rows.filter((row) => {
    const { atMs, glucoseMgdl, carbsGrams, insulinUnits, medicationId, context, note } = row;
    const alike = heldByKey.get(keyOf(atMs, glucoseMgdl, carbsGrams, insulinUnits)) ?? [];
    const isMatch = ({ 0: heldMs, 4: heldId }: HeldValues): boolean =>
      isSameTime(atMs, heldMs) && (!medicationId || !heldId || mayBeSameInsulin(medicationId, heldId));
    const isTwin = (values: HeldValues): boolean =>
      values[6] === context && values[7] === note && isMatch(values);
    if (alike.some(isTwin)) return false;
    const match = alike.find(isMatch);
    if (!match) return true;

    const { 5: entryId, 6: heldContext, 7: heldNote } = match;
    const keptNote = heldNote || sorted.fuller.get(entryId)?.note;
    if (note && keptNote && note !== keptNote) sorted.otherNotes++;
    if ((note && !keptNote) || (context && !heldContext && !sorted.fuller.has(entryId))) {
      sorted.fuller.set(entryId, row);
    }
    return false;
  });
  return sorted;
}

/** One reading that came by two routes. */
export const SAME_READING = { underMs: MINUTE_MS, underMsInHealthStore: 50_000, withinMgdl: 2 };
