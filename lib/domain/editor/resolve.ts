import { type Context, type EntryProblem, entryProblems, type EntryValues } from '../entry';
import type { Medication } from '../medication';
import type { Moment } from '../time';
import {
  type AmountField,
  type DoseField,
  type Draft,
  type EditorField,
  isMedicationPicked,
  originalsOf,
  valueOf,
} from './draft';

const DOSE_STEP = 0.5;

export type DraftProblem = EntryProblem | 'notANumber' | 'doseNotInSteps' | 'doseMissing';
export type ProblemPlace = EditorField | 'entry';
export type DraftProblems = Partial<Record<ProblemPlace, DraftProblem>>;

export interface Circumstances {
  now: Moment;
  suggestion: Context | null;
  medications: Medication[];
}

const PLACES: Partial<Record<EntryProblem, ProblemPlace>> = {
  empty: 'entry',
  inFuture: 'time',
  tooOld: 'time',
  glucoseOutOfRange: 'glucose',
  carbsOutOfRange: 'carbs',
  noteTooLong: 'note',
};

/** The entries that Save would store, one per insulin, and what stands in their way. */
export function resolveDraft(
  draft: Draft,
  { now, suggestion, medications }: Circumstances,
): { entries: EntryValues[]; problems: DraftProblems } {
  const { original } = draft;
  const problems: DraftProblems = {};

  function amount(field: AmountField): number | null {
    const value = valueOf(draft, field);
    if (Number.isNaN(value)) problems[field] = 'notANumber';
    return value;
  }

  function dose(field: DoseField): Pick<EntryValues, 'insulinUnits' | 'medicationId'> {
    const insulinUnits = amount(field);
    const medicationId = medications.find(({ id }) => id === draft.medicationIds[field])?.id ?? null;
    if (insulinUnits === null) {
      // Emptying a stored dose removes it, but a medication just picked has lost its number.
      if (medicationId !== null && isMedicationPicked(draft, field)) problems[field] = 'doseMissing';
      return { insulinUnits, medicationId: null };
    }
    const isTyped = !originalsOf(draft).some((stored) => stored.insulinUnits === insulinUnits);
    if (isTyped && insulinUnits % DOSE_STEP !== 0) problems[field] ??= 'doseNotInSteps';
    return { insulinUnits, medicationId };
  }

  const moment = draft.moment ?? now;
  const glucoseMgdl = amount('glucose');
  const main: EntryValues = {
    ...moment,
    glucoseMgdl,
    context: draft.pickedContext ?? (glucoseMgdl === null ? null : suggestion),
    carbsGrams: amount('carbs'),
    ...dose('insulin'),
    note: draft.note === original?.note ? draft.note : draft.note.trim(),
  };
  const secondDose = dose('secondInsulin');
  const parts: [DoseField, EntryValues][] = [['insulin', main]];
  if (secondDose.insulinUnits !== null) {
    const alone = { glucoseMgdl: null, context: null, carbsGrams: null, note: '' };
    if (main.insulinUnits === null) parts[0] = ['secondInsulin', { ...main, ...secondDose }];
    else parts.push(['secondInsulin', { ...moment, ...alone, ...secondDose }]);
  }

  for (const [doseField, values] of parts) {
    for (const problem of entryProblems(values, now.atMs)) {
      if (problem === 'empty' && Object.keys(problems).length > 0) continue;
      problems[PLACES[problem] ?? doseField] ??= problem;
    }
  }
  return { entries: parts.map(([, values]) => values), problems };
}
