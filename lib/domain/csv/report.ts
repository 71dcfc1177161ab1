import type { TFunction } from 'i18next';
import type { Formatter } from '../format';
import type { Leftovers } from './entries';
import type { CsvRefusal } from './refusal';
import type { SkipReason } from './row';

export interface ImportReport extends Leftovers {
  imported: number;
  alreadyPresent: number;
  /** Of those, the rows whose note is not their entry's. */
  otherNotes: number;
}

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

/** "586 imported, 2 skipped (rows 63, 217)", then a line for each reason and whatever else was left out. */
export function describeImport(
  t: TFunction,
  format: Pick<Formatter, 'count'>,
  { imported, alreadyPresent, otherNotes, skipped, unreadColumns }: ImportReport,
): { summary: string; details: string[] } {
  const byReason = new Map<SkipReason, number[]>();
  for (const { row, reason } of skipped) {
    if (!byReason.has(reason)) byReason.set(reason, []);
    byReason.get(reason)!.push(row);
  }
  const details = Array.from(byReason, ([reason, rows]) =>
    t(`csv.report.${rowOrRows(rows)}Reason`, {
      rows: rowList(rows, RUNS_PER_REASON, 3),
      reason: t(`csv.skipped.${reason}`),
    }),
  );
  if (otherNotes > 0) details.unshift(t('csv.report.otherNotes', { number: format.count(otherNotes) }));
  if (alreadyPresent > 0) details.unshift(t('csv.report.present', { number: format.count(alreadyPresent) }));
  if (unreadColumns.length > 0) details.push(t('csv.report.unread', { columns: unreadColumns.join(', ') }));

  const counts = t('csv.report.counts', {
    imported: format.count(imported),
    skipped: format.count(skipped.length),
  });
  const rows = skipped.map(({ row }) => row);
  const where = t(`csv.report.${rowOrRows(rows)}`, { rows: rowList(rows, ROWS_IN_SUMMARY, ROWS_IN_SUMMARY) });
  return { summary: rows.length > 0 ? `${counts} (${where})` : counts, details };
}

export function describeRefusal(t: TFunction, { reason, details }: CsvRefusal): string {
  return t('csv.notImported', { cause: t(`csv.refused.${reason}`, { replace: details }) });
}
