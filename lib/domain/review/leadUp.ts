import { groups } from 'd3-array';
import type { Amount } from '../charts/amounts';
import { type EntryOrNote, isDiaryNote } from '../diaryNote';
import { doseWithParts } from '../doses';
import { isolate, type Wording } from '../format';
import type { Low } from '../lows';
import type { Medication } from '../medication';
import { dayOf, HOUR_MS, MINUTE_MS, type Moment, startOfMinute, wallMsOf } from '../time';
import { excerpt, momentsWithin, totalOf } from './logged';

export const LEAD_UP_MS = 12 * HOUR_MS;

/** What was logged in one minute. */
export interface LeadUpLine {
  moment: Moment;
  /** "70 g", "Fiasp 7 units", then the notes, which have no `amount`. */
  parts: { amount: Amount | null; text: string }[];
}

function partsOf(items: EntryOrNote[], medications: Medication[], { format }: Wording): LeadUpLine['parts'] {
  const entries = items.flatMap((item) => (isDiaryNote(item) ? [] : item));
  const carbs = totalOf(entries, 'carbs', medications);
  const doses = medications.flatMap(({ id, name, kind }) => {
    const parts = entries.flatMap((entry) => (entry.medicationId === id && entry.insulinUnits) || []);
    return parts.length > 0 ? { amount: kind, text: `${isolate(name)} ${doseWithParts(parts, format)}` } : [];
  });
  const notes = [...new Set(items.map(({ note }) => note))].filter(Boolean);
  return [
    ...(carbs ? [{ amount: 'carbs' as const, text: format.carbsWithUnit(carbs) }] : []),
    ...doses,
    ...notes.map((note) => ({ amount: null, text: excerpt(note) })),
  ];
}

/**
 * The doses, carbs and notes of the 12 hours before a low, newest first. `logged` is oldest first.
 * What was logged in the low's own minute followed its reading, and is left out.
 */
export function leadUpLines(
  wording: Wording,
  { start }: Low,
  logged: EntryOrNote[],
  medications: Medication[],
): LeadUpLine[] {
  const lowMs = startOfMinute(start.atMs);
  const earlier = momentsWithin(logged, { fromMs: lowMs - LEAD_UP_MS, toMs: lowMs - 1 });
  return groups(earlier, ({ atMs }) => startOfMinute(atMs))
    .map(([, items]) => ({ moment: items[0]!, parts: partsOf(items, medications, wording) }))
    .filter(({ parts }) => parts.length > 0)
    .reverse();
}

/** The notes that were logged from a low's first reading to its last, on one line. */
export function notesWithLow({ start, end }: Low, logged: EntryOrNote[]): string {
  const during = { fromMs: startOfMinute(start.atMs), toMs: startOfMinute(end.atMs) + MINUTE_MS - 1 };
  const notes = momentsWithin(logged, during).flatMap(({ note }) => note || []);
  return excerpt([...new Set(notes)].join('\n'));
}

/** Where a low's timeline starts, to take in the 12 hours before it. Null if the low's own day has them. */
export function overnightStart({ start, day }: Low): Moment | null {
  const atMs = start.atMs - LEAD_UP_MS - (wallMsOf(start) % HOUR_MS);
  const from = { atMs, offsetMin: start.offsetMin };
  return dayOf(from) < day ? from : null;
}

/** Null unless the route parameters hold an instant and an offset. */
export function momentParam({ atMs, offsetMin }: Record<string, unknown>): Moment | null {
  const isValid = /^\d{9,13}$/.test(String(atMs)) && /^-?\d{1,3}$/.test(String(offsetMin));
  return isValid ? { atMs: Number(atMs), offsetMin: Number(offsetMin) } : null;
}

/** "19:20 70 g · Fiasp 7 units". */
export function leadUpLineText({ format }: Wording, { moment, parts }: LeadUpLine): string {
  return `${format.time(moment)} ${parts.map(({ text }) => text).join(' · ')}`;
}
