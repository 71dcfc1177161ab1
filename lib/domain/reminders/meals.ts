import { TREATS_LOW_MS } from '../editor/context';
import { isLow } from '../glucose';
import { dayOf, MINUTE_MS, weekdayOf } from '../time';
import { momentIn } from '../zone';
import type { PostMealReminder, RecentEntry, Situation } from './reminder';

const ONE_MEAL_MS = 30 * MINUTE_MS;
/** A before-meal reading waits longer for its carbs. */
const WAIT_FOR_CARBS_MS = 60 * MINUTE_MS;

const hasCarbs = ({ carbsGrams }: RecentEntry): boolean => carbsGrams !== null && carbsGrams > 0;

function isPartOfMeal(entry: RecentEntry, entries: RecentEntry[]): boolean {
  if (entry.source !== 'manual') return false;
  if (hasCarbs(entry)) return !entry.treatsLow;
  if (entry.context !== 'beforeMeal') return false;
  // The editor suggests "Before meal" for most of the day, so a low that is then treated announces no meal.
  const isTreatment = (other: RecentEntry): boolean =>
    other.treatsLow && other.atMs >= entry.atMs && other.atMs - entry.atMs <= TREATS_LOW_MS;
  return !(entry.glucoseMgdl !== null && isLow(entry.glucoseMgdl) && entries.some(isTreatment));
}

/** Entries close to the first are one meal, timed from the first that has carbs. */
export function mealTimes(entries: RecentEntry[]): number[] {
  const meals: { startMs: number; carbsMs?: number }[] = [];
  for (const entry of entries) {
    if (!isPartOfMeal(entry, entries)) continue;
    let meal = meals.at(-1);
    if (!meal || entry.atMs - meal.startMs > (meal.carbsMs ? ONE_MEAL_MS : WAIT_FOR_CARBS_MS)) {
      meals.push((meal = { startMs: entry.atMs }));
    }
    if (hasCarbs(entry)) meal.carbsMs ??= entry.atMs;
  }
  return meals.map(({ startMs, carbsMs }) => carbsMs ?? startMs);
}

/** When the reminder falls due for each recent meal, earliest first. */
export function postMealTimes(reminder: PostMealReminder, { entries, timeZone }: Situation): number[] {
  return mealTimes(entries)
    .map((mealMs) => mealMs + reminder.offsetMinutes * MINUTE_MS)
    .filter((dueMs) => reminder.weekdays.includes(weekdayOf(dayOf(momentIn(timeZone, dueMs)))));
}

export const postMealId = ({ id }: PostMealReminder, dueMs: number): string => `${id}/meal/${dueMs}`;
