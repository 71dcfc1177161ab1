import type { DiaryNoteValues } from '../diaryNote';
import { type Context, type EntryProblem, entryProblems, type EntryValues, VALID_UNITS } from '../entry';
import type { Medication } from '../medication';
import type { Moment } from '../time';
import {
  type AmountField,
  DOSE_FIELDS,
  type DoseField,
  type Draft,
  type EditorField,
  isMedicationPicked,
  originalsOf,
  PLUS,
  storedOf,
  type TypedTime,
  valueOf,
} from './draft';

const DOSE_STEP = 0.5;

export type DraftProblem =
  | EntryProblem
  | NonNullable<TypedTime['problem']>
  | 'notANumber'
  | 'onlyCarbsAddUp'
  | 'doseNotInSteps'
  | 'doseMissing'
  | 'doseTooLarge'
  | 'noteMissing';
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

/** The entries that Save would store, one per insulin, and the problems that prevent it. */
export function resolveDraft(
  draft: Draft,
  { now, suggestion, medications }: Circumstances,
): { entries: EntryValues[]; problems: DraftProblems } {
  const problems: DraftProblems = draft.typedTime?.problem ? { time: draft.typedTime.problem } : {};

  function amount(field: AmountField): number | null {
    const value = valueOf(draft, field);
    if (Number.isNaN(value))
      problems[field] = draft[field].text.includes(PLUS) ? 'onlyCarbsAddUp' : 'notANumber';
    return value;
  }

  function dose(field: DoseField): Pick<EntryValues, 'insulinUnits' | 'medicationId'> {
    const insulinUnits = amount(field);
    const medicationId = medications.find(({ id }) => id === draft.medicationIds[field])?.id ?? null;
    if (insulinUnits === null) {
      // Emptying a stored dose removes it, but an insulin that was just picked needs its units.
      if (medicationId !== null && isMedicationPicked(draft, field)) problems[field] = 'doseMissing';
      return { insulinUnits, medicationId: null };
    }
    if (insulinUnits > VALID_UNITS.max) problems[field] = 'doseTooLarge';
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
    note: draft.note === storedOf(draft)?.note ? draft.note : draft.note.trim(),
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

/** The draft as a diary note, whose time and text have the same limits as an entry's. */
export function resolveNote(draft: Draft, now: Moment): { note: DiaryNoteValues; problems: DraftProblems } {
  const { entries, problems } = resolveDraft(draft, { now, suggestion: null, medications: [] });
  const { atMs, offsetMin, note } = entries[0]!;
  const noteProblem = note.trim() === '' ? 'noteMissing' : problems.note;
  return {
    note: { atMs, offsetMin, note },
    problems: { ...(problems.time && { time: problems.time }), ...(noteProblem && { note: noteProblem }) },
  };
}

/** A new draft with text and no amount, which can be kept only as a diary note. */
export function isOnlyNote(draft: Draft): boolean {
  if (storedOf(draft) !== null || draft.note.trim() === '') return false;
  return (['glucose', 'carbs', ...DOSE_FIELDS] as const).every((field) => valueOf(draft, field) === null);
}
