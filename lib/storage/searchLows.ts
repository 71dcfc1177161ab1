import { range } from 'd3-array';
import { includesMoment } from '../domain/charts/period';
import { SENSOR_GAP_MS } from '../domain/charts/sensor';
import { SENSOR_DAY_READINGS } from '../domain/entry';
import { RANGE_LIMITS_MGDL } from '../domain/glucose';
import { LOW_GAP_MS, lowsOf } from '../domain/lows';
import { dayRuns, type SourcedSeries } from '../domain/readings';
import type { FoundLows, Search } from '../domain/search/search';
import { ALL_TIME, DAY_MS, MINUTE_MS } from '../domain/time';
import type { Sql } from './database';
import { withDayEachSide } from './periodRecords';
import { periodReadings } from './readings';
import { IN_SPAN, spanParams } from './span';

/** The newest readings under 70, oldest first. `isSensor` is 1 for every imported one, until `markSensor` has run. */
async function lowReadings(sql: Sql, { span }: Search, limit: number): Promise<SourcedSeries> {
  const [row] = await sql.all<{ columns: string }>(
    `SELECT json_object('atMs', json_group_array(at_ms), 'offsetMin', json_group_array(offset_min),
       'mgdl', json_group_array(glucose_mgdl), 'context', json_group_array(context),
       'isSensor', json_group_array(is_imported)) AS columns
     FROM (SELECT * FROM (
       SELECT at_ms, seq, offset_min, glucose_mgdl, context,
         source <> 'manual' AND coalesce(context, carbs_g, insulin_units) IS NULL AS is_imported
       FROM entries INDEXED BY lows_by_time
       WHERE glucose_mgdl < ${RANGE_LIMITS_MGDL.low} AND NOT is_duplicate AND ${IN_SPAN}
       ORDER BY at_ms DESC, seq DESC LIMIT ?5
     ) ORDER BY at_ms, seq)`,
    [...spanParams(span ? withDayEachSide(span) : ALL_TIME), limit],
  );
  return JSON.parse(row!.columns) as SourcedSeries;
}

/** For each instant, whether the day that starts then has enough imported readings to be a sensor's. */
async function areSensorDays(sql: Sql, midnights: number[]): Promise<boolean[]> {
  const rows = await sql.all<{ isFull: number }>(
    `SELECT EXISTS (
       SELECT 1 FROM entries INDEXED BY readings_by_time
       WHERE deleted_at IS NULL AND glucose_mgdl IS NOT NULL AND is_bare AND NOT is_duplicate
         AND at_ms BETWEEN day.value AND day.value + ${DAY_MS - 1} LIMIT 1 OFFSET ${SENSOR_DAY_READINGS}
     ) AS isFull FROM json_each(?) AS day ORDER BY day.key`,
    [JSON.stringify(midnights)],
  );
  return rows.map(({ isFull }) => isFull === 1);
}

/**
 * Corrects `isSensor` wherever it decides whether two readings are one low, without reading a sensor's whole days.
 * Resolves to whether any low was on a sensor day.
 */
async function markSensor(sql: Sql, series: SourcedSeries): Promise<boolean> {
  const { atMs, offsetMin, isSensor } = series;
  const days = [...dayRuns(series)];
  const midnights = days.map(([day, [run]]) => day * DAY_MS - offsetMin[run!.start]! * MINUTE_MS);
  const isFull = await areSensorDays(sql, midnights);
  if (!isFull.includes(true)) return false;
  const isSensorGap = (index: number): boolean => {
    const gapMs = atMs[index]! - atMs[index - 1]!;
    return gapMs > LOW_GAP_MS && gapMs <= SENSOR_GAP_MS;
  };
  for (const [day, runs] of days.filter((_, index) => !isFull[index])) {
    const doubtful = runs
      .flatMap(({ start, end }) => range(start, end))
      .filter((index) => isSensor[index] && (isSensorGap(index) || isSensorGap(index + 1)));
    if (doubtful.length === 0) continue;
    const { around } = await periodReadings(sql, { firstDay: day, lastDay: day });
    for (const index of doubtful) isSensor[index] = around.isSensor[around.atMs.indexOf(atMs[index]!)]!;
  }
  return true;
}

/** The lows among the newest `limit` low readings. Null if none is a sensor's, since each reading then has a row. */
export async function findSensorLows(sql: Sql, search: Search, limit: number): Promise<FoundLows | null> {
  const series = await lowReadings(sql, search, limit);
  if (!(await markSensor(sql, series))) return null;
  const hasMore = series.mgdl.length === limit;
  // The limit may have cut off the oldest low's start.
  const whole = lowsOf(series).slice(hasMore ? 1 : 0);
  const lows = whole.filter(({ start }) => includesMoment(search.span ?? ALL_TIME, start));
  return { search, lows: lows.reverse(), hasMore };
}
