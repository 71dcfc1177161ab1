import { daysOf, type PeriodSpan } from '../charts/period';
import { SENSOR_GAP_MS } from '../charts/sensor';
import type { GlucoseRange } from '../glucose';
import { seriesFrom, type SourcedSeries } from '../readings';
import { type Share, shareOf } from '../statistics';
import type { TargetSet } from '../targets';
import { DAY_MS, dayOf, minuteOfDay, MINUTE_MS, type Moment } from '../time';

/** `above` is high and very high together, and `below` is low and very low. */
export type GoalName = GlucoseRange | 'above' | 'below';

type Goals = Partial<Record<GoalName, string>>;

/** Battelino et al., 2019. They are shares of time, so they are given only for a sensor's readings. */
const ADULT_GOALS: Goals = { veryHigh: '<5%', above: '<25%', inRange: '>70%', below: '<4%', veryLow: '<1%' };
const OLDER_GOALS: Goals = { veryHigh: '<10%', inRange: '>50%', below: '<1%' };

export function sensorGoals(targetSet: TargetSet): Goals {
  return targetSet === 'older' ? OLDER_GOALS : ADULT_GOALS;
}

/** How much of the period, as far as it has passed, lies between sensor readings with no gap. */
export function sensorCoverage(series: SourcedSeries, span: PeriodSpan, now: Moment): Share {
  const { atMs } = seriesFrom(series, 'sensor');
  let coveredMs = 0;
  for (let index = 1; index < atMs.length; index++) {
    const waitMs = atMs[index]! - atMs[index - 1]!;
    if (waitMs <= SENSOR_GAP_MS) coveredMs += waitMs;
  }
  const days = 'fromMs' in span ? null : daysOf(span);
  const restOfTodayMs = days?.at(-1) === dayOf(now) ? DAY_MS - minuteOfDay(now) * MINUTE_MS : 0;
  const periodMs = Math.max((days?.length ?? 1) * DAY_MS - restOfTodayMs, MINUTE_MS);
  // A flight west, or the end of summer time, makes a day longer than 24 hours.
  return shareOf(Math.min(coveredMs, periodMs), periodMs);
}
