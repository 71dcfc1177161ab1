import type { ByteSource } from '../csv/table';

// Reads rows straight from the pages of an SQLite file, as https://sqlite.org/fileformat2.html lays them
// out. SQLite itself gives nothing from a file with a bad header, nor from below a lost inner page.

/** What every diary is made with, so that its header is not needed. */
export const PAGE_BYTES = 16_384;

const FILE_HEADER = { signature: 'SQLite format 3\0', firstFreePage: 32, userVersion: 60 };
const LOG = { headerBytes: 32, salt: 16, frameHeaderBytes: 24, frameSalt: 8, frameCommit: 4 };
const TABLE_LEAF = 13;
/** A longer row runs on into other pages. None of a diary's does. */
const LONGEST_ROW = PAGE_BYTES - 35;
const INTEGER_BYTES = [0, 1, 2, 3, 4, 6, 8];
const PAGES_AT_ONCE = 32;

type Cell = string | number | null;

export interface RawRow {
  rowid: number;
  cells: Cell[];
}

export interface RawFile {
  /** Null if the header is damaged. */
  userVersion: number | null;
  /** The rows of all tables, which the file does not tell apart, a few pages at a time. */
  forEachRows(take: (rows: RawRow[], progress: number) => Promise<void>): Promise<void>;
}

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Where the write-ahead log has each page's newest committed version. */
async function pagesInLog(log: ByteSource): Promise<Map<number, number>> {
  const committed = new Map<number, number>();
  const frameBytes = LOG.frameHeaderBytes + PAGE_BYTES;
  if (log.size < LOG.headerBytes) return committed;
  const salt = (await log.read(LOG.salt, 8)).join();
  let open: [number, number][] = [];
  for (let start = LOG.headerBytes; start + frameBytes <= log.size; start += frameBytes) {
    const header = await log.read(start, LOG.frameHeaderBytes);
    // Frames with another salt are left over from before the last checkpoint.
    if (header.subarray(LOG.frameSalt, LOG.frameSalt + 8).join() !== salt) break;
    open.push([viewOf(header).getUint32(0), start + LOG.frameHeaderBytes]);
    if (viewOf(header).getUint32(LOG.frameCommit) === 0) continue;
    for (const [page, place] of open) committed.set(page, place);
    open = [];
  }
  return committed;
}

/** Throws where the bytes make no row. */
function rowAt(page: Uint8Array, start: number, decoder: TextDecoder): RawRow {
  const view = viewOf(page);
  let at = start;
  function varint(): number {
    for (let value = 0; ;) {
      const byte = view.getUint8(at++);
      value = value * 128 + (byte & 127);
      if (byte < 128) return value;
    }
  }
  function cell(type: number): Cell {
    if (type === 0) return null;
    if (type === 8 || type === 9) return type - 8;
    if (type === 7) return view.getFloat64((at += 8) - 8);
    if (type > 12) return decoder.decode(page.subarray(at, (at += (type - 13) >> 1)));
    let value = view.getInt8(at++);
    for (let left = INTEGER_BYTES[type]! - 1; left > 0; left--) value = value * 256 + view.getUint8(at++);
    return value;
  }

  const size = varint();
  const rowid = varint();
  const rowStart = at;
  const typesEnd = rowStart + varint();
  const types: number[] = [];
  while (at < typesEnd) types.push(varint());
  const cells = types.map(cell);
  if (size > LONGEST_ROW || size === 0 || at !== rowStart + size) throw new RangeError('Not a row');
  return { rowid, cells };
}

function rowsIn(page: Uint8Array, decoder: TextDecoder): RawRow[] {
  // A page that is cut short is not to be trusted: its rows are at its end.
  if (page[0] !== TABLE_LEAF || page.length < PAGE_BYTES) return [];
  const view = viewOf(page);
  const rows: RawRow[] = [];
  for (let index = 0; index < view.getUint16(3); index++) {
    try {
      rows.push(rowAt(page, view.getUint16(8 + 2 * index), decoder));
    } catch {
      // The page's other rows may be whole.
    }
  }
  return rows;
}

export async function openRawFile(file: ByteSource, log: ByteSource | null): Promise<RawFile> {
  const logged = log ? await pagesInLog(log) : new Map<number, number>();
  const pageCount = Math.max(Math.floor(file.size / PAGE_BYTES), ...logged.keys());
  const readPage = (number: number): Promise<Uint8Array> =>
    logged.has(number)
      ? log!.read(logged.get(number)!, PAGE_BYTES)
      : file.read(Math.min((number - 1) * PAGE_BYTES, file.size), PAGE_BYTES);

  const first = await readPage(1);
  const hasHeader =
    first.length === PAGE_BYTES && String.fromCharCode(...first.subarray(0, 16)) === FILE_HEADER.signature;

  // Free pages can hold rows that were deleted.
  const free = new Set<number>();
  let trunk = hasHeader ? viewOf(first).getUint32(FILE_HEADER.firstFreePage) : 0;
  while (trunk > 0 && trunk <= pageCount && !free.has(trunk)) {
    free.add(trunk);
    const view = viewOf(await readPage(trunk));
    if (view.byteLength < PAGE_BYTES || 8 + 4 * view.getUint32(4) > PAGE_BYTES) break;
    for (let index = 0; index < view.getUint32(4); index++) free.add(view.getUint32(8 + 4 * index));
    trunk = view.getUint32(0);
  }

  return {
    userVersion: hasHeader ? viewOf(first).getUint32(FILE_HEADER.userVersion) : null,
    async forEachRows(take) {
      const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
      for (let from = 2; from <= pageCount; from += PAGES_AT_ONCE) {
        const numbers = Array.from({ length: PAGES_AT_ONCE }, (_, index) => from + index);
        const pages = await Promise.all(
          numbers.filter((number) => number <= pageCount && !free.has(number)).map(readPage),
        );
        await take(
          pages.flatMap((page) => rowsIn(page, decoder)),
          Math.min(1, (from + PAGES_AT_ONCE) / pageCount),
        );
      }
    },
  };
}
