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
}

/** One pass through a file. A second is made if the file's end shows that the first guessed wrong. */
interface Pass {
  table: Table;
  /** A layout may carry a date from row to row, so each pass needs a new one. */
  createLayout(): Layout;
  clock: Clock;
  dateOrder?: DateOrder;
  /** Set for the second pass. Where some readings are in mmol/L, a whole 21 is one of them too. */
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

function guessDateOrder(rows: TableRow[], { createLayout, clock }: Pass): DateOrder {
  const [layout, { evidence, see }] = [createLayout(), dateWatcher(dayOf(momentNow(clock)))];
  for (const { cells } of rows) {
    const time = readTimestamp(layout.timeOf(cells)?.trim() ?? '');
    if (time) see(time.date);
  }
  return dateOrderOf(evidence) ?? 'dayFirst';
}

/** Reads and checks the whole file, or rejects with a `CsvRefusal`. `onProgress` may throw, to stop. */
export async function readContents(
  file: ByteSource,
  pass: Pass,
  onProgress?: (progress: number) => void,
): Promise<FileContents> {
  const { table, clock } = pass;
  const layout = pass.createLayout();
  const [isOwn, nowMs, timeZone] = [layout.source === 'diary', clock.nowMs(), clock.timeZone()];
  const lastPlace = layout.lastPlace ?? Math.max(...layout.places);
  const { evidence: dates, see } = dateWatcher(dayOf(momentNow(clock)));
  const [days, insulins]: [FileContents['days'], FileContents['insulins']] = [new Map(), new Map()];
  const { skipped, remarks }: Omit<Leftovers, 'unreadColumns'> = { skipped: [], remarks: new Map() };
  const unread = new Set<number>();
  const readings = { fractions: 0, underLimit: 0, doubtful: 0, higher: 0, firstInMmol: 0 };
  const isKnownZone = memoize(isZone);
  const keyOf = memoize((kind: InsulinLabel['kind']) =>
    memoize((name: string) => insulinKey({ name, kind })),
  );
  let [dateOrder, entriesWithMore] = [pass.dateOrder, 0];

  function entryOf(values: RowValues, { atMs, offsetMin }: Moment, isLocalTime: boolean): FileEntry {
    const { glucose = null, glucoseUnit = layout.glucoseUnit, insulinUnits = null, insulin } = values;
    const { context = null, carbsGrams = null, note = '', reading = 'meter' } = values;
    const glucoseMgdl = glucose === null ? null : toMgdl(glucose, glucoseUnit);
    const medicationId = insulin && insulinUnits !== null ? keyOf(insulin.kind)(insulin.name) : null;
    return {
      atMs,
      offsetMin,
      glucoseMgdl,
      context,
      carbsGrams,
      insulinUnits,
      medicationId,
      note,
      reading,
      isLocalTime,
    };
  }

  function remark(reason: SkipReason | Remark, row: number): void {
    const found = remarks.get(reason) ?? { count: 0, rows: [] };
    remarks.set(reason, found);
    if (found.count++ < ROWS_NAMED && found.rows.at(-1) !== row) found.rows.push(row);
  }

  /** Spots mmol/L in a column of mg/dL: 22.2 is a very high reading that would be stored as a very low one. */
  function isInMmol({ glucose, glucoseUnit = layout.glucoseUnit }: RowValues, row: number): boolean {
    if (!glucose || glucoseUnit === 'mmol') return false;
    if (glucose > HIGHEST_MMOL) {
      readings.higher++;
      return false;
    }
    const isFraction = !Number.isInteger(glucose);
    readings[isFraction ? 'fractions' : glucose < VALID_MGDL.min ? 'underLimit' : 'doubtful']++;
    if (isFraction || glucose < VALID_MGDL.min) readings.firstInMmol ||= row;
    return isFraction || pass.hasMmol === true;
  }

  /** In the app's own format one bad cell skips the row. Another app's row only loses that value. */
  function check(entry: FileEntry, values: RowValues, row: number): SkipReason | undefined {
    if (isInMmol(values, row)) {
      if (isOwn) return 'glucoseInMmol';
      entry.glucoseMgdl = null;
      remark('glucoseInMmol', row);
    }
    for (const problem of entryProblems(entry, nowMs)) {
      if (problem === 'empty') continue;
      const lost = LOST_BY[problem];
      const fields = Object.keys(lost ?? {}) as (keyof FileEntry)[];
      const reason = fields.some((field) => Number.isNaN(entry[field])) ? 'badNumber' : problem;
      if (isOwn || !lost) return reason;
      Object.assign(entry, lost);
      remark(reason, row);
    }
    if (!isOwn && entry.glucoseMgdl === null) entry.context = null;
    if (values.remark) remark(values.remark, row);
  }

  function keep(day: Day, entry: FileEntry, label: InsulinLabel | undefined): void {
    if (isEmpty(entry)) return;
    const key = entry.medicationId;
    if (key !== null && !insulins.has(key)) insulins.set(key, { ...label!, doses: 0 });
    if (key !== null) insulins.get(key)!.doses++;
    const isSmall = isBare(entry);
    if (!isSmall) entriesWithMore++;
    if (!days.has(day)) days.set(day, []);
    days.get(day)!.push(isSmall ? pack(entry) : entry);
  }

  /** Returns why, if the whole row is skipped. */
  function readRow({ number, cells, isCutShort }: TableRow, order: DateOrder): SkipReason | undefined {
    const text = layout.timeOf(cells);
    if (text === null) return;
    if (isCutShort && cells.length <= lastPlace + 1) return 'cutShort';
    if (cells.length > table.header.length && !isBlank(cells.slice(table.header.length))) return 'extraCells';

    const time = readTimestamp(text.trim());
    if (time) see(time.date);
    const values = layout.valuesOf(cells);
    if (values.length === 0) return;
    if (values === 'otherTable') return values;
    if (!time || time.date[order] === null) return 'badTime';
    if (typeof values === 'string') return values;

    const zone = layout.zoneOf?.(cells);
    const hasZone = zone !== undefined && isKnownZone(zone);
    for (const one of values) {
      const own = one.time === undefined ? time : readTimestamp(one.time);
      const ownDay = own && own.date[order];
      let reason: SkipReason | undefined = 'badTime';
      if (own && ownDay !== null) {
        const later = one.laterMs ? { ...own, msOfDay: own.msOfDay + one.laterMs } : own;
        const moment = momentOn(ownDay, later, hasZone ? zone : timeZone);
        const entry = entryOf(one, moment, own.offsetMin === null && !hasZone);
        reason = check(entry, one, number);
        if (!reason) keep(ownDay + Math.floor(later.msOfDay / DAY_MS), entry, one.insulin);
      }
      if (reason && one.time === undefined) return reason;
      if (reason) remark(reason, number);
    }
  }

  const others = [...table.header.keys()].filter((place) => !layout.places.includes(place));
  await readRows(file, table, (rows, progress) => {
    dateOrder ??= guessDateOrder(rows, pass);
    for (const row of rows) {
      const reason = readRow(row, dateOrder);
      if (reason) skipped.push({ row: row.number, reason });
    }
    for (const place of others) if (rows.some(({ cells }) => cells[place]?.trim())) unread.add(place);
    if (skipped.length > MOST_SKIPPED) throw new CsvRefusal('tooManySkipped', { ...skipped[0] });
    if (entriesWithMore > MOST_ENTRIES_WITH_MORE) throw new CsvRefusal('tooManyEntries');
    if (!isOwn && insulins.size > MOST_INSULINS) throw new CsvRefusal('tooManyInsulins');
    onProgress?.(progress);
  });

  const { fractions, underLimit, doubtful, higher, firstInMmol } = readings;
  // One whole number under the limit is more likely a slip than another unit.
  const hasMmol = fractions > 0 || underLimit > 1;
  if (isOwn && hasMmol && higher === 0 && fractions + underLimit + doubtful > 1)
    throw new CsvRefusal('glucoseInMmol', { row: firstInMmol });
  const order = dateOrderOf(dates, pass.dateOrder) ?? dateOrder;
  const guessedWrong = order !== dateOrder || (hasMmol && underLimit + doubtful > 0);
  if (guessedWrong && pass.hasMmol === undefined)
    return readContents(file, { ...pass, dateOrder: order, hasMmol }, onProgress);
  const unreadColumns = table.header.flatMap((title, place) => (unread.has(place) && title.trim()) || []);
  return { layout, isOwn, timeZone, days, insulins, dates, skipped, remarks, unreadColumns };
}
