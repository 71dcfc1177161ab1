import type { PeriodSpan } from '../domain/charts/period';
import type { Entry } from '../domain/entry';
import type { Day } from '../domain/time';
import type { Sql } from './database';
import { ENTRY_COLUMNS } from './entries';
import { loggedEntries } from './logged';
import { IN_SPAN, spanParams } from './span';

/** Every logged entry, and the bare imported readings of these days, oldest first. */
export async function logbookEntries(sql: Sql, span: PeriodSpan, unfoldedDays: Day[]): Promise<Entry[]> {
  const [logged, bare] = await Promise.all([
    loggedEntries(sql, span),
    sql.all<Entry>(
      `SELECT ${ENTRY_COLUMNS} FROM entries INDEXED BY entries_by_day
       WHERE local_day IN (SELECT value FROM json_each(?5)) AND ${IN_SPAN} AND is_bare AND NOT is_duplicate
       ORDER BY at_ms, seq`,
      [...spanParams(span), JSON.stringify(unfoldedDays)],
    ),
  ]);
  return [...bare, ...logged].sort((a, b) => a.atMs - b.atMs);
}
