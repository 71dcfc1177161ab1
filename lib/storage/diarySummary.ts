import { includesMoment, last24Hours, todaySpan } from '../domain/charts/period';
import { aheadAfterMs, type Summary } from '../domain/diary/latest';
import { readingAt, seriesWithin } from '../domain/readings';
import { instantsAround, MINUTE_MS, type Moment } from '../domain/time';
import type { Sql } from './database';
import { dailyTotals } from './logged';
import { newestReadings, readingSeries } from './readings';

/** `now` is the start of the current minute. */
export async function readSummary(sql: Sql, now: Moment): Promise<Summary> {
  const today = todaySpan(now);
  const recent = last24Hours(now.atMs);
  const both = {
    fromMs: Math.min(recent.fromMs, instantsAround(today).fromMs),
    toMs: Math.max(recent.toMs, today.untilMs!),
  };
  const [latest, series, totals] = await Promise.all([
    newestReadings(sql, 2, now.atMs + MINUTE_MS - 1),
    readingSeries(sql, both),
    dailyTotals(sql, today),
  ]);
  const total = (name: 'carbsGrams' | 'rapidUnits' | 'basalUnits'): number | null =>
    totals.reduce<number | null>((sum, day) => (day[name] === null ? sum : (sum ?? 0) + day[name]), null);
  return {
    latest,
    last24Hours: seriesWithin(series, { ...recent, toMs: aheadAfterMs(now.atMs) }),
    today: {
      mgdl: series.mgdl.filter((_, index) => includesMoment(today, readingAt(series, index))),
      carbsGrams: total('carbsGrams'),
      rapidUnits: total('rapidUnits'),
      basalUnits: total('basalUnits'),
    },
  };
}
