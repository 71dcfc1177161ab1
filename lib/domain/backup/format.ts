import type { ByteSource } from '../csv/table';

// A backup is UTF-8 text. Its first line is the signature and the diary's format. Each further line is a
// SHA-256 of the rest of that line, a space, a heading in JSON, a tab, and a page of rows in JSON.

const SIGNATURE = 'GLUCOSE-DIARY-BACKUP';
const OPENING = new RegExp(`^${SIGNATURE} (\\d+)\n`);
const [TAB, NEWLINE] = [9, 10];
const CHECKSUM_LENGTH = 64;
const READ_BYTES = 512 * 1024;
/** Longer than a page of the longest notes with every character escaped. */
const LONGEST_LINE = 32 * 2 ** 20;

export const BACKUP_EXTENSION = 'diarybackup';

export type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;

export interface PageHeading {
  table: string;
  count: number;
  /** The columns that have one value throughout the page, which is most of a sensor's. */
  same: Record<string, string | number | null>;
  /** The others, in the order of each row's cells. */
  columns: string[];
}

/** The rows stay as JSON, in bytes or text, for SQLite to parse: JavaScript is slow on a phone. */
export type Page<Rows = Uint8Array | string> = PageHeading & { rows: Rows };

/** The last line's heading. */
export interface BackupSummary {
  format: number;
  createdAt: number;
  entries: number;
  notes: number;
}

export class BackupRefusal extends Error {
  constructor(readonly reason: 'foreign' | 'csv' | 'photo' | 'newer' | 'incomplete' | 'altered') {
    super(reason);
  }
}

const ascii = (bytes: Uint8Array): string => String.fromCharCode(...bytes);

async function checksumOf(bytes: Uint8Array<ArrayBuffer>, sha256: Sha256): Promise<string> {
  const digest = new Uint8Array(await sha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Writes the first line, and resolves to a writer of the others: the pages, and last the summary. */
export async function startBackup(
  format: number,
  write: (bytes: Uint8Array) => Promise<void>,
  sha256: Sha256,
): Promise<(heading: PageHeading | { summary: BackupSummary }, rows: string) => Promise<void>> {
  const encoder = new TextEncoder();
  await write(encoder.encode(`${SIGNATURE} ${format}\n`));
  // Lines are numbered, so that a lost or repeated one is noticed.
  let number = 0;
  return async (heading, rows) => {
    const rest = encoder.encode(`${JSON.stringify({ number: ++number, ...heading })}\t${rows}\n`);
    await write(encoder.encode(`${await checksumOf(rest, sha256)} `));
    await write(rest);
  };
}

/** Passes each line from `start` on to `take`, with its newline. */
async function forEachLine(
  file: ByteSource,
  start: number,
  take: (line: Uint8Array, end: number) => Promise<void>,
): Promise<void> {
  for (let length = READ_BYTES; start < file.size;) {
    let bytes = await file.read(start, length);
    if (!bytes.includes(NEWLINE)) {
      if (start + length >= file.size) throw new BackupRefusal('incomplete');
      if ((length *= 2) > LONGEST_LINE) throw new BackupRefusal('altered');
    }
    for (let end; (end = bytes.indexOf(NEWLINE) + 1) > 0; bytes = bytes.subarray(end)) {
      await take(bytes.subarray(0, end), (start += end));
    }
  }
}

/** `progress` runs from 0 to 1. */
export type TakePage = (progress: number, page: Page) => Promise<void> | void;

/** A `BackupRefusal` can come after the last page, so read a file through once before acting on it. */
export async function readBackup(
  file: ByteSource,
  { newestFormat, sha256 }: { newestFormat: number; sha256: Sha256 },
  take: TakePage,
): Promise<BackupSummary> {
  const start = ascii(await file.read(0, 64));
  const opening = OPENING.exec(start);
  if (!opening) throw new BackupRefusal(start.includes(SIGNATURE) ? 'altered' : 'foreign');
  const format = Number(opening[1]);
  if (format > newestFormat) throw new BackupRefusal('newer');

  let summary: BackupSummary | undefined;
  let expected = 1;
  await forEachLine(file, opening[0].length, async (line, end) => {
    const rest = line.slice(CHECKSUM_LENGTH + 1);
    const written = ascii(line.subarray(0, CHECKSUM_LENGTH + 1));
    if (written !== `${await checksumOf(rest, sha256)} `) throw new BackupRefusal('altered');
    const tab = rest.indexOf(TAB);
    const heading = JSON.parse(new TextDecoder().decode(rest.subarray(0, tab)));
    if (heading.number !== expected++) throw new BackupRefusal('altered');
    if (heading.summary) summary = heading.summary;
    else await take(end / file.size, { ...heading, rows: rest.slice(tab + 1) });
  });
  if (!summary) throw new BackupRefusal('incomplete');
  if (summary.format !== format) throw new BackupRefusal('altered');
  return summary;
}
