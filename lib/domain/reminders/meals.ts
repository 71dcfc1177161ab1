import type { Entry } from '../entry';
import { dayOf, MINUTE_MS, weekdayOf } from '../time';
import { momentIn } from '../zone';
import type { PostMealReminder, Situation } from './reminder';

const ONE_MEAL_MS = 30 * MINUTE_MS;

const hasCarbs = ({ carbsGrams }: Entry): boolean => carbsGrams !== null && carbsGrams > 0;

/** Entries within 30 minutes of the first are one meal, timed from the first that has carbs. */
function mealTimes(entries: Entry[]): number[] {
  const meals: [Entry, ...Entry[]][] = [];
  for (const entry of entries) {
    if (entry.source !== 'manual' || !(hasCarbs(entry) || entry.context === 'beforeMeal')) continue;
    const meal = meals.at(-1);
    if (meal && entry.atMs - meal[0].atMs <= ONE_MEAL_MS) meal.push(entry);
    else meals.push([entry]);
  }
  return meals.map((meal) => (meal.find(hasCarbs) ?? meal[0]).atMs);
}

/** When the reminder falls due for each recent meal, earliest first. */
export function postMealTimes(reminder: PostMealReminder, { entries, timeZone }: Situation): number[] {
  return mealTimes(entries)
    .map((mealMs) => mealMs + reminder.offsetMinutes * MINUTE_MS)
    .filter((dueMs) => reminder.weekdays.includes(weekdayOf(dayOf(momentIn(timeZone, dueMs)))));
}
