import type { Context } from '../../entry';
import type { GlucoseUnit } from '../../glucose';
import type { InsulinKind, Medication } from '../../medication';
import type { Settings } from '../../settings';
import { wordsOf } from '../cells';
import type { CsvTexts } from '../refusal';

export type Source = 'diary' | 'libreView' | 'clarity' | 'mySugr' | 'table';

/** What else the user is told of a row. `atLimit` is a sensor's Low or High, and `otherMeasure` a weight or the like. */
export type Remark = 'noAmount' | 'atLimit' | 'otherMeasure' | 'controlTest';
/** Why a row, or in another app's file one value of it, is not imported. */
export type SkipReason = Exclude<keyof CsvTexts['skipped'], Remark>;

/** An insulin as the file knows it. The name is empty where it gives only the kind. */
export interface InsulinLabel {
  name: string;
  kind: InsulinKind | null;
}

export const RAPID_LABEL: InsulinLabel = { name: '', kind: 'rapid' };
export const BASAL_LABEL: InsulinLabel = { name: '', kind: 'basal' };

/** Values as a row gives them, not yet checked. A cell that holds no number is NaN. */
export interface RowValues {
  glucose?: number | null;
  /** Defaults to the layout's. */
  glucoseUnit?: GlucoseUnit;
  /** A scan is a sensor's reading that the user asked for. With none given, the reading is a meter's. */
  reading?: 'sensor' | 'scan';
  context?: Context | null;
  carbsGrams?: number | null;
  insulinUnits?: number | null;
  insulin?: InsulinLabel;
  /** With no amount beside it, it becomes a diary note. */
  note?: string;
  remark?: Remark;
  /** The date and time, in a row whose values were not all taken at once. */
  time?: string;
  /** To be added to `time`. */
  laterMs?: number;
}

/** How one kind of file turns a row into values. */
export interface Layout {
  source: Source;
  glucoseUnit: GlucoseUnit;
  /** The columns that are read. The user is told of any other that holds something. */
  places: number[];
  /** The last column whose number a file that ends early could cut short. Defaults to the last one read. */
  lastPlace?: number;
  /** The date and time, or null for a row that is no diary data. */
  timeOf(cells: string[]): string | null;
  /** The row's zone, for a time with no offset. */
  zoneOf?(cells: string[]): string;
  /** Each item holds at most one reading and one dose. Items of the same minute are merged later. */
  valuesOf(cells: string[]): RowValues[] | SkipReason;
}

export interface Profile extends Pick<Settings, 'glucoseUnit' | 'gramsPerBU'> {
  medications: Medication[];
}

/** Returns the layout if the header and first rows are in it, or else null. */
export type Recogniser = (header: string[], rows: string[][], profile: Profile) => Layout | null;

/** Each column's usual place, and words that its English name has. */
export type Columns<Name extends string> = Record<Name, [place: number, words: RegExp]>;

/**
 * Finds English columns by name, so that they may have been moved or removed: one that is missing is at -1. In
 * any other language they must be in their usual places, and the header must have the usual shape.
 */
export function placesOf<Name extends string>(
  header: string[],
  columns: Columns<Name>,
  { named, hasShape }: { named: NoInfer<Name>[]; hasShape: boolean },
): Record<Name, number> | null {
  const words = header.map(wordsOf);
  const placesBy = (find: (column: Columns<Name>[Name]) => number): Record<Name, number> =>
    Object.fromEntries(Object.keys(columns).map((name) => [name, find(columns[name as Name])])) as never;
  const byName = placesBy(([, pattern]) => words.findIndex((name) => pattern.test(name)));
  if (named.every((name) => byName[name] >= 0)) return byName;
  return hasShape ? placesBy(([place]) => place) : null;
}

export const joinNotes = (notes: string[]): string => [...new Set(notes.filter(Boolean))].join('; ');
