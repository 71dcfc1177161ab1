import { type CarbUnit, toGrams } from '../carbs';
import { parseDecimal } from '../decimal';
import type { Context, Entry } from '../entry';
import type { Formatter, Units } from '../format';
import { toMgdl } from '../glucose';
import { MINUTE_MS, type Moment } from '../time';
import { momentIn, momentOfWallTime } from '../zone';

export const DOSE_FIELDS = ['insulin', 'secondInsulin'] as const;
export type DoseField = (typeof DOSE_FIELDS)[number];
export type AmountField = 'glucose' | 'carbs' | DoseField;
export type EditorField = AmountField | 'note';

/** Past this age a draft is no longer taken to be about "now". */
export const DRAFT_FRESH_MS = 15 * MINUTE_MS;

export interface Amount {
  text: string;
  /** The value behind a text that the user did not type, which may be shown rounded. Typing drops it. */
  exact: number | null;
}

const NO_AMOUNT: Amount = { text: '', exact: null };

/** What is in the editor. It is stored as JSON, so a change of shape needs a migration. */
export interface Draft extends Record<AmountField, Amount> {
  original: Entry | null;
  /** Its texts are in these units, whatever the settings have become since. */
  units: Units;
  /** Null means the moment of Save. */
  moment: Moment | null;
  pickedContext: Context | null;
  reminderContext: Context | null;
  medicationIds: Record<DoseField, string | null>;
  hasSecondInsulin: boolean;
  note: string;
}

function shownAs(exact: number | null | undefined, toText: (value: number) => string): Amount {
  return exact === null || exact === undefined ? NO_AMOUNT : { text: toText(exact), exact };
}

export function startDraft(original: Entry | null, format: Formatter): Draft {
  const { glucoseUnit, carbUnit, gramsPerBU } = format;
  return {
    original,
    units: { glucoseUnit, carbUnit, gramsPerBU },
    moment: original && { atMs: original.atMs, offsetMin: original.offsetMin },
    glucose: shownAs(original?.glucoseMgdl, format.glucose),
    pickedContext: original?.context ?? null,
    reminderContext: null,
    carbs: shownAs(original?.carbsGrams, format.carbs),
    insulin: shownAs(original?.insulinUnits, format.number),
    secondInsulin: NO_AMOUNT,
    medicationIds: { insulin: original?.medicationId ?? null, secondInsulin: null },
    hasSecondInsulin: false,
    note: original?.note ?? '',
  };
}

/** In mg/dL, grams or units. Null where the field is empty, and NaN where it holds no number. */
export function valueOf(draft: Draft, field: AmountField): number | null {
  const amount = draft[field];
  if (amount.exact !== null || amount.text.trim() === '') return amount.exact;
  const typed = parseDecimal(amount.text) ?? NaN;
  if (field === 'glucose') return toMgdl(typed, draft.units.glucoseUnit);
  return field === 'carbs' ? toGrams(typed, draft.units) : typed;
}

/** Whether closing the editor would lose anything. */
export function isChanged(draft: Draft): boolean {
  const { original, medicationIds } = draft;
  const pairs = [
    [draft.moment?.atMs, original?.atMs],
    [valueOf(draft, 'glucose'), original?.glucoseMgdl],
    [draft.pickedContext, original?.context],
    [valueOf(draft, 'carbs'), original?.carbsGrams],
    [valueOf(draft, 'insulin'), original?.insulinUnits],
    [medicationIds.insulin, original?.medicationId],
    [valueOf(draft, 'secondInsulin') ?? medicationIds.secondInsulin, null],
    [draft.note, original?.note ?? ''],
  ];
  return pairs.some(([now, before]) => (now ?? null) !== (before ?? null));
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

export function withoutDose(draft: Draft, field: DoseField): Draft {
  return {
    ...draft,
    [field]: NO_AMOUNT,
    medicationIds: { ...draft.medicationIds, [field]: null },
    hasSecondInsulin: draft.hasSecondInsulin && field !== 'secondInsulin',
  };
}

/** A picked time is on the phone's clock, except for an entry logged abroad, which keeps its own. */
export function withWallTime(draft: Draft, wallMs: number, timeZone: string): Draft {
  const { original } = draft;
  const wasAbroad = original && momentIn(timeZone, original.atMs).offsetMin !== original.offsetMin;
  const moment = wasAbroad
    ? { atMs: wallMs - original.offsetMin * MINUTE_MS, offsetMin: original.offsetMin }
    : momentOfWallTime(timeZone, wallMs);
  return { ...draft, moment };
}
