import { mean } from 'd3-array';
import { type Amount, AMOUNTS } from '../charts/amounts';
import type { Context, Entry } from '../entry';
import type { Reading, ReadingSeries } from '../readings';
import { type Day, dayOf } from '../time';
import type { DayTotals } from '../totals';

/** All that the top of the Diary shows. It is read as one, so that a Save draws it once. */
export interface Summary {
  /** The latest reading and the one before it. */
  latest: (Entry & { glucoseMgdl: number })[];
  last24Hours: ReadingSeries;
  /** Drawn in place of the last 24 hours, for someone who tests once or twice a day. */
  history: ContextHistory | null;
  today: Omit<DayTotals, 'day'> & { mgdl: number[] };
  /** The amounts that have a tile. */
  amounts: Amount[];
}

/** Two weeks of readings with the latest reading's context. */
export interface ContextHistory {
  context: Context;
  /** Oldest first. */
  readings: Reading[];
  /** The mean of the last 7 days. Null if they have no reading. */
  meanMgdl: number | null;
  /** The mean of the 7 days before those. Null unless they have readings on at least half as many days. */
  previousMeanMgdl: number | null;
}

export const WEEK_DAYS = 7;
export const HISTORY_DAYS = 2 * WEEK_DAYS;
/** With fewer readings than this in 24 hours, the hero looks for a history. */
export const MIN_SPARKLINE_READINGS = 3;
const MIN_HISTORY_READINGS = 4;
/** An amount keeps its tile for this long after it was last logged. */
export const TILE_DAYS = 30;

/** Null with too few readings to draw. */
export function contextHistory(context: Context, readings: Reading[], today: Day): ContextHistory | null {
  if (readings.length < MIN_HISTORY_READINGS) return null;
  const thisWeek = readings.filter((reading) => dayOf(reading) > today - WEEK_DAYS);
  const weekBefore = readings.filter((reading) => dayOf(reading) <= today - WEEK_DAYS);
  const meanOf = (week: Reading[]): number | null => mean(week, ({ mgdl }) => mgdl) ?? null;
  const daysIn = (week: Reading[]): number => new Set(week.map(dayOf)).size;
  const isComparable = thisWeek.length > 0 && 2 * daysIn(weekBefore) >= daysIn(thisWeek);
  return {
    context,
    readings,
    meanMgdl: meanOf(thisWeek),
    previousMeanMgdl: isComparable ? meanOf(weekBefore) : null,
  };
}

/** In its first week a diary has every tile, which shows what can be logged. `firstDay` is null while it is empty. */
export function amountsWithTile(
  recentCounts: Record<Amount, number>,
  firstDay: Day | null,
  today: Day,
): Amount[] {
  const isFirstWeek = firstDay === null || today - firstDay < WEEK_DAYS;
  return AMOUNTS.filter((amount) => isFirstWeek || recentCounts[amount] > 0);
}
