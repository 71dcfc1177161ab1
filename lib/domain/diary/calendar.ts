import { type Day, DAY_MS, type DaySpan, weekdayOf } from '../time';

/** The month that lies `shift` months from this day's. */
export function monthOf(day: Day, shift = 0): DaySpan {
  const date = new Date(day * DAY_MS);
  const startOf = (months: number): Day =>
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months) / DAY_MS;
  return { firstDay: startOf(shift), lastDay: startOf(shift + 1) - 1 };
}

/** Always six weeks from a Monday, so the calendar's buttons stay put from month to month. */
export function weeksOf({ firstDay }: DaySpan): Day[][] {
  const monday = firstDay - weekdayOf(firstDay) + 1;
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => monday + week * 7 + day),
  );
}
