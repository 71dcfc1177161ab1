import { toGrams } from '../carbs';
import { parseDecimal } from '../decimal';
import type { DiaryNote, EntryOrNote } from '../diaryNote';
import { type Context, type Entry, isOutside } from '../entry';
import type { Formatter, Units } from '../format';
import { type GlucoseRange, rangeOf, toMgdl, VALID_MGDL } from '../glucose';
import { linesOf } from '../note';
import type { Moment } from '../time';

export const DOSE_FIELDS = ['insulin', 'secondInsulin'] as const;
export type DoseField = (typeof DOSE_FIELDS)[number];
export type AmountField = 'glucose' | 'carbs' | DoseField;
/** From the top of the form down. */
export const EDITOR_FIELDS = ['time', 'glucose', 'carbs', ...DOSE_FIELDS, 'note'] as const;
export type EditorField = (typeof EDITOR_FIELDS)[number];

export interface Amount {
  text: string;
  /** The value behind a text that may be shown rounded. The next key replaces it. */
  exact: number | null;
}

export const NO_AMOUNT: Amount = { text: '', exact: null };

/** One number of the sum in Carbs. */
export interface CarbTerm extends Amount {
  meal?: {
    note: string;
    /** False if the note had the meal's name already, so that taking the meal out leaves the name. */
    wroteNote: boolean;
    /** The carbs of a stored entry, which may be of several meals. */
    isStored?: boolean;
  };
}

/** A time that is being typed. */
export interface TypedTime {
  text: string;
  half: 'AM' | 'PM' | null;
  /** Null where the draft's moment already follows the text. */
  problem: 'timeMissing' | 'notATime' | 'halfMissing' | null;
}

/** What is in the editor. It is stored as JSON: a new field needs a default in storage/draft.ts. */
export interface Draft extends Record<AmountField, Amount> {
  /** The stored entry that is being edited, and the second dose that was logged with it. */
  original: Entry | null;
  secondOriginal: Entry | null;
  /** Which of those two rows was tapped. Delete takes only that one. */
  isSecondOpened: boolean;
  /** The diary note that is being edited, in place of an entry. */
  originalNote: DiaryNote | null;
  /** The units of the typed amounts, even if the settings have changed since. */
  units: Units;
  /** Null means the moment of Save. */
  moment: Moment | null;
  /** The time that a new entry for another day opened with. */
  presetAtMs: number | null;
  typedTime: TypedTime | null;
  /** The terms of a sum before its last one, which is `carbs` and takes the keys. */
  addedCarbs: CarbTerm[];
  carbs: CarbTerm;
  pickedContext: Context | null;
  reminderContext: Context | null;
  reminderMedicationId: string | null;
  medicationIds: Record<DoseField, string | null>;
  hasSecondInsulin: boolean;
  note: string;
  /** The text that a new draft opened with. Closing loses nothing while the note is still that. */
  presetNote: string;
  /** Lines from a chip, a reminder or the stored note that name no meal. A meal's name or a tag never joins one. */
  addedLines: string[];
}

export function blankDraft({ glucoseUnit, carbUnit, gramsPerBU }: Units): Draft {
  return {
    original: null,
    secondOriginal: null,
    isSecondOpened: false,
    originalNote: null,
    units: { glucoseUnit, carbUnit, gramsPerBU },
    moment: null,
    presetAtMs: null,
    typedTime: null,
    glucose: NO_AMOUNT,
    pickedContext: null,
    reminderContext: null,
    reminderMedicationId: null,
    addedCarbs: [],
    carbs: NO_AMOUNT,
    insulin: NO_AMOUNT,
    secondInsulin: NO_AMOUNT,
    medicationIds: { insulin: null, secondInsulin: null },
    hasSecondInsulin: false,
    note: '',
    presetNote: '',
    addedLines: [],
  };
}

function shownAs(exact: number | null, toText: (value: number) => string): Amount {
  return exact === null ? NO_AMOUNT : { text: toText(exact), exact };
}

function isDoseAlone({ glucoseMgdl, context, carbsGrams, note }: Entry): boolean {
  return glucoseMgdl === null && context === null && carbsGrams === null && note === '';
}

/** Two doses logged together open together. `doses` are the entries with insulin at this entry's instant, oldest first. */
export function draftOf(entry: Entry, doses: Entry[], format: Formatter): Draft {
  const place = doses.findIndex(({ id }) => id === entry.id);
  const before = isDoseAlone(entry) ? doses[place - 1] : undefined;
  const after = place < 0 ? undefined : doses.slice(place + 1).find(isDoseAlone);
  const [original, second = null] = before ? [before, entry] : [entry, after];
  const lines = linesOf(original.note);
  const mealNames = original.carbsGrams === null ? '' : (lines.shift() ?? '');
  return {
    ...blankDraft(format),
    original,
    secondOriginal: second,
    isSecondOpened: second === entry,
    moment: { atMs: original.atMs, offsetMin: original.offsetMin },
    glucose: shownAs(original.glucoseMgdl, format.glucose),
    pickedContext: original.context,
    carbs: {
      ...shownAs(original.carbsGrams, format.carbs),
      meal: { note: mealNames, wroteNote: true, isStored: true },
    },
    insulin: shownAs(original.insulinUnits, format.number),
    secondInsulin: shownAs(second?.insulinUnits ?? null, format.number),
    medicationIds: { insulin: original.medicationId, secondInsulin: second?.medicationId ?? null },
    hasSecondInsulin: second !== null,
    note: original.note,
    addedLines: lines,
  };
}

export function draftOfNote(originalNote: DiaryNote, units: Units): Draft {
  const { atMs, offsetMin, note } = originalNote;
  return { ...blankDraft(units), originalNote, moment: { atMs, offsetMin }, note, addedLines: linesOf(note) };
}

/** Null for a new entry. */
export function storedOf({ original, originalNote }: Draft): EntryOrNote | null {
  return original ?? originalNote;
}

/** The row that was tapped to open the editor. Null for a new entry. */
export function openedRow(draft: Draft): EntryOrNote | null {
  return draft.isSecondOpened ? draft.secondOriginal : storedOf(draft);
}

export function originalsOf({ original, secondOriginal }: Draft): Entry[] {
  return [original, secondOriginal].filter((entry) => entry !== null);
}

export function carbTerms({ addedCarbs, carbs }: Pick<Draft, 'addedCarbs' | 'carbs'>): CarbTerm[] {
  return [...addedCarbs, carbs];
}

/** In mg/dL, grams or units. Null where it is empty, and NaN where it holds no number. */
export function amountValue({ text, exact }: Amount, field: AmountField, units: Units): number | null {
  if (exact !== null || text.trim() === '') return exact;
  const typed = parseDecimal(text) ?? NaN;
  if (field === 'glucose') return toMgdl(typed, units.glucoseUnit);
  return field === 'carbs' ? toGrams(typed, units) : typed;
}

/** As `amountValue`, with carbs added up. A sum may end in a +, but has no other gap. */
export function valueOf(draft: Draft, field: AmountField): number | null {
  const last = amountValue(draft[field], field, draft.units);
  if (field !== 'carbs' || draft.addedCarbs.length === 0) return last;
  const sum = draft.addedCarbs.reduce(
    (total, term) => total + (amountValue(term, field, draft.units) ?? NaN),
    last ?? 0,
  );
  // Rounds away floating-point error: 0.1 + 0.2 is not quite 0.3.
  return Number(sum.toPrecision(12));
}

/** Null until the field holds a reading that could be saved. */
export function validGlucose(draft: Draft): number | null {
  const mgdl = valueOf(draft, 'glucose');
  return isOutside(mgdl, VALID_MGDL) ? null : mgdl;
}

export function glucoseRange(draft: Draft): GlucoseRange | undefined {
  const mgdl = validGlucose(draft);
  return mgdl === null ? undefined : rangeOf(mgdl, draft.units.glucoseUnit);
}

/** Whether the user chose this dose's insulin, and it did not come from a reminder or the stored entry. */
export function isMedicationPicked(draft: Draft, field: DoseField): boolean {
  const stored = field === 'insulin' ? draft.original : draft.secondOriginal;
  return ![null, stored?.medicationId, draft.reminderMedicationId].includes(draft.medicationIds[field]);
}

/** Whether closing the editor would lose anything. */
export function isChanged(draft: Draft): boolean {
  const { original, secondOriginal } = draft;
  const stored = storedOf(draft);
  const pairs = [
    [draft.moment?.atMs, stored?.atMs ?? draft.presetAtMs],
    [draft.typedTime?.text ?? '', ''],
    [valueOf(draft, 'glucose'), original?.glucoseMgdl],
    [draft.pickedContext, original?.context],
    [valueOf(draft, 'carbs'), original?.carbsGrams],
    [valueOf(draft, 'insulin'), original?.insulinUnits],
    [valueOf(draft, 'secondInsulin'), secondOriginal?.insulinUnits],
    [draft.note, stored?.note ?? draft.presetNote],
  ];
  return (
    pairs.some(([now, before]) => (now ?? null) !== (before ?? null)) ||
    DOSE_FIELDS.some((field) => isMedicationPicked(draft, field))
  );
}

/** Longer than any valid value, so the cap never turns a wrong number into an acceptable one. */
const MOST_CHARACTERS = 7;

export const BACKSPACE = '<';
export const PLUS = '+';

/**
 * A digit or the decimal mark replaces a value that was not typed, as on a calculator. A + is typed and then
 * refused, since ignoring it would turn 4 + 2 into 42.
 */
export function withKey({ text, exact }: Amount, key: string): Amount {
  if (key === BACKSPACE) return { text: text.slice(0, -1), exact: null };
  if (key === PLUS) return { text: text + key, exact: null };
  const typed = exact === null ? text : '';
  const needsZero = typed === '' && !/\d/.test(key);
  return { text: typed.length >= MOST_CHARACTERS ? typed : `${needsZero ? '0' : typed}${key}`, exact: null };
}

export function withMedication(draft: Draft, field: DoseField, id: string | null): Draft {
  return { ...draft, medicationIds: { ...draft.medicationIds, [field]: id } };
}
