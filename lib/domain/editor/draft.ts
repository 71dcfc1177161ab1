import { type CarbUnit, toGrams } from '../carbs';
import { parseDecimal } from '../decimal';
import type { Context, Entry } from '../entry';
import type { Formatter, Units } from '../format';
import { toMgdl } from '../glucose';
import { type Clock, MINUTE_MS, type Moment } from '../time';
import { momentIn, momentNow, momentOfWallTime } from '../zone';

export const DOSE_FIELDS = ['insulin', 'secondInsulin'] as const;
export type DoseField = (typeof DOSE_FIELDS)[number];
export type AmountField = 'glucose' | 'carbs' | DoseField;
export type EditorField = AmountField | 'note' | 'time';

export interface Amount {
  text: string;
  /** The value behind a text that may be shown rounded. The next key replaces it. */
  exact: number | null;
}

export const NO_AMOUNT: Amount = { text: '', exact: null };

/** What is in the editor. It is stored as JSON: a new field needs a default in storage/draft.ts. */
export interface Draft extends Record<AmountField, Amount> {
  /** The stored entry that is being edited, and the second dose that was logged with it. */
  original: Entry | null;
  secondOriginal: Entry | null;
  /** Its texts are in these units, whatever the settings have become since. */
  units: Units;
  /** Null means the moment of Save. */
  moment: Moment | null;
  pickedContext: Context | null;
  reminderContext: Context | null;
  reminderMedicationId: string | null;
  medicationIds: Record<DoseField, string | null>;
  hasSecondInsulin: boolean;
  note: string;
}

export function blankDraft({ glucoseUnit, carbUnit, gramsPerBU }: Units): Draft {
  return {
    original: null,
    secondOriginal: null,
    units: { glucoseUnit, carbUnit, gramsPerBU },
    moment: null,
    glucose: NO_AMOUNT,
    pickedContext: null,
    reminderContext: null,
    reminderMedicationId: null,
    carbs: NO_AMOUNT,
    insulin: NO_AMOUNT,
    secondInsulin: NO_AMOUNT,
    medicationIds: { insulin: null, secondInsulin: null },
    hasSecondInsulin: false,
    note: '',
  };
}

function shownAs(exact: number | null, toText: (value: number) => string): Amount {
  return exact === null ? NO_AMOUNT : { text: toText(exact), exact };
}

function isDoseAlone({ glucoseMgdl, context, carbsGrams, note }: Entry): boolean {
  return (glucoseMgdl ?? context ?? carbsGrams ?? note) === '';
}

/** Two insulins logged together open together. `doses` are all at the entry's instant, itself too, oldest first. */
export function draftOf(entry: Entry, doses: Entry[], format: Formatter): Draft {
  const place = doses.findIndex(({ id }) => id === entry.id);
  const before = isDoseAlone(entry) ? doses[place - 1] : undefined;
  const after = place < 0 ? undefined : doses.slice(place + 1).find(isDoseAlone);
  const [original, second = null] = before ? [before, entry] : [entry, after];
  return {
    ...blankDraft(format),
    original,
    secondOriginal: second,
    moment: { atMs: original.atMs, offsetMin: original.offsetMin },
    glucose: shownAs(original.glucoseMgdl, format.glucose),
    pickedContext: original.context,
    carbs: shownAs(original.carbsGrams, format.carbs),
    insulin: shownAs(original.insulinUnits, format.number),
    secondInsulin: shownAs(second?.insulinUnits ?? null, format.number),
    medicationIds: { insulin: original.medicationId, secondInsulin: second?.medicationId ?? null },
    hasSecondInsulin: second !== null,
    note: original.note,
  };
}

export function originalsOf({ original, secondOriginal }: Draft): Entry[] {
  return [original, secondOriginal].filter((entry) => entry !== null);
}

/** In mg/dL, grams or units. Null where the field is empty, and NaN where it holds no number. */
export function valueOf(draft: Draft, field: AmountField): number | null {
  const amount = draft[field];
  if (amount.exact !== null || amount.text.trim() === '') return amount.exact;
  const typed = parseDecimal(amount.text) ?? NaN;
  if (field === 'glucose') return toMgdl(typed, draft.units.glucoseUnit);
  return field === 'carbs' ? toGrams(typed, draft.units) : typed;
}

/** Whether the user chose this dose's medication, as against a reminder or the stored entry. */
export function isMedicationPicked(draft: Draft, field: DoseField): boolean {
  const stored = field === 'insulin' ? draft.original : draft.secondOriginal;
  return ![null, stored?.medicationId, draft.reminderMedicationId].includes(draft.medicationIds[field]);
}

/** Whether closing the editor would lose anything. */
export function isChanged(draft: Draft): boolean {
  const { original, secondOriginal } = draft;
  const pairs = [
    [draft.moment?.atMs, original?.atMs],
    [valueOf(draft, 'glucose'), original?.glucoseMgdl],
    [draft.pickedContext, original?.context],
    [valueOf(draft, 'carbs'), original?.carbsGrams],
    [valueOf(draft, 'insulin'), original?.insulinUnits],
    [valueOf(draft, 'secondInsulin'), secondOriginal?.insulinUnits],
    [draft.note, original?.note ?? ''],
  ];
  return (
    pairs.some(([now, before]) => (now ?? null) !== (before ?? null)) ||
    DOSE_FIELDS.some((field) => isMedicationPicked(draft, field))
  );
}

/** Longer than any valid value, so the cap never turns a wrong number into an acceptable one. */
const MOST_CHARACTERS = 7;

export const BACKSPACE = '<';

/** A digit or the decimal mark replaces a value that was not typed, as on a calculator. */
export function withKey({ text, exact }: Amount, key: string): Amount {
  if (key === BACKSPACE) return { text: text.slice(0, -1), exact: null };
  const typed = exact === null ? text : '';
  const needsZero = typed === '' && !/\d/.test(key);
  return { text: typed.length >= MOST_CHARACTERS ? typed : `${needsZero ? '0' : typed}${key}`, exact: null };
}

/** Keeps the quantity: 36 g becomes 3.0 BU, never 36 BU. */
export function withCarbUnit(draft: Draft, carbUnit: CarbUnit, formatIn: (units: Units) => Formatter): Draft {
  const units = { ...draft.units, carbUnit };
  const grams = valueOf(draft, 'carbs');
  return {
    ...draft,
    units,
    carbs: Number.isNaN(grams) ? draft.carbs : shownAs(grams, formatIn(units).carbs),
  };
}

export function withMedication(draft: Draft, field: DoseField, id: string | null): Draft {
  return { ...draft, medicationIds: { ...draft.medicationIds, [field]: id } };
}

/** A picked time is on the phone's clock, except for an entry logged abroad, which keeps its own. */
export function withWallTime(draft: Draft, wallMs: number, clock: Clock): Draft {
  const zone = clock.timeZone();
  const { original } = draft;
  const { offsetMin } = draft.moment ?? momentNow(clock);
  const atMs = wallMs - offsetMin * MINUTE_MS;
  const wasAbroad = original && momentIn(zone, original.atMs).offsetMin !== original.offsetMin;
  // In the hour that autumn repeats, a correction stays on its own side of the clock change.
  const keepsOffset = wasAbroad || momentIn(zone, atMs).offsetMin === offsetMin;
  return { ...draft, moment: keepsOffset ? { atMs, offsetMin } : momentOfWallTime(zone, wallMs) };
}
