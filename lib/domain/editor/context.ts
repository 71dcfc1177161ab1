import type { Context } from '../entry';
import { HOUR_MS, MINUTE_MS, minuteOfDay, type Moment, startOfMinute } from '../time';
import type { Draft } from './draft';

const AFTER_MEAL_MS = { from: 30 * MINUTE_MS, to: 3 * HOUR_MS };
const MORNING_STARTS = 4 * 60;
const MORNING_ENDS = 10 * 60;
const BEDTIME_STARTS = 21 * 60 + 30;

/** No meal further back than this changes a suggestion. */
export const MEALS_MATTER_MS = (MORNING_ENDS - MORNING_STARTS) * MINUTE_MS;

/** Carbs logged with a low, or this soon after one, treat it. */
export const TREATS_LOW_MS = 30 * MINUTE_MS;

export interface LoggedCarbs {
  atMs: number;
  /** Such carbs end a fast, but make nothing "after meal". */
  treatsLow: boolean;
}

export function contextByTime(moment: Moment, mealTimes: number[], carbTimes = mealTimes): Context {
  const minute = minuteOfDay(moment);
  const agesOf = (times: number[]): number[] =>
    times.map((atMs) => startOfMinute(moment.atMs) - startOfMinute(atMs)).filter((age) => age >= 0);
  if (agesOf(mealTimes).some((age) => age >= AFTER_MEAL_MS.from && age <= AFTER_MEAL_MS.to))
    return 'afterMeal';
  if (minute < MORNING_STARTS) return 'night';
  const hasEaten = agesOf(carbTimes).some((age) => age <= (minute - MORNING_STARTS) * MINUTE_MS);
  if (minute < MORNING_ENDS && !hasEaten) return 'fasting';
  return minute >= BEDTIME_STARTS ? 'bedtime' : 'beforeMeal';
}

/** Null for a reading that was stored without a context: editing it must not add one. */
export function suggestedContext(
  draft: Draft,
  moment: Moment,
  carbs: LoggedCarbs[],
  isPostMealDue: boolean,
): Context | null {
  if (draft.original && draft.original.glucoseMgdl !== null) return null;
  const mealTimes = carbs.flatMap(({ atMs, treatsLow }) => (treatsLow ? [] : atMs));
  const byTime = contextByTime(
    moment,
    mealTimes,
    carbs.map(({ atMs }) => atMs),
  );
  return draft.reminderContext ?? (isPostMealDue ? 'afterMeal' : byTime);
}
