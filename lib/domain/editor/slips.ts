import { quantile } from 'd3-array';
import type { Dose } from '../doses';
import type { Entry, EntryValues } from '../entry';
import type { InsulinKind, Medication } from '../medication';
import { DAY_MS, HOUR_MS, type InstantSpan, MINUTE_MS, type Moment } from '../time';

const USUAL_MGDL = { min: 40, max: 400 };
const REPEAT_WITHIN_MS: Record<InsulinKind, number> = { rapid: 15 * MINUTE_MS, basal: 6 * HOUR_MS };
const HABIT_MS = 90 * DAY_MS;
const DOSES_FOR_A_HABIT = 20;

/** Something valid that is more often a slip of the thumb than true. It earns a question, never a refusal. */
export type Slip =
  | { kind: 'glucoseLow' | 'glucoseHigh'; mgdl: number }
  | { kind: 'largeDose'; name: string; units: number }
  | { kind: 'repeatedDose'; name: string; units: number; other: Moment };

/** The part of the diary whose doses `slipsIn` needs. */
export function doseHistorySpan(atMs: number): InstantSpan {
  return { fromMs: atMs - HABIT_MS, toMs: atMs + REPEAT_WITHIN_MS.basal };
}

function glucoseSlips({ glucoseMgdl: mgdl }: EntryValues, original?: Entry): Slip[] {
  if (mgdl === null || mgdl === original?.glucoseMgdl) return [];
  if (mgdl < USUAL_MGDL.min) return [{ kind: 'glucoseLow', mgdl }];
  return mgdl > USUAL_MGDL.max ? [{ kind: 'glucoseHigh', mgdl }] : [];
}

function isLarge(units: number, atMs: number, history: Dose[]): boolean {
  const habit = history.filter((dose) => dose.atMs <= atMs).map((dose) => dose.units);
  return habit.length >= DOSES_FOR_A_HABIT && units > 2 * quantile(habit, 0.95)!;
}

/** Each entry replaces the original at its index, and what an edit leaves untouched is not asked about again. */
export function slipsIn(
  entries: EntryValues[],
  originals: Entry[],
  history: Dose[],
  medications: Medication[],
): Slip[] {
  return entries.flatMap((entry, index) => {
    const before = originals[index];
    const slips = glucoseSlips(entry, before);
    const { atMs, insulinUnits: units, medicationId } = entry;
    const medication = medications.find(({ id }) => id === medicationId);
    if (units === null || !medication) return slips;

    const { name, kind } = medication;
    const isSameInsulin = medicationId === before?.medicationId;
    const doses = history.filter(
      (dose) => dose.medicationId === medicationId && !originals.some(({ id }) => id === dose.entryId),
    );
    const others: Moment[] = [
      ...entries.slice(0, index).filter((e) => e.medicationId === medicationId),
      ...doses,
    ];
    const other = others.findLast((dose) => Math.abs(dose.atMs - atMs) <= REPEAT_WITHIN_MS[kind]);
    if (other && !(isSameInsulin && atMs === before?.atMs))
      slips.push({ kind: 'repeatedDose', name, units, other });
    if (!(isSameInsulin && units === before?.insulinUnits) && isLarge(units, atMs, doses)) {
      slips.push({ kind: 'largeDose', name, units });
    }
    return slips;
  });
}
