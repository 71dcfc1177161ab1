import Papa, { type ParseStepResult } from 'papaparse';
import { CsvRefusal } from './refusal';

const MAX_FILE_MB = 250;
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;
/** Small enough to read between two frames or so. */
const CHUNK_BYTES = 128 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
const OPENING_ROWS = 400;
/** How files of other kinds begin. The photos are JPEG, PNG, GIF, WebP and HEIC. */
const SIGNATURES = {
  workbook: /^(?:PK\x03\x04|\xd0\xcf\x11\xe0)/,
  pdf: /^%PDF/,
  photo: /^(?:\xff\xd8\xff|\x89PNG|GIF8|RIFF[^]{4}WEBP|\0[^]{3}ftyp(?:hei|mif|avi))/,
  backup: /GLUCOSE-DIARY-BACKUP/,
};

export interface ByteSource {
  size: number;
  read(start: number, length: number): Promise<Uint8Array>;
}

export interface Dialect {
  delimiter: string;
  newline: '\n' | '\r';
}

/** A file's first rows, as one dialect splits them. */
export interface Opening extends Dialect {
  rows: string[][];
}

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** The file ends partway through this row, so its last number may have lost digits. */
  isCutShort: boolean;
}

export const isBlank = (cells: string[]): boolean => !cells.some((cell) => cell.trim());

/** Gives the file's text a chunk at a time, in order. */
function textReader(file: ByteSource): (start: number) => Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return async (start) => {
    const bytes = await file.read(start, CHUNK_BYTES);
    try {
      return decoder.decode(bytes, { stream: start + CHUNK_BYTES < file.size });
    } catch {
      throw new CsvRefusal('notUtf8');
    }
  };
}

/** Adds the missing quotes around a cell that merely begins with a quoted word, such as "Big" pizza. */
function mendQuotes(text: string, delimiter: string): string {
  const ends = `${delimiter}\r\n`;
  const quoted = `"[^"]*(?:""[^"]*)*" *(?![^${ends}])`;
  const cells = new RegExp(`(^|[${ends}])(?:${quoted}|("[^"\r\n]*"[^${ends}]+))`, 'g');
  return text.replace(cells, (whole, before: string, typed?: string) =>
    typed ? `${before}"${typed.replace(/"/g, '""')}"` : whole,
  );
}

/** Undefined for a file that may be a CSV file. */
export async function otherKindOf(file: ByteSource): Promise<keyof typeof SIGNATURES | undefined> {
  const start = String.fromCharCode(...(await file.read(0, 32)));
  return (Object.keys(SIGNATURES) as (keyof typeof SIGNATURES)[]).find((kind) =>
    SIGNATURES[kind].test(start),
  );
}

/** Splits the file's start by each delimiter. Rejects with a `CsvRefusal` if the file is not text. */
export async function readOpenings(file: ByteSource): Promise<Opening[]> {
  if (file.size > MAX_FILE_BYTES) throw new CsvRefusal('tooLarge', { limit: MAX_FILE_MB });
  const otherKind = await otherKindOf(file);
  if (otherKind) throw new CsvRefusal(otherKind);
  const text = await textReader(file)(0);
  if (/^.*\0/.test(text)) throw new CsvRefusal('notUtf8');
  if (!text.trim()) throw new CsvRefusal('empty');

  const newline = /^[^\n\r]*\r+[^\n\r]/.test(text) ? '\r' : '\n';
  const start = text.split(newline, OPENING_ROWS).join(newline);
  return DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(mendQuotes(start, delimiter), { delimiter, newline });
    return { delimiter, newline, rows: data.map((cells) => cells.map((cell) => cell.replace('\r', ''))) };
  });
}

/** Splits text that arrives in pieces into rows. A row that a piece leaves open waits for the next. */
function rowSplitter({ delimiter, newline }: Dialect): (piece: string, isLast: boolean) => TableRow[] {
  let text = '';
  let rowsBefore = 0;
  let lastWidth = 0;
  let rows: TableRow[] = [];

  function step({ data, errors, meta }: ParseStepResult<string[][]>): void {
    const number = rowsBefore + rows.length + 1;
    if (errors.length > 0) throw new CsvRefusal('brokenQuote', { row: number });
    const cells = data[0]!;
    // Splitting at LF reads Windows and mixed files alike, but leaves the CR on an unquoted last cell.
    const last = cells[cells.length - 1]!;
    if (last.endsWith('\r') && text.endsWith(delimiter + last + newline, meta.cursor)) {
      cells[cells.length - 1] = last.slice(0, -1);
    }
    const isCutShort = text[meta.cursor - 1] !== newline && cells.length < lastWidth;
    lastWidth = cells.length;
    rows.push({ number, cells, isCutShort });
  }

  const parser = new Papa.Parser({ delimiter, newline, step });
  function parse(isLast: boolean, isMended: boolean): void {
    rows = [];
    const { errors, meta } = parser.parse(text, 0, !isLast);
    if (errors.length > 0 && !isMended) throw new CsvRefusal('brokenQuote');
    text = text.slice(meta.cursor);
    rowsBefore += rows.length;
  }

  return (piece, isLast) => {
    if (text.length > CHUNK_BYTES) throw new CsvRefusal('brokenQuote', { row: rowsBefore + 1 });
    text += piece;
    try {
      parse(isLast, false);
    } catch {
      // The last line may be half of one.
      const end = isLast ? text.length : text.lastIndexOf(newline) + 1;
      text = mendQuotes(text.slice(0, end), delimiter) + text.slice(end);
      parse(isLast, true);
    }
    return rows;
  };
}

/** Passes the rows that are not blank to `take`, a chunk at a time, with the progress from 0 to 1. */
export async function readRows(
  file: ByteSource,
  table: Dialect & { headerRow: number },
  take: (rows: TableRow[], progress: number) => void,
): Promise<void> {
  const textAt = textReader(file);
  const split = rowSplitter(table);
  for (let start = 0; start < file.size; start += CHUNK_BYTES) {
    const progress = Math.min(1, (start + CHUNK_BYTES) / file.size);
    const rows = split(await textAt(start), progress === 1);
    take(
      rows.filter(({ number, cells }) => number > table.headerRow && !isBlank(cells)),
      progress,
    );
  }
}
