import { greatest } from 'd3-array';
import { columnOf } from '../columns';
import { isHeader, namesDiaryData } from '../meanings';
import { hasOnly, readName } from '../names';
import { CsvRefusal } from '../refusal';
import { type Dialect, isBlank, type Opening } from '../table';
import { isClock, isDate } from '../timestamp';
import { clarity } from './clarity';
import { diary } from './diary';
import type { Layout, Profile, Recogniser } from './layout';
import { libreView } from './libreView';
import { mySugr } from './mySugr';

const KNOWN_LAYOUTS: Recogniser[] = [libreView, clarity, mySugr, diary];
const HEADER_WITHIN_ROWS = 50;
/** The column step lists each column, and no diary has more. */
const MOST_COLUMNS = 100;

export interface Table extends Dialect {
  /** As a spreadsheet numbers it. Without a header, it is the row above the data, and the names are empty. */
  headerRow: number;
  header: string[];
  /** The first few hundred below the header. */
  rows: string[][];
  /** Null for a table whose columns the user must confirm. */
  layout: Layout | null;
}

/** One for each row that could be the header. */
function tablesIn({ rows, ...dialect }: Opening): Table[] {
  return rows.slice(0, HEADER_WITHIN_ROWS).flatMap((header, index) => {
    if (header.length < 2 || header.length > MOST_COLUMNS) return [];
    const below = rows.slice(index + 1).filter((cells) => !isBlank(cells));
    return { ...dialect, headerRow: index + 1, header, rows: below, layout: null };
  });
}

const isDated = (cells: string[]): boolean => cells.length > 1 && cells.some(isDate);
const filled = (cells: string[]): string[] => cells.filter((cell) => cell.trim());
const isKnown = (title: string): boolean => title.trim() !== '' && !readName(title).has('unknown');

/** Joins a header of two rows, such as "Lunch" over "Before" and "After". A merged cell is saved in its first column. */
function joinedWith(upper: string[], lower: Table): Table {
  if (!upper.slice(1).some((title) => isKnown(title) && namesDiaryData(title))) return lower;
  let group = '';
  const header = lower.header.map((title, place) => {
    group = upper[place]?.trim() || (title.trim() && group);
    const [isPart, isUnderCheck] = [title, group].map((text) => columnOf(text, [], place).isCheck);
    const belongs =
      !title.trim() ||
      isPart ||
      (isUnderCheck && isKnown(title)) ||
      hasOnly(readName(title), 'glucoseUnit', 'grams', 'units');
    return belongs ? `${group} ${title.trim()}`.trim() : title;
  });
  return { ...lower, header };
}

/** Finds the header among titles and notes, and the layout if it is a known one. */
export function findTable(openings: Opening[], profile: Profile): Table {
  const tables = openings.flatMap(tablesIn);
  for (const table of tables) {
    for (const recognise of KNOWN_LAYOUTS) {
      const layout = recognise(table.header, table.rows, profile);
      if (layout) return { ...table, layout };
    }
  }

  const titled = tables
    .filter(({ header, rows }) => filled(header).length > 1 && !isDated(header) && rows.length > 0)
    .filter(({ header }) => !header.some(isClock) || isKnown(header[0]!));
  const likely = titled.filter(({ header, rows }) => rows.slice(0, 3).some(isDated) || isHeader(header));
  const dated = tables.filter(({ header }) => isDated(header));
  if (likely.length === 0 && dated.length > 0) {
    const first = greatest(dated, ({ header, headerRow }) => header.length - headerRow / HEADER_WITHIN_ROWS)!;
    const { header, rows, headerRow } = first;
    return { ...first, headerRow: headerRow - 1, header: header.map(() => ''), rows: [header, ...rows] };
  }

  const candidates = (likely.length > 0 ? likely : titled).map((table) => {
    const { rows } = openings.find(({ delimiter }) => delimiter === table.delimiter)!;
    const upper = rows.slice(0, table.headerRow - 1).findLast((cells) => !isBlank(cells));
    return upper ? joinedWith(upper, table) : table;
  });
  const likeness = ({ header }: Table): number =>
    header.filter(isKnown).length * MOST_COLUMNS + filled(header).length;
  const best = greatest(candidates, likeness);
  if (!best) throw new CsvRefusal('notDiary');
  const next = best.rows.findIndex((cells, index) => index > 0 && isHeader(cells));
  return next < 0 ? best : { ...best, rows: best.rows.slice(0, next) };
}
