import { groups } from 'd3-array';
import type { Amount } from '../charts/amounts';
import { type EntryOrNote, isDiaryNote } from '../diaryNote';
import { isolate, type Wording } from '../format';
import type { Low } from '../lows';
import type { Medication } from '../medication';
import { HOUR_MS, type Moment, startOfMinute } from '../time';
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
    const own = entries.filter(({ medicationId }) => medicationId === id);
    const units = totalOf(own, kind, medications);
    return units === null ? [] : { amount: kind, text: `${isolate(name)} ${format.dose(units)}` };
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

/** "19:20 70 g · Fiasp 7 units". */
export function leadUpLineText({ format }: Wording, { moment, parts }: LeadUpLine): string {
  return `${format.time(moment)} ${parts.map(({ text }) => text).join(' · ')}`;
}
