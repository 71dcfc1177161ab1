import Papa from 'papaparse';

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

// Text that already starts with an apostrophe gets another, so that import can always take one off.
const NEEDS_ESCAPE = /^'*(?:[\t\r]|\s*[=+\-@])/;

/** Takes off the apostrophe that stops a spreadsheet from running a cell as a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && NEEDS_ESCAPE.test(cell) ? cell.slice(1) : cell;
}

/** One entry's cells, in the order of `CSV_COLUMNS`. */
export type CsvCells = (string | number | null)[];

const NEWLINE = '\r\n';
const CONTEXT = CSV_COLUMNS.indexOf('context');
const MEDICATION = CSV_COLUMNS.indexOf('medication');
const NOTE = CSV_COLUMNS.indexOf('note');

/** The byte order mark is what makes Excel read the file as UTF-8. */
export const CSV_OPENING = Papa.BYTE_ORDER_MARK + CSV_COLUMNS.join() + NEWLINE;

/** A spreadsheet may split at these too, and would then run what follows one as a formula. */
const hasDelimiter = (cell: unknown): boolean => /[;\t|]/.test(String(cell));

export const isNoteRow = (cells: CsvCells): boolean => cells[CONTEXT] === 'note';

function line(cells: CsvCells): string {
  // Most rows hold no text of the user's, and so nothing to quote.
  if (!cells[MEDICATION] && !cells[NOTE]) return cells.join();
  return Papa.unparse([cells], { escapeFormulae: NEEDS_ESCAPE, quotes: hasDelimiter });
}

export function csvLines(rows: CsvCells[]): string {
  return rows.map((cells) => line(cells) + NEWLINE).join('');
}
