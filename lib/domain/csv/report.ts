import { groups } from 'd3-array';
import type { TFunction } from 'i18next';
import { type Formatter, isolate } from '../format';
import type { GlucoseUnit } from '../glucose';
import type { ImportCounts } from '../sameEntry';
import type { Leftovers } from './contents';
import type { TidyCounts } from './days';
import type { Remark, SkipReason } from './layouts/layout';

export interface ImportReport extends Leftovers, TidyCounts, ImportCounts {
  /** Entries and diary notes, with the rows that gave an existing entry a value that it lacked. */
  imported: number;
  /** Doses of the insulins that the user chose to leave out. */
  dosesLeftOut: number;
  /** The unit that the file uses. */
  glucoseUnit: GlucoseUnit;
}

type Counter = Pick<Formatter, 'count'>;
type Description = { summary: string; details: string[] };

const ROWS_IN_SUMMARY = 10;
const RUNS_PER_REASON = 100;

const rowOrRows = (rows: number[]): 'row' | 'rows' => (rows.length === 1 ? 'row' : 'rows');

/** "4, 7, 8, 10–14", ending in "…" if there are more than `limit` such parts. */
function rowList(rows: number[], limit: number, shortestRun: number): string {
  const parts: string[] = [];
  let start = 0;
  while (start < rows.length && parts.length < limit) {
    let end = start;
    while (rows[end + 1] === rows[end]! + 1) end++;
    if (end - start + 1 < shortestRun) end = start;
    parts.push(end === start ? `${rows[start]}` : `${rows[start]}–${rows[end]}`);
    start = end + 1;
  }
  return [...parts, ...(start < rows.length ? ['…'] : [])].join(', ');
}

function countLines(t: TFunction, format: Counter, counts: Record<string, number | undefined>): string[] {
  return Object.entries(counts).flatMap(([name, count]) =>
    count ? [t(`csv.report.${name as 'alreadyPresent'}`, { number: format.count(count) })] : [],
  );
}

/** A line for each way in which the diary has some of the file already. */
export function describeExisting(t: TFunction, format: Counter, report: ImportReport): string[] {
  const { alreadyPresent, otherNotes, loggedByHand, deleted } = report;
  return countLines(t, format, { alreadyPresent, otherNotes, loggedByHand, deleted });
}

/** A line for each reason why something is not imported as it stands. */
export function describeLeftovers(t: TFunction, format: Counter, report: ImportReport): string[] {
  const { skipped, remarks, unreadColumns, nearScans, repeatedReadings, dosesLeftOut, glucoseUnit } = report;
  const reasonText = (reason: SkipReason | Exclude<Remark, 'atLimit'>): string =>
    t(`csv.skipped.${reason === 'glucoseOutOfRange' && glucoseUnit === 'mmol' ? 'mmolOutOfRange' : reason}`);

  const rowLines = groups(skipped, ({ reason }) => reason).map(([reason, group]) => {
    const rows = group.map(({ row }) => row);
    const list = rowList(rows, RUNS_PER_REASON, 3);
    return t(`csv.report.${rowOrRows(rows)}Reason`, { rows: list, reason: reasonText(reason) });
  });
  const valueLines = Array.from(remarks).flatMap(([reason, { count, rows }]) =>
    reason === 'atLimit'
      ? countLines(t, format, { atLimit: count })
      : t('csv.report.values', {
          count,
          number: format.count(count),
          reason: reasonText(reason),
          where: t(`csv.report.${rowOrRows(rows)}`, { rows: rowList(rows, ROWS_IN_SUMMARY, 3) }),
        }),
  );
  const columns = unreadColumns.map(isolate).join(', ');
  return [
    ...rowLines,
    ...valueLines,
    ...countLines(t, format, { nearScans, repeatedReadings, dosesLeftOut }),
    ...(columns ? [t('csv.report.unread', { columns })] : []),
  ];
}

/** "586 imported, 2 skipped (rows 63, 217)", then a line for each reason and whatever else was left out. */
export function describeImport(t: TFunction, format: Counter, report: ImportReport): Description {
  const rows = report.skipped.map(({ row }) => row);
  const [imported, skipped] = [report.imported, rows.length].map(format.count);
  const counts = t('csv.report.counts', { imported, skipped });
  const where = t(`csv.report.${rowOrRows(rows)}`, { rows: rowList(rows, ROWS_IN_SUMMARY, ROWS_IN_SUMMARY) });
  return {
    summary: rows.length > 0 ? `${counts} (${where})` : counts,
    details: [...describeExisting(t, format, report), ...describeLeftovers(t, format, report)],
  };
}
