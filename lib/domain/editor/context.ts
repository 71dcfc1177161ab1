import { CONTEXTS, type Context } from '../entry';
import { DAY_MS, dayOf, HOUR_MS, MINUTE_MS, minuteOfDay, type Moment, startOfMinute } from '../time';

const AFTER_MEAL_MS = { from: 30 * MINUTE_MS, to: 3 * HOUR_MS };
const MORNING_STARTS = 4 * 60;
const MORNING_ENDS = 10 * 60;
const BEDTIME_STARTS = 21 * 60 + 30;
const DAY_MINUTES = DAY_MS / MINUTE_MS;

/** A habit is read from the last `readings` within `minutes` of a time of day, on the `days` before. */
export const HABIT = { days: 30, minutes: 60, readings: 10, leastReadings: 3 };

/** Carbs logged with a low, or this soon after one, treat it. */
export const TREATS_LOW_MS = 30 * MINUTE_MS;

export interface LoggedCarbs {
  atMs: number;
  /** Such carbs end a fast, but make nothing "after meal". */
  treatsLow: boolean;
}

export interface LoggedContext extends Moment {
  context: Context;
}

/** What the diary has around an entry's time. */
export interface ContextHistory {
  carbs: LoggedCarbs[];
  /** Oldest first. */
  readings: LoggedContext[];
}

interface Clues extends ContextHistory {
  isRecheckDue: boolean;
  isPostMealDue: boolean;
  /** When "Eating now" was tapped. */
  eatingTimes: number[];
  reminderContext: Context | null;
}

export function contextByClock(minute: number): Context {
  if (minute < MORNING_STARTS) return 'night';
  if (minute < MORNING_ENDS) return 'fasting';
  return minute >= BEDTIME_STARTS ? 'bedtime' : 'beforeMeal';
}

/** The context that most of the recent readings at this time of day have, if any. */
function usualContext(moment: Moment, readings: LoggedContext[]): Context | undefined {
  const [day, minute] = [dayOf(moment), minuteOfDay(moment)];
  const recent = readings
    .filter((reading) => {
      const daysAgo = day - dayOf(reading);
      const apart = Math.abs(minuteOfDay(reading) - minute);
      return daysAgo >= 1 && daysAgo <= HABIT.days && Math.min(apart, DAY_MINUTES - apart) <= HABIT.minutes;
    })
    .slice(-HABIT.readings);
  return CONTEXTS.find((context) => {
    const count = recent.filter((reading) => reading.context === context).length;
    return count >= HABIT.leastReadings && count > recent.length / 2;
  });
}

/** The context for a new reading, however the editor was opened. */
export function suggestedContext(moment: Moment, clues: Clues): Context {
  if (clues.isRecheckDue) return 'other';
  if (clues.isPostMealDue) return 'afterMeal';

  const minute = minuteOfDay(moment);
  const ageOf = ({ atMs }: { atMs: number }): number => startOfMinute(moment.atMs) - startOfMinute(atMs);
  const eaten = [...clues.carbs, ...clues.eatingTimes.map((atMs) => ({ atMs, treatsLow: false }))].filter(
    (food) => ageOf(food) >= 0,
  );
  const isAfterMeal = eaten.some(
    (food) => !food.treatsLow && ageOf(food) >= AFTER_MEAL_MS.from && ageOf(food) <= AFTER_MEAL_MS.to,
  );
  const hasEaten = eaten.some((food) => ageOf(food) <= (minute - MORNING_STARTS) * MINUTE_MS);
  // Someone who logs no carbs has usually had breakfast soon after their fasting reading.
  const hasTestedFasting = clues.readings.some(
    (reading) =>
      reading.context === 'fasting' &&
      dayOf(reading) === dayOf(moment) &&
      ageOf(reading) >= AFTER_MEAL_MS.from,
  );
  const isPossible = (context: Context): boolean => context !== 'fasting' || !(hasEaten || hasTestedFasting);

  const { reminderContext } = clues;
  const yieldsToMeal = reminderContext === 'fasting' || reminderContext === 'beforeMeal';
  if (isAfterMeal && (reminderContext === null || yieldsToMeal)) return 'afterMeal';
  return (
    [reminderContext, usualContext(moment, clues.readings), contextByClock(minute)].find(
      (context) => context && isPossible(context),
    ) ?? (hasEaten ? 'beforeMeal' : 'afterMeal')
  );
}
