import { bisector } from 'd3-array';
import type { Amount } from '../charts/amounts';
import { foreignOffset, joinWords } from '../diary/words';
import type { Context, EntryValues } from '../entry';
import { type Formatter, isolate } from '../format';
import type { Medication } from '../medication';
import type { InstantSpan, Moment } from '../time';

const byTime = bisector(({ atMs }: Moment) => atMs);

/** `moments` are oldest first. */
export function momentsWithin<Item extends Moment>(moments: Item[], { fromMs, toMs }: InstantSpan): Item[] {
  return moments.slice(byTime.left(moments, fromMs), byTime.right(moments, toMs));
}

/** Grams or units. Null where the entry has none of that kind. */
export function amountOf(entry: EntryValues, amount: Amount, medications: Medication[]): number | null {
  const { carbsGrams, insulinUnits, medicationId } = entry;
  if (amount === 'carbs') return carbsGrams;
  if (insulinUnits === null) return null;
  return medications.find(({ id }) => id === medicationId)?.kind === amount ? insulinUnits : null;
}

/** The sum of one amount. Null, not zero, where no entry has it. */
export function totalOf(entries: EntryValues[], amount: Amount, medications: Medication[]): number | null {
  let total: number | null = null;
  for (const entry of entries) {
    const value = amountOf(entry, amount, medications);
    if (value !== null) total = (total ?? 0) + value;
  }
  return total;
}

/** A total of carbs or insulin in words, such as "Carbs 45 g". */
export interface AmountLine {
  amount: Amount;
  text: string;
}

/** A text that gives a time, then "UTC+9" if the phone's zone had another offset at that moment. */
export function withOffset(text: string, moment: Moment, timeZone: string | undefined): string {
  return timeZone ? joinWords([text, foreignOffset(moment, timeZone)], ' ') : text;
}

/** Users' text on one line, cut short if it is long, and safe to stand beside a number. */
export function excerpt(text: string, mostLetters = 100): string {
  const letters = Array.from(text.replaceAll('\n', ', '));
  return isolate(letters.slice(0, mostLetters).join('')) + (letters.length > mostLetters ? '…' : '');
}

/** "142 mg/dL, In range", or "162 mg/dL, Over target, in range 70–180" where a context's target is missed. */
export function spokenGlucose(format: Formatter, mgdl: number, context: Context | null = null): string {
  return `${format.glucoseWithUnit(mgdl)}, ${format.spokenStatus(mgdl, context)}`;
}
