import Papa, { type ParseStepResult } from 'papaparse';
import { type Header, readHeader } from './columns';
import { CsvRefusal } from './refusal';

const MAX_FILE_MB = 250;
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;
/** Small enough to read between two frames or so, and large enough that calls to SQLite stay few. */
const CHUNK_BYTES = 128 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const ZIP_SIGNATURE = 'PK\x03\x04';

export interface ByteSource {
  size: number;
  read(start: number, length: number): Promise<Uint8Array>;
}

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** The file ends partway through this row, so its last number may have lost digits. */
  isCutShort: boolean;
}

export interface TableChunk {
  header: Header;
  /** Below the header, and not blank. */
  rows: TableRow[];
  /** How much of the file has been read, from 0 to 1. */
  progress: number;
}

interface Layout {
  header: Header;
  headerRow: number;
  delimiter: string;
  newline: '\n' | '\r';
}

function findLayout(start: string): Layout {
  if (/^.*\0/.test(start)) throw new CsvRefusal('notUtf8');
  const newline = /^[^\n\r]*\r+[^\n\r]/.test(start) ? '\r' : '\n';
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(start, { delimiter, newline, preview: HEADER_WITHIN_ROWS });
    for (const [index, cells] of data.entries()) {
      const header = readHeader(cells.map((cell) => cell.replace('\r', '')));
      if (header) return { header, headerRow: index + 1, delimiter, newline };
    }
  }
  throw new CsvRefusal(start.trim() ? 'noHeader' : 'empty');
}

/** Splits text that arrives in pieces into rows. A row that a piece leaves open waits for the next. */
function rowSplitter({
  headerRow,
  delimiter,
  newline,
}: Layout): (piece: string, isLast: boolean) => TableRow[] {
  let text = '';
  let number = 0;
  let lastWidth = 0;
  let rows: TableRow[] = [];

  function step({ data, errors, meta }: ParseStepResult<string[][]>): void {
    number++;
    if (errors.length > 0) throw new CsvRefusal('brokenQuote', { row: number });
    const cells = data[0]!;
    // Splitting at LF reads Windows and mixed files alike, but leaves the CR on an unquoted last cell.
    const last = cells[cells.length - 1]!;
    if (last.endsWith('\r') && text.endsWith(delimiter + last + newline, meta.cursor)) {
      cells[cells.length - 1] = last.slice(0, -1);
    }
    const isCutShort = text[meta.cursor - 1] !== newline && cells.length < lastWidth;
    lastWidth = cells.length;
    if (number > headerRow && cells.some((cell) => cell.trim())) rows.push({ number, cells, isCutShort });
  }

  const parser = new Papa.Parser({ delimiter, newline, step });
  return (piece, isLast) => {
    if (text.length > CHUNK_BYTES) throw new CsvRefusal('brokenQuote', { row: number + 1 });
    rows = [];
    text += piece;
    text = text.slice(parser.parse(text, 0, !isLast).meta.cursor);
    return rows;
  };
}

/** Hands the file's rows to `take` a chunk at a time, or rejects with a `CsvRefusal`. */
export async function readTable(
  file: ByteSource,
  take: (chunk: TableChunk) => Promise<void> | void,
): Promise<void> {
  if (file.size > MAX_FILE_BYTES) throw new CsvRefusal('tooLarge', { limit: MAX_FILE_MB });
  if (String.fromCharCode(...(await file.read(0, 4))) === ZIP_SIGNATURE) throw new CsvRefusal('workbook');

  const decoder = new TextDecoder('utf-8', { fatal: true });
  async function textAt(start: number): Promise<string> {
    const bytes = await file.read(start, CHUNK_BYTES);
    try {
      return decoder.decode(bytes, { stream: start + CHUNK_BYTES < file.size });
    } catch {
      throw new CsvRefusal('notUtf8');
    }
  }

  const opening = await textAt(0);
  const layout = findLayout(opening);
  const split = rowSplitter(layout);
  for (let start = 0; start < file.size; start += CHUNK_BYTES) {
    const progress = Math.min(1, (start + CHUNK_BYTES) / file.size);
    const rows = split(start === 0 ? opening : await textAt(start), progress === 1);
    await take({ header: layout.header, rows, progress });
  }
}
