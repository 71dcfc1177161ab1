import { type EntryProblem, entryProblems } from '../entry';
import { toMgdl, VALID_MGDL } from '../glucose';
import { memoize } from '../memoize';
import { isBare, isEmpty } from '../sameEntry';
import { type Clock, type Day, DAY_MS, dayOf, type Moment } from '../time';
import { momentIn, momentNow } from '../zone';
import { type DateEvidence, dateOrderOf, dateWatcher } from './dateOrder';
import type { DateOrder } from './dates';
import { type FileDays, type FileEntry, pack } from './days';
import { insulinKey } from './insulins';
import type { Table } from './layouts';
import type { InsulinLabel, Layout, Remark, RowValues, SkipReason } from './layouts/layout';
import { HIGHEST_MMOL } from './meanings';
import { CsvRefusal } from './refusal';
import { type ByteSource, isBlank, readRows, type TableRow } from './table';
import { momentOn, readTimestamp } from './timestamp';

/** Nobody corrects more skipped rows by hand, and the list must fit in a phone's memory. */
const MOST_SKIPPED = 100_000;
/** A plain reading waits in memory as one number, but any other entry takes a whole object. */
const MOST_ENTRIES_WITH_MORE = 2_000_000;
/** The preview asks a question for each insulin. */
const MOST_INSULINS = 20;
const ROWS_NAMED = 1000;

/** What is left out of the file, or changed. */
export interface Leftovers {
  /** Whole rows, in the file's order. */
  skipped: { row: number; reason: SkipReason }[];
  /** Single values, with the first of their rows. */
  remarks: Map<SkipReason | Remark, { count: number; rows: number[] }>;
  unreadColumns: string[];
}

/** A whole file, checked and ready to be compared with the diary. */
export interface FileContents extends FileDays, Leftovers {
  layout: Layout;
  /** By the key that stands in each dose's `medicationId`. */
  insulins: Map<string, InsulinLabel & { doses: number }>;
  dates: DateEvidence;
  dateOrder: DateOrder;
}

/** One pass through a file. A second is made if the file's end shows that the first guessed wrong. */
interface Pass {
  table: Table;
  /** A layout may carry a date from row to row, so each pass needs a new one. */
  createLayout(): Layout;
  clock: Clock;
  dateOrder?: DateOrder;
  /** Where some readings are in mmol/L, a whole 21 is one of them too. */
  hasMmol?: boolean;
}

/** The fields that each problem clears in another app's row. The rest of the row is kept. */
const LOST_BY: Partial<Record<EntryProblem, Partial<FileEntry>>> = {
  glucoseOutOfRange: { glucoseMgdl: null },
  carbsOutOfRange: { carbsGrams: null },
  insulinOutOfRange: { insulinUnits: null, medicationId: null },
  noteTooLong: { note: '' },
};

function isZone(name: string): boolean {
  try {
    return name !== '' && momentIn(name, 0) !== null;
  } catch {
    return false;
  }
}

class FileReader {
  readonly contents: FileContents;
  readonly readings = { fractions: 0, underLimit: 0, doubtful: 0, higher: 0, firstInMmol: 0 };
  private readonly dates;
  private readonly nowMs;
  private readonly isZone = memoize(isZone);
  private readonly keyOf = memoize((kind: InsulinLabel['kind']) =>
    memoize((name: string) => insulinKey({ name, kind })),
  );
  private readonly layout;
  private readonly lastPlace;
  private entriesWithMore = 0;

  constructor(private readonly pass: Pass) {
    const { clock } = pass;
    const layout = (this.layout = pass.createLayout());
    this.nowMs = clock.nowMs();
    this.dates = dateWatcher(dayOf(momentNow(clock)));
    this.lastPlace = layout.lastPlace ?? Math.max(...layout.places);
    this.contents = {
      layout,
      isOwn: layout.source === 'diary',
      timeZone: clock.timeZone(),
      days: new Map(),
      insulins: new Map(),
      skipped: [],
      remarks: new Map(),
      unreadColumns: [],
      dates: this.dates.evidence,
      dateOrder: 'dayFirst',
    };
  }

  readChunk(rows: TableRow[]): void {
    const { contents, layout } = this;
    contents.dateOrder = this.pass.dateOrder ??= this.guessDateOrder(rows);
    for (const row of rows) {
      const reason = this.readRow(row);
      if (reason) contents.skipped.push({ row: row.number, reason });
    }
    const isUnread = (title: string, place: number): boolean =>
      title !== '' &&
      !layout.places.includes(place) &&
      (contents.unreadColumns.includes(title) || rows.some(({ cells }) => cells[place]?.trim()));
    contents.unreadColumns = this.pass.table.header.map((title) => title.trim()).filter(isUnread);

    if (contents.skipped.length > MOST_SKIPPED)
      throw new CsvRefusal('tooManySkipped', { ...contents.skipped[0] });
    if (this.entriesWithMore > MOST_ENTRIES_WITH_MORE) throw new CsvRefusal('tooManyEntries');
    if (!contents.isOwn && contents.insulins.size > MOST_INSULINS) throw new CsvRefusal('tooManyInsulins');
  }

  private guessDateOrder(rows: TableRow[]): DateOrder {
    const { evidence, see } = dateWatcher(dayOf(momentNow(this.pass.clock)));
    const layout = this.pass.createLayout();
    for (const { cells } of rows) {
      const time = readTimestamp(layout.timeOf(cells)?.trim() ?? '');
      if (time) see(time.date);
    }
    return dateOrderOf(evidence) ?? 'dayFirst';
  }

  /** Returns why, if the whole row is skipped. */
  private readRow({ number, cells, isCutShort }: TableRow): SkipReason | undefined {
    const { layout, contents } = this;
    const width = this.pass.table.header.length;
    const text = layout.timeOf(cells);
    if (text === null) return;
    if (isCutShort && cells.length <= this.lastPlace + 1) return 'cutShort';
    if (cells.length > width && !isBlank(cells.slice(width))) return 'extraCells';

    const time = readTimestamp(text.trim());
    if (time) this.dates.see(time.date);
    const values = layout.valuesOf(cells);
    if (values.length === 0) return;
    if (values === 'otherTable') return values;
    if (!time || time.date[contents.dateOrder] === null) return 'badTime';
    if (typeof values === 'string') return values;

    const zone = layout.zoneOf?.(cells);
    const hasZone = zone !== undefined && this.isZone(zone);
    for (const one of values) {
      const own = one.time === undefined ? time : readTimestamp(one.time);
      const ownDay = own && own.date[contents.dateOrder];
      let reason: SkipReason | undefined = 'badTime';
      if (own && ownDay !== null) {
        const later = one.laterMs ? { ...own, msOfDay: own.msOfDay + one.laterMs } : own;
        const moment = momentOn(ownDay, later, hasZone ? zone : contents.timeZone);
        const entry = this.entryOf(one, moment, own.offsetMin === null && !hasZone);
        reason = this.check(entry, one, number);
        if (!reason) this.keep(ownDay + Math.floor(later.msOfDay / DAY_MS), entry, one.insulin);
      }
      if (reason && one.time === undefined) return reason;
      if (reason) this.remark(reason, number);
    }
  }

  private entryOf(values: RowValues, { atMs, offsetMin }: Moment, isLocalTime: boolean): FileEntry {
    const { glucose = null, glucoseUnit = this.layout.glucoseUnit, insulinUnits = null, insulin } = values;
    return {
      atMs,
      offsetMin,
      glucoseMgdl: glucose === null ? null : toMgdl(glucose, glucoseUnit),
      context: values.context ?? null,
      carbsGrams: values.carbsGrams ?? null,
      insulinUnits,
      medicationId: insulin && insulinUnits !== null ? this.keyOf(insulin.kind)(insulin.name) : null,
      note: values.note ?? '',
      reading: values.reading ?? 'meter',
      isLocalTime,
    };
  }

  /** Spots mmol/L in a column of mg/dL: 22.2 is a very high reading that would be stored as a very low one. */
  private isInMmol({ glucose, glucoseUnit = this.layout.glucoseUnit }: RowValues, row: number): boolean {
    const { readings } = this;
    if (!glucose || glucoseUnit === 'mmol') return false;
    if (glucose > HIGHEST_MMOL) {
      readings.higher++;
      return false;
    }
    const isFraction = !Number.isInteger(glucose);
    readings[isFraction ? 'fractions' : glucose < VALID_MGDL.min ? 'underLimit' : 'doubtful']++;
    if (isFraction || glucose < VALID_MGDL.min) readings.firstInMmol ||= row;
    return isFraction || this.pass.hasMmol === true;
  }

  /** In the app's own format one bad cell skips the row. Another app's row only loses that value. */
  private check(entry: FileEntry, values: RowValues, row: number): SkipReason | undefined {
    const { isOwn } = this.contents;
    if (this.isInMmol(values, row)) {
      if (isOwn) return 'glucoseInMmol';
      entry.glucoseMgdl = null;
      this.remark('glucoseInMmol', row);
    }
    for (const problem of entryProblems(entry, this.nowMs)) {
      if (problem === 'empty') continue;
      const lost = LOST_BY[problem];
      const isNoNumber = Object.keys(lost ?? {}).some((field) =>
        Number.isNaN(entry[field as keyof FileEntry]),
      );
      const reason = isNoNumber ? 'badNumber' : problem;
      if (isOwn || !lost) return reason;
      Object.assign(entry, lost);
      this.remark(reason, row);
    }
    if (!isOwn && entry.glucoseMgdl === null) entry.context = null;
    if (values.remark) this.remark(values.remark, row);
  }

  private remark(reason: SkipReason | Remark, row: number): void {
    const found = this.contents.remarks.get(reason) ?? { count: 0, rows: [] };
    this.contents.remarks.set(reason, found);
    if (found.count++ < ROWS_NAMED && found.rows.at(-1) !== row) found.rows.push(row);
  }

  private keep(day: Day, entry: FileEntry, label: InsulinLabel | undefined): void {
    if (isEmpty(entry)) return;
    const { days, insulins } = this.contents;
    const { medicationId } = entry;
    if (medicationId !== null) {
      if (!insulins.has(medicationId)) insulins.set(medicationId, { ...label!, doses: 0 });
      insulins.get(medicationId)!.doses++;
    }
    const isSmall = isBare(entry);
    if (!isSmall) this.entriesWithMore++;
    if (!days.has(day)) days.set(day, []);
    days.get(day)!.push(isSmall ? pack(entry) : entry);
  }
}

/** Reads and checks the whole file, or rejects with a `CsvRefusal`. `onProgress` may throw, to stop. */
export async function readContents(
  file: ByteSource,
  first: Pass,
  onProgress?: (progress: number) => void,
): Promise<FileContents> {
  async function read(changes?: Partial<Pass>): Promise<FileReader> {
    const reader = new FileReader({ ...first, ...changes });
    await readRows(file, first.table, (rows, progress) => {
      reader.readChunk(rows);
      onProgress?.(progress);
    });
    return reader;
  }

  const { contents, readings } = await read();
  const { fractions, underLimit, doubtful, higher, firstInMmol } = readings;
  // One whole number under the limit is more likely a slip than another unit.
  const hasMmol = fractions > 0 || underLimit > 1;
  if (contents.isOwn && hasMmol && higher === 0 && fractions + underLimit + doubtful > 1) {
    throw new CsvRefusal('glucoseInMmol', { row: firstInMmol });
  }
  const order = dateOrderOf(contents.dates, first.dateOrder) ?? contents.dateOrder;
  const guessedRight = order === contents.dateOrder && !(hasMmol && underLimit + doubtful > 0);
  return guessedRight ? contents : (await read({ dateOrder: order, hasMmol })).contents;
}
