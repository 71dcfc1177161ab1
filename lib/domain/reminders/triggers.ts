import { DAY_MS, dayOf, MINUTE_MS, type Moment, weekdayOf } from '../time';
import { momentIn, momentOfWallTime } from '../zone';
import { WEEKDAYS } from './reminder';

/** The repeating kinds follow the phone's clock, and `once` is an instant. */
export type Trigger =
  | { kind: 'daily'; minuteOfDay: number }
  | { kind: 'weekly'; weekday: number; minuteOfDay: number }
  | { kind: 'once'; atMs: number };

interface Timetable {
  weekdays: readonly number[];
  minuteOfDay: number;
}

/** The timetable's first occurrence after `afterMs`. The timetable must have at least one weekday. */
export function occurrenceAfter({ weekdays, minuteOfDay }: Timetable, afterMs: number, zone: string): Moment {
  for (let day = dayOf(momentIn(zone, afterMs)); ; day++) {
    if (!weekdays.includes(weekdayOf(day))) continue;
    const moment = momentOfWallTime(zone, day * DAY_MS + minuteOfDay * MINUTE_MS);
    if (moment.atMs > afterMs) return moment;
  }
}

/** When a trigger next fires after `afterMs`. Infinity for a one-off that has passed. */
export function ringAfter(trigger: Trigger, afterMs: number, zone: string): number {
  if (trigger.kind === 'once') return trigger.atMs > afterMs ? trigger.atMs : Infinity;
  const weekdays = trigger.kind === 'daily' ? WEEKDAYS : [trigger.weekday];
  return occurrenceAfter({ weekdays, minuteOfDay: trigger.minuteOfDay }, afterMs, zone).atMs;
}
