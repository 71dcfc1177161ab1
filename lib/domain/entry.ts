import { VALID_GRAMS } from './carbs';
import { VALID_MGDL } from './glucose';
import { characterCount, NOTE_MAX } from './note';
import { DAY_MS, MINUTE_MS, type Moment } from './time';

export const CONTEXTS = ['fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'night', 'other'] as const;
export type Context = (typeof CONTEXTS)[number];

export type EntrySource = 'manual' | 'health' | 'csv';

export const VALID_UNITS = { min: 0.5, max: 100 } as const;
export const FUTURE_ALLOWANCE_MS = 5 * MINUTE_MS;
/** Days are counted from 1970, and stay positive at every offset from its second day on. */
const EARLIEST_MS = DAY_MS;

/** A day with more imported readings than this, each with nothing but its glucose, is from a sensor. */
export const SENSOR_DAY_READINGS = 24;

export interface EntryValues extends Moment {
  glucoseMgdl: number | null;
  context: Context | null;
  carbsGrams: number | null;
  insulinUnits: number | null;
  medicationId: string | null;
  note: string;
}

export interface Entry extends EntryValues {
  id: string;
  source: EntrySource;
  createdAt: number;
  updatedAt: number;
}

export type EntryProblem =
  | 'empty'
  | 'inFuture'
  | 'tooOld'
  | 'glucoseOutOfRange'
  | 'carbsOutOfRange'
  | 'insulinOutOfRange'
  | 'medicationMissing'
  | 'noteTooLong';

/** False for null, and true for NaN. */
export function isOutside(value: number | null, { min, max }: { min: number; max: number }): boolean {
  return value !== null && !(value >= min && value <= max);
}

/** Checks an entry, whether it was typed, imported or synced. */
export function entryProblems(values: EntryValues, nowMs: number): EntryProblem[] {
  const { atMs, glucoseMgdl, carbsGrams, insulinUnits, medicationId, note } = values;
  const problems: EntryProblem[] = [];
  if (atMs > nowMs + FUTURE_ALLOWANCE_MS) problems.push('inFuture');
  if (atMs < EARLIEST_MS) problems.push('tooOld');
  if (isOutside(glucoseMgdl, VALID_MGDL)) problems.push('glucoseOutOfRange');
  if (isOutside(carbsGrams, VALID_GRAMS)) problems.push('carbsOutOfRange');
  if (isOutside(insulinUnits, VALID_UNITS)) problems.push('insulinOutOfRange');
  if (insulinUnits !== null && medicationId === null) problems.push('medicationMissing');
  if (note.length > NOTE_MAX && characterCount(note) > NOTE_MAX) problems.push('noteTooLong');
  if (glucoseMgdl === null && carbsGrams === null && insulinUnits === null) problems.push('empty');
  return problems;
}
