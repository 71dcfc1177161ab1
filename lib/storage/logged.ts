import { allowsDay, type PeriodSpan } from '../domain/charts/period';
import type { Entry } from '../domain/entry';
import { dayOf } from '../domain/time';
import type { DayTotals } from '../domain/totals';
import type { Sql } from './database';
import { ENTRY_COLUMNS } from './entries';
import { IN_SPAN, spanParams } from './span';

/** Every entry except imported readings with nothing else logged, oldest first. The index skips those. */
export async function loggedEntries(sql: Sql, span: PeriodSpan): Promise<Entry[]> {
  const entries = await sql.all<Entry>(
    `SELECT ${ENTRY_COLUMNS} FROM entries INDEXED BY logged_by_time
     WHERE is_bare = 0 AND ${IN_SPAN} ORDER BY at_ms, seq`,
    spanParams(span),
  );
  return entries.filter((entry) => allowsDay(span, dayOf(entry)));
}

/** Only the days with carbs or insulin, oldest first. */
export async function dailyTotals(sql: Sql, span: PeriodSpan): Promise<DayTotals[]> {
  const totals = await sql.all<DayTotals>(
    `SELECT local_day AS day, sum(carbs_g) AS carbsGrams,
       sum(insulin_units) FILTER (WHERE kind = 'rapid') AS rapidUnits,
       sum(insulin_units) FILTER (WHERE kind = 'basal') AS basalUnits
     FROM entries INDEXED BY logged_by_time LEFT JOIN medications ON medications.id = medication_id
     WHERE is_bare = 0 AND ${IN_SPAN} AND coalesce(carbs_g, insulin_units) IS NOT NULL
     GROUP BY local_day ORDER BY local_day`,
    spanParams(span),
  );
  return totals.filter(({ day }) => allowsDay(span, day));
}
