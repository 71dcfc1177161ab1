import { isDaily, isTimed, type Reminder, type TimedReminder } from './reminder';

/** iOS keeps 64 pending requests and drops the rest without a word. */
export const MAX_REQUESTS = 60;

/** Meals are over 30 minutes apart, and a meal's check is pending for at most 155 minutes. */
const MEALS_AT_ONCE = 6;
const SNOOZE = 1;
const RECHECK = 1;

const DATED_WEEKS = { min: 4, max: 13 };

const repeatingCost = (reminder: TimedReminder): number => (isDaily(reminder) ? 1 : reminder.weekdays.length);

/** Whether the limit leaves room for all these reminders, a snooze of each and a recheck at once. */
export function fitTogether(reminders: Reminder[]): boolean {
  const costs = reminders
    .filter(({ enabled }) => enabled)
    .map((reminder) => (isTimed(reminder) ? repeatingCost(reminder) : MEALS_AT_ONCE) + SNOOZE);
  return costs.reduce((sum, cost) => sum + cost, RECHECK) <= MAX_REQUESTS;
}

/**
 * A repeating trigger cannot skip a day, so a silenced weekday is set date by date. This gives the number of
 * weeks for each silenced reminder: basal ones get theirs first, and the rest share what is left.
 * A reminder that cannot have the minimum is left out, and rings.
 */
export function datedWeeksFor(
  timed: TimedReminder[],
  silenced: TimedReminder[],
  oneOffCount: number,
): Map<TimedReminder, number> {
  let spare = timed.reduce((left, reminder) => left - repeatingCost(reminder), MAX_REQUESTS - oneOffCount);
  const weeks = new Map<TimedReminder, number>();
  for (const types of [['basal'], ['note', 'scheduled']]) {
    const skipping: TimedReminder[] = [];
    for (const reminder of types.flatMap((type) => silenced.filter((other) => other.type === type))) {
      const cost = reminder.weekdays.length - 1 + DATED_WEEKS.min - repeatingCost(reminder);
      if (cost > spare) continue;
      spare -= cost;
      skipping.push(reminder);
    }
    skipping.forEach((reminder, index) => {
      const more = Math.min(DATED_WEEKS.max - DATED_WEEKS.min, Math.floor(spare / (skipping.length - index)));
      spare -= more;
      weeks.set(reminder, DATED_WEEKS.min + more);
    });
  }
  return weeks;
}
