import { CsvRefusal } from './refusal';

export const CSV_COLUMNS = [
  'timestamp',
  'glucose_mgdl',
  'context',
  'carbs_g',
  'insulin_units',
  'medication',
  'medication_kind',
  'note',
] as const;
export type CsvColumn = (typeof CSV_COLUMNS)[number];

const VALUE_COLUMNS: CsvColumn[] = ['glucose_mgdl', 'carbs_g', 'insulin_units'];
/** Names that begin alike for this long are taken to be about the same thing. */
const STEM_LENGTH = 4;

/** A name without case, spaces or punctuation: "Glucose (mg/dL)" and "glucose_mgdl" are the same. */
export function bareName(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

export interface Header {
  /** Each column's place in a row, or -1. */
  places: Record<CsvColumn, number>;
  width: number;
  /** The file puts spaces around its cells, so those around a note are not part of it. */
  isPadded: boolean;
  unreadColumns: string[];
}

/** Null unless these cells name the time and at least one value. */
export function readHeader(cells: string[]): Header | null {
  const names = cells.map(bareName);
  const places = Object.fromEntries(
    CSV_COLUMNS.map((column) => [column, names.indexOf(bareName(column))]),
  ) as Header['places'];
  if (places.timestamp < 0 || VALUE_COLUMNS.every((column) => places[column] < 0)) return null;

  const known = CSV_COLUMNS.map(bareName);
  const unreadColumns = cells.filter((_, place) => names[place] && !known.includes(names[place]));
  for (const column of CSV_COLUMNS) {
    if (names.lastIndexOf(bareName(column)) !== places[column]) {
      throw new CsvRefusal('repeatedColumn', { column });
    }
    // Passing over glucose_mmol would drop every reading, and reading it as mg/dL would be worse.
    const found = unreadColumns.find((name) => bareName(name).startsWith(column.slice(0, STEM_LENGTH)));
    if (found && places[column] < 0) throw new CsvRefusal('misnamedColumn', { column, found: found.trim() });
  }
  return {
    places,
    width: cells.length,
    isPadded: cells.slice(1).every((cell) => cell !== cell.trim()),
    unreadColumns: unreadColumns.map((name) => name.trim()),
  };
}
