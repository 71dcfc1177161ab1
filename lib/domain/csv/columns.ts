import { textIn } from './cells';
import { DETAILS, hasOnly, type Name, readName, WHEN } from './names';
import type { CsvTexts } from './refusal';
import { isClock } from './timestamp';

/** What a column of any table can hold. A `value` is a reading, carbs or a dose, as the row's `label`s say. */
export type Meaning = keyof CsvTexts['meanings'];

export const TIMES: Meaning[] = ['time', 'time12', 'dateTime'];
export const READINGS: Meaning[] = ['mgdl', 'mmol'];
export const CARBS: Meaning[] = ['grams', 'breadUnits'];
export const DOSES: Meaning[] = ['rapid', 'basal', 'insulin'];
export const AMOUNTS: Meaning[] = [...READINGS, ...CARBS, ...DOSES, 'value'];
const TEXTS: Meaning[] = ['label', 'insulinName', 'context', 'note'];
export const MEANINGS: Meaning[] = ['none', 'date', ...TIMES, 'amPm', ...AMOUNTS, ...TEXTS];

export interface Column {
  place: number;
  title: string;
  name: Name;
  /** From the file's first rows. */
  cells: string[];
  /** The cells that are not empty. */
  values: string[];
  /** The title's words that say when, as text to compare. */
  when: string;
  /** The title says only when, as a logbook's "Before lunch" and "7:00" do. */
  isCheck: boolean;
}

export function columnOf(title: string, cells: string[], place: number): Column {
  const name = readName(title);
  const when = isClock(title) ? title : WHEN.flatMap((word) => name.get(word) ?? []).join();
  const isCheck = isClock(title) || (when !== '' && hasOnly(name, ...DETAILS, 'testing'));
  return { place, title: title.trim(), name, cells, values: cells.filter(Boolean), when, isCheck };
}

export function columnsOf({ header, rows }: { header: string[]; rows: string[][] }): Column[] {
  const cellsAt = (place: number): string[] => rows.map((cells) => textIn(cells[place]));
  return header.map((title, place) => columnOf(title, cellsAt(place), place));
}
