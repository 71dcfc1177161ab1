import type { ReportOptions } from '../domain/report/options';
import type { Sql } from './database';

export async function readReportOptions(sql: Sql): Promise<ReportOptions> {
  const [row] = await sql.all<{ name: string; questions: string; summaryOnly: number }>(
    'SELECT name, questions, summary_only AS summaryOnly FROM report_options',
  );
  return { name: row!.name, questions: row!.questions, isSummaryOnly: Boolean(row!.summaryOnly) };
}

export async function writeReportOptions(sql: Sql, options: ReportOptions): Promise<void> {
  await sql.run('UPDATE report_options SET name = ?, questions = ?, summary_only = ?', [
    options.name.trim(),
    options.questions.trim(),
    Number(options.isSummaryOnly),
  ]);
}
