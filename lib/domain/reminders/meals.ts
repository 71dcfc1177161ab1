import { TREATS_LOW_MS } from '../editor/context';
import { isLow } from '../glucose';
import { dayOf, MINUTE_MS, weekdayOf } from '../time';
import { momentIn } from '../zone';
import type { PostMealReminder, RecentEntry, Records, Reminder, Situation } from './reminder';

const ONE_MEAL_MS = 30 * MINUTE_MS;
/** Carbs logged this long after a before-meal reading are still that reading's meal. */
const WAIT_FOR_CARBS_MS = 60 * MINUTE_MS;

const hasCarbs = ({ carbsGrams }: RecentEntry): boolean => carbsGrams !== null && carbsGrams > 0;

function isPartOfMeal(entry: RecentEntry, entries: RecentEntry[]): boolean {
  if (entry.source !== 'manual') return false;
  if (hasCarbs(entry)) return !entry.treatsLow;
  if (entry.context !== 'beforeMeal') return false;
  // A low that is then treated starts no meal, even though the editor suggested "Before meal" for it.
  const isTreatment = (other: RecentEntry): boolean =>
    other.treatsLow && other.atMs >= entry.atMs && other.atMs - entry.atMs <= TREATS_LOW_MS;
  return !(entry.glucoseMgdl !== null && isLow(entry.glucoseMgdl) && entries.some(isTreatment));
}

/**
 * When each recent meal was eaten: at its first carbs or "Eating now", or else at its before-meal reading.
 * What is logged from 60 minutes before that moment to 30 minutes after it is the same meal.
 */
export function mealTimes({ entries, eatingTimes }: Records): number[] {
  const signs = [
    ...entries
      .filter((entry) => isPartOfMeal(entry, entries))
      .map((entry) => ({ atMs: entry.atMs, isEaten: hasCarbs(entry) })),
    ...eatingTimes.map((atMs) => ({ atMs, isEaten: true })),
  ].sort((one, other) => one.atMs - other.atMs);
  const meals: typeof signs = [];
  for (const sign of signs) {
    const meal = meals.at(-1);
    if (!meal || sign.atMs - meal.atMs > (meal.isEaten ? ONE_MEAL_MS : WAIT_FOR_CARBS_MS)) meals.push(sign);
    else if (sign.isEaten && !meal.isEaten) meals[meals.length - 1] = sign;
  }
  return meals.map(({ atMs }) => atMs);
}

/** When the reminder falls due for a meal. Null if that is on a day that is off. */
export function postMealTime(reminder: PostMealReminder, mealMs: number, timeZone: string): number | null {
  const dueMs = mealMs + reminder.offsetMinutes * MINUTE_MS;
  return reminder.weekdays.includes(weekdayOf(dayOf(momentIn(timeZone, dueMs)))) ? dueMs : null;
}

/** When the reminder falls due for each recent meal, earliest first. */
export function postMealTimes(reminder: PostMealReminder, situation: Situation): number[] {
  return mealTimes(situation).flatMap((mealMs) => postMealTime(reminder, mealMs, situation.timeZone) ?? []);
}

export function activePostMealChecks(reminders: Reminder[]): PostMealReminder[] {
  return reminders.filter(
    (reminder): reminder is PostMealReminder => reminder.enabled && reminder.type === 'postMeal',
  );
}

export const postMealId = ({ id }: PostMealReminder, dueMs: number): string => `${id}/meal/${dueMs}`;
