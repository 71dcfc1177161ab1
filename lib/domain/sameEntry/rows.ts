import type { Entry, EntryValues } from '../entry';
import { characterCount } from '../note';
import type { Moment } from '../time';

// Values are matched, not whole rows, because two apps may group one meal's reading, carbs and dose differently.
export const NUMBERS = ['reading', 'carbs', 'dose'] as const;
export const PARTS = [...NUMBERS, 'note'] as const;
export type Part = (typeof PARTS)[number];

/** A value that was edited away or deleted. A note's `amount` is its length: deleted text is never kept. */
export interface FormerValue extends Moment {
  part: Part;
  amount: number;
  medicationId: string | null;
}

/** An entry, or a diary note if it has no number. One that is not `live` has only former values. */
export interface StoredRow extends Entry {
  /** `hidden` is a reading that format 1 stored twice. */
  state: 'live' | 'deleted' | 'hidden';
  externalId: string | null;
  former: FormerValue[];
}

/** A row of a file or of the health store has no id and no history. */
export interface Row extends EntryValues, Partial<Omit<StoredRow, keyof EntryValues>> {
  /** Whether a file gave no offset, so that the phone's zone was assumed. */
  isLocalTime?: boolean;
}

export const hasNumbers = (row: EntryValues): boolean =>
  (row.glucoseMgdl ?? row.carbsGrams ?? row.insulinUnits) !== null;

export const isEmpty = (row: EntryValues): boolean => !hasNumbers(row) && row.note === '';

/** Null if the row has no such value. */
export function amountOf(row: EntryValues, part: Part): number | null {
  if (part === 'note') return row.note === '' ? null : characterCount(row.note);
  return part === 'reading' ? row.glucoseMgdl : part === 'carbs' ? row.carbsGrams : row.insulinUnits;
}

const NO_VALUES = { glucoseMgdl: null, carbsGrams: null, insulinUnits: null, medicationId: null, note: '' };

export function copyPart(part: Part, from: Pick<EntryValues, keyof typeof NO_VALUES>, to: Row): void {
  if (part === 'reading') to.glucoseMgdl = from.glucoseMgdl;
  else if (part === 'carbs') to.carbsGrams = from.carbsGrams;
  else if (part === 'note') to.note = from.note;
  else [to.insulinUnits, to.medicationId] = [from.insulinUnits, from.medicationId];
}

export const removePart = (part: Part, row: Row): void => copyPart(part, NO_VALUES, row);

export const everHad = (row: Row, part: Part): boolean =>
  amountOf(row, part) !== null || (row.former?.some((value) => value.part === part) ?? false);

export const isEdited = ({ createdAt = 0, updatedAt = 0 }: Row): boolean => updatedAt > createdAt;

/** An import brought it, and the user has done nothing to it. */
export const isAsImported = (row: Row): boolean =>
  row.source !== 'manual' && row.state !== 'deleted' && !isEdited(row);

/** A reading with nothing else to it, as a sensor's are. */
export const isBare = (row: Row): boolean =>
  (row.context ?? row.carbsGrams ?? row.insulinUnits) === null && row.note === '' && !row.former?.length;

export interface Value extends FormerValue {
  row: Row;
  isFormer: boolean;
}

/** One part's present and former values. */
export function valuesOf(rows: Row[], part: Part): Value[] {
  const values: Value[] = [];
  for (const row of rows) {
    const { atMs, offsetMin, former } = row;
    const amount = amountOf(row, part);
    const medicationId = part === 'dose' ? row.medicationId : null;
    if (amount !== null) values.push({ row, part, atMs, offsetMin, amount, medicationId, isFormer: false });
    if (!former?.length) continue;
    for (const value of former) if (value.part === part) values.push({ ...value, row, isFormer: true });
  }
  return values;
}

export const isEqualValue = (one: FormerValue, other: FormerValue): boolean =>
  one.atMs === other.atMs && one.amount === other.amount && one.medicationId === other.medicationId;

export const hasEqualValues = (one: Row, other: Row): boolean =>
  one.atMs === other.atMs &&
  one.glucoseMgdl === other.glucoseMgdl &&
  one.carbsGrams === other.carbsGrams &&
  one.insulinUnits === other.insulinUnits &&
  one.medicationId === other.medicationId &&
  one.note === other.note;

export const differ = (one: StoredRow, other: StoredRow): boolean =>
  !hasEqualValues(one, other) ||
  one.context !== other.context ||
  one.updatedAt !== other.updatedAt ||
  one.former.length !== other.former.length;
