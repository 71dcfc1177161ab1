import type { Amount } from '../domain/charts/amounts';
import { includesMoment, last24Hours, type PeriodDays, todaySpan } from '../domain/charts/period';
import { aheadAfterMs } from '../domain/diary/latest';
import {
  amountsWithTile,
  type ContextHistory,
  contextHistory,
  HISTORY_DAYS,
  MIN_SPARKLINE_READINGS,
  type Summary,
  TILE_DAYS,
} from '../domain/diary/summary';
import type { Context } from '../domain/entry';
import { type Reading, readingAt, seriesWithin } from '../domain/readings';
import { type Day, instantsAround, MINUTE_MS, type Moment } from '../domain/time';
import type { DayTotals } from '../domain/totals';
import type { Sql } from './database';
import { nearestDay } from './diaryDays';
import { newestReadings, readingSeries } from './readings';
import { IN_SPAN, spanParams } from './span';

function lastDays(count: number, today: PeriodDays): PeriodDays {
  return { ...today, firstDay: today.lastDay - count + 1 };
}

/** Today's totals, how often each amount was logged lately, and the diary's first day. */
type AmountsRow = Omit<DayTotals, 'day'> & Record<Amount, number> & { firstDay: Day | null };

async function readAmounts(sql: Sql, today: PeriodDays): Promise<AmountsRow> {
  const [row] = await sql.all<AmountsRow>(
    `SELECT sum(carbs_g) FILTER (WHERE local_day >= ?5) AS carbsGrams,
       sum(insulin_units) FILTER (WHERE local_day >= ?5 AND kind = 'rapid') AS rapidUnits,
       sum(insulin_units) FILTER (WHERE local_day >= ?5 AND kind = 'basal') AS basalUnits,
       count(carbs_g) AS carbs, total(kind = 'rapid') AS rapid, total(kind = 'basal') AS basal,
       ${nearestDay('after', '-1')} AS firstDay
     FROM entries INDEXED BY logged_by_time LEFT JOIN medications ON medications.id = medication_id
     WHERE is_bare = 0 AND ${IN_SPAN}`,
    [...spanParams(lastDays(TILE_DAYS, today)), today.firstDay],
  );
  return row!;
}

async function readHistory(sql: Sql, context: Context, today: PeriodDays): Promise<ContextHistory | null> {
  const readings = await sql.all<Reading>(
    `SELECT at_ms AS atMs, offset_min AS offsetMin, glucose_mgdl AS mgdl FROM entries INDEXED BY logged_by_time
     WHERE is_bare = 0 AND ${IN_SPAN} AND context = ?5 AND glucose_mgdl IS NOT NULL AND NOT is_duplicate
     ORDER BY at_ms, seq`,
    [...spanParams(lastDays(HISTORY_DAYS, today)), context],
  );
  return contextHistory(context, readings, today.lastDay);
}

/** `now` is the start of the current minute. Entries that are ahead of the clock are left out. */
export async function readSummary(sql: Sql, now: Moment): Promise<Summary> {
  const recent = { ...last24Hours(now.atMs), toMs: aheadAfterMs(now.atMs) };
  const wholeToday = todaySpan(now);
  const today = { ...wholeToday, untilMs: Math.min(wholeToday.untilMs!, recent.toMs) };
  const [latest, series, { carbsGrams, rapidUnits, basalUnits, firstDay, ...counts }] = await Promise.all([
    newestReadings(sql, 2, now.atMs + MINUTE_MS - 1),
    readingSeries(sql, { ...recent, fromMs: Math.min(recent.fromMs, instantsAround(today).fromMs) }),
    readAmounts(sql, today),
  ]);
  const sparkline = seriesWithin(series, recent);
  const context = sparkline.mgdl.length < MIN_SPARKLINE_READINGS && latest[0]?.context;
  const mgdl = series.mgdl.filter((_, index) => includesMoment(today, readingAt(series, index)));
  return {
    latest,
    last24Hours: sparkline,
    history: context ? await readHistory(sql, context, today) : null,
    today: { mgdl, carbsGrams, rapidUnits, basalUnits },
    amounts: amountsWithTile(counts, firstDay, today.lastDay),
  };
}
