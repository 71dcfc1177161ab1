import { isDaily, isTimed, type Reminder, type TimedReminder } from './reminder';

/** iOS keeps 64 pending requests and drops the rest without a word. */
export const MAX_REQUESTS = 60;

/** Meals start over 30 minutes apart, and each waits at most 155 minutes for its ring. */
const MEALS_AT_ONCE = 6;
const SNOOZE = 1;
const RECHECK = 1;

const BRIDGE_WEEKS = { min: 4, max: 13 };

const steadyCost = (reminder: TimedReminder): number => (isDaily(reminder) ? 1 : reminder.weekdays.length);

/** Whether all of these could ring, and be snoozed, at the worst moment. */
export function fitTogether(reminders: Reminder[]): boolean {
  const costs = reminders
    .filter(({ enabled }) => enabled)
    .map((reminder) => (isTimed(reminder) ? steadyCost(reminder) : MEALS_AT_ONCE) + SNOOZE);
  return costs.reduce((sum, cost) => sum + cost, RECHECK) <= MAX_REQUESTS;
}

/**
 * A repeating trigger cannot skip a day, so a silenced weekday is bridged with dated requests. This gives the
 * weeks of bridge for each silenced reminder, basal ones first. One that is left out has no room, and rings.
 */
export function shareRoom(
  timed: TimedReminder[],
  silenced: TimedReminder[],
  oneOffCount: number,
): Map<TimedReminder, number> {
  let room = timed.reduce((left, reminder) => left - steadyCost(reminder), MAX_REQUESTS - oneOffCount);
  const weeks = new Map<TimedReminder, number>();
  for (const type of ['basal', 'scheduled']) {
    const bridged: TimedReminder[] = [];
    for (const reminder of silenced.filter((other) => other.type === type)) {
      const cost = reminder.weekdays.length - 1 + BRIDGE_WEEKS.min - steadyCost(reminder);
      if (cost > room) continue;
      room -= cost;
      bridged.push(reminder);
    }
    bridged.forEach((reminder, index) => {
      const more = Math.min(BRIDGE_WEEKS.max - BRIDGE_WEEKS.min, Math.floor(room / (bridged.length - index)));
      room -= more;
      weeks.set(reminder, BRIDGE_WEEKS.min + more);
    });
  }
  return weeks;
}
