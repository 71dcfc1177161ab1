import { greatest } from 'd3-array';
import { isDateOrTime, isHeader, meaningOfName } from '../meanings';
import { CsvRefusal } from '../refusal';
import { type Dialect, isBlank, type Opening } from '../table';
import { clarity } from './clarity';
import { diary } from './diary';
import type { Layout, Profile, Recogniser } from './layout';
import { libreView } from './libreView';
import { mySugr } from './mySugr';

const KNOWN_LAYOUTS: Recogniser[] = [libreView, clarity, mySugr, diary];
const HEADER_WITHIN_ROWS = 50;
/** No diary has more, and each is a row of the column step. */
const MOST_COLUMNS = 100;

export interface Table extends Dialect {
  /** As a spreadsheet numbers it. Without a header, it is the row above the data, and the names are empty. */
  headerRow: number;
  header: string[];
  /** The first few below the header. */
  rows: string[][];
  /** Null for a table whose columns the user must confirm. */
  layout: Layout | null;
}

function tableAt({ rows, ...dialect }: Opening, headerRow: number, header: string[]): Table {
  const below = rows.slice(headerRow).filter((cells) => !isBlank(cells));
  return { ...dialect, headerRow, header, rows: below, layout: null };
}

function tablesIn(opening: Opening): Table[] {
  return opening.rows
    .slice(0, HEADER_WITHIN_ROWS)
    .map((cells, index) => tableAt(opening, index + 1, cells))
    .filter(({ header }) => header.length > 1 && header.length <= MOST_COLUMNS);
}

const isDated = (cells: string[]): boolean => cells.length > 1 && cells.some(isDateOrTime);
const filled = (cells: string[]): string[] => cells.filter((cell) => cell.trim());

/** Finds the header among titles and notes, and the layout if it is a known one. */
export function findTable(openings: Opening[], profile: Profile): Table {
  const tables = openings.flatMap(tablesIn);
  for (const table of tables) {
    for (const recognise of KNOWN_LAYOUTS) {
      const layout = recognise(table.header, table.rows, profile);
      if (layout) return { ...table, layout };
    }
  }

  const headed = tables.filter(
    ({ header, rows }) => filled(header).length > 1 && !isDated(header) && rows.slice(0, 3).some(isDated),
  );
  const likeness = ({ header }: Table): number =>
    header.filter(meaningOfName).length * MOST_COLUMNS + filled(header).length;
  const best = greatest(headed, likeness);
  if (best) {
    const next = best.rows.findIndex((cells, index) => index > 0 && isHeader(cells));
    return next < 0 ? best : { ...best, rows: best.rows.slice(0, next) };
  }

  const dated = tables.filter(({ header }) => isDated(header));
  const first = greatest(dated, ({ header, headerRow }) => header.length - headerRow / HEADER_WITHIN_ROWS);
  if (!first) throw new CsvRefusal(tables.some(({ header }) => isHeader(header)) ? 'noDate' : 'notDiary');
  const { header, rows, headerRow } = first;
  return { ...first, headerRow: headerRow - 1, header: header.map(() => ''), rows: [header, ...rows] };
}
