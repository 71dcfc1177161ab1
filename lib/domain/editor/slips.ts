import { type Dose, wholeDoses } from '../doses';
import type { Entry, EntryValues } from '../entry';
import type { InsulinKind, Medication } from '../medication';
import { quantile } from '../quantile';
import { DAY_MS, HOUR_MS, type InstantSpan, MINUTE_MS, type Moment } from '../time';

const USUAL_MGDL = { min: 40, max: 400 };
const REPEAT_WITHIN_MS: Record<InsulinKind, number> = { rapid: 15 * MINUTE_MS, basal: 6 * HOUR_MS };
const HABIT_MS = 90 * DAY_MS;
const DOSES_FOR_A_HABIT = 20;
/** With few doses to go by, 2 units and then 5 is no surprise. */
const LEAST_JUMP_UNITS = 10;
const MOST_FIRST_RAPID_UNITS = 30;

/** A valid value that is more often a typing mistake than true. Save asks about it, and never refuses it. */
export type Slip =
  | { kind: 'glucoseLow' | 'glucoseHigh'; mgdl: number }
  | { kind: 'largeDose' | 'largeFirstDose'; name: string; parts: number[] }
  | { kind: 'repeatedDose'; name: string; parts: number[]; other: Moment };

/** The part of the diary whose doses `slipsIn` needs. Later doses count too, for an entry that is filed late. */
export function doseHistorySpan(atMs: number): InstantSpan {
  return { fromMs: atMs - HABIT_MS, toMs: atMs + HABIT_MS };
}

function glucoseSlips({ glucoseMgdl: mgdl }: EntryValues, original?: Entry): Slip[] {
  if (mgdl === null || mgdl === original?.glucoseMgdl) return [];
  if (mgdl < USUAL_MGDL.min) return [{ kind: 'glucoseLow', mgdl }];
  return mgdl > USUAL_MGDL.max ? [{ kind: 'glucoseHigh', mgdl }] : [];
}

function isLarge(units: number, kind: InsulinKind, usual: number[]): boolean {
  if (usual.length === 0) return kind === 'rapid' && units > MOST_FIRST_RAPID_UNITS;
  if (usual.length >= DOSES_FOR_A_HABIT) return units > 2 * quantile(usual, 0.95)!;
  const largest = Math.max(...usual);
  return units > 2 * largest && units >= largest + LEAST_JUMP_UNITS;
}

function dosesIn(entries: EntryValues[]): Pick<Dose, 'atMs' | 'units' | 'medicationId'>[] {
  return entries.flatMap(({ atMs, insulinUnits: units, medicationId }) =>
    units === null || medicationId === null ? [] : { atMs, units, medicationId },
  );
}

/** The entries replace the originals. What an edit leaves as it was is not asked about again. */
export function slipsIn(
  entries: EntryValues[],
  originals: Entry[],
  history: Dose[],
  medications: Medication[],
): Slip[] {
  const slips = entries.flatMap((entry, index) => glucoseSlips(entry, originals[index]));
  for (const { atMs, units, parts, medicationId } of wholeDoses(dosesIn(entries))) {
    const medication = medications.find(({ id }) => id === medicationId);
    if (!medication) continue;
    const { name, kind } = medication;
    const before = wholeDoses(dosesIn(originals)).find((dose) => dose.medicationId === medicationId);
    const others = wholeDoses(
      history.filter(
        (dose) => dose.medicationId === medicationId && !originals.some(({ id }) => id === dose.entryId),
      ),
    );
    const other = others.findLast((dose) => Math.abs(dose.atMs - atMs) <= REPEAT_WITHIN_MS[kind]);
    if (other && atMs !== before?.atMs) slips.push({ kind: 'repeatedDose', name, parts, other });
    const usual = others.map((dose) => dose.units);
    if (units !== before?.units && isLarge(units, kind, usual))
      slips.push({ kind: usual.length > 0 ? 'largeDose' : 'largeFirstDose', name, parts });
  }
  return slips;
}
