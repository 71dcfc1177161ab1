import type { PeriodSpan } from '../domain/charts/period';
import type { Entry } from '../domain/entry';
import type { ReportOptions } from '../domain/report/options';
import type { Day } from '../domain/time';
import type { Sql } from './database';
import { ENTRY_COLUMNS } from './entries';
import { IN_SPAN, spanParams } from './span';

/** The imported readings of these days that have no context, carbs, insulin or note, oldest first. */
export function plainReadings(sql: Sql, span: PeriodSpan, days: Day[]): Promise<Entry[]> {
  return sql.all(
    `SELECT ${ENTRY_COLUMNS} FROM entries INDEXED BY entries_by_day
     WHERE local_day IN (SELECT value FROM json_each(?5)) AND ${IN_SPAN} AND is_bare AND NOT is_duplicate
     ORDER BY at_ms, seq`,
    [...spanParams(span), JSON.stringify(days)],
  );
}

export async function readReportOptions(sql: Sql): Promise<ReportOptions> {
  const [row] = await sql.all<ReportOptions>(
    'SELECT name, questions, summary_only AS isSummaryOnly FROM report_options',
  );
  return { ...row!, isSummaryOnly: Boolean(row!.isSummaryOnly) };
}

export async function writeReportOptions(sql: Sql, options: ReportOptions): Promise<void> {
  const values = [options.name.trim(), options.questions.trim(), Number(options.isSummaryOnly)];
  await sql.run('UPDATE report_options SET name = ?, questions = ?, summary_only = ?', values);
}
