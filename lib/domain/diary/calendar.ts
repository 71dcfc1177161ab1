import { type Day, DAY_MS, type DaySpan, weekdayOf } from '../time';

/** The month that lies `shift` months from this day's. */
export function monthOf(day: Day, shift = 0): DaySpan {
  const date = new Date(day * DAY_MS);
  const startOf = (months: number): Day =>
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months) / DAY_MS;
  return { firstDay: startOf(shift), lastDay: startOf(shift + 1) - 1 };
}

export function yearOf(day: Day): number {
  return new Date(day * DAY_MS).getUTCFullYear();
}

/** The twelve months of this day's year. */
export function monthsAround(day: Day): DaySpan[] {
  const sinceJanuary = new Date(day * DAY_MS).getUTCMonth();
  return Array.from({ length: 12 }, (_, month) => monthOf(day, month - sinceJanuary));
}

/** The same month in the year of `logged`, or the nearest month that `logged` covers. */
export function monthInYear(month: DaySpan, logged: DaySpan): DaySpan {
  const { firstDay } = monthOf(month.firstDay, 12 * (yearOf(logged.firstDay) - yearOf(month.firstDay)));
  return monthOf(Math.max(logged.firstDay, Math.min(logged.lastDay, firstDay)));
}

/** Always six weeks, so that the calendar keeps its height. `firstWeekday` is 1 for Monday to 7 for Sunday. */
export function weeksOf({ firstDay }: DaySpan, firstWeekday: number): Day[][] {
  const start = firstDay - ((weekdayOf(firstDay) - firstWeekday + 7) % 7);
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => start + week * 7 + day),
  );
}
