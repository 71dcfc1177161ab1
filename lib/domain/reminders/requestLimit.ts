import { isDaily, isTimed, type Reminder, type TimedReminder } from './reminder';

/** iOS keeps 64 pending requests and drops the rest without a word. */
export const MAX_REQUESTS = 60;

/** Meals start over 30 minutes apart, and a check is set at most 155 minutes before it rings. */
const MEALS_AT_ONCE = 6;
const SNOOZE = 1;
const RECHECK = 1;

const DATED_WEEKS = { min: 4, max: 13 };

const repeatingCost = (reminder: TimedReminder): number => (isDaily(reminder) ? 1 : reminder.weekdays.length);

/** Whether all of these could ring, and be snoozed, at the worst moment. */
export function fitTogether(reminders: Reminder[]): boolean {
  const costs = reminders
    .filter(({ enabled }) => enabled)
    .map((reminder) => (isTimed(reminder) ? repeatingCost(reminder) : MEALS_AT_ONCE) + SNOOZE);
  return costs.reduce((sum, cost) => sum + cost, RECHECK) <= MAX_REQUESTS;
}

/**
 * A repeating trigger cannot skip a day, so a silenced weekday is set date by date for some weeks. This gives the
 * number of weeks for each silenced reminder, basal ones first.
 * One for which too few requests are left is not listed, and rings.
 */
export function datedWeeksFor(
  timed: TimedReminder[],
  silenced: TimedReminder[],
  oneOffCount: number,
): Map<TimedReminder, number> {
  let spare = timed.reduce((left, reminder) => left - repeatingCost(reminder), MAX_REQUESTS - oneOffCount);
  const weeks = new Map<TimedReminder, number>();
  for (const type of ['basal', 'scheduled']) {
    const skipping: TimedReminder[] = [];
    for (const reminder of silenced.filter((other) => other.type === type)) {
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
