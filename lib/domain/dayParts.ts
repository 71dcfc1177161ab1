import type { Context } from './entry';
import { minuteOfDay, type Moment } from './time';

export const DAY_PARTS = ['night', 'morning', 'midday', 'evening', 'bedtime'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** From the start of the first hour to the start of the second. */
export const DAY_PART_HOURS: Record<DayPart, [number, number]> = {
  night: [0, 6],
  morning: [6, 11],
  midday: [11, 16],
  evening: [16, 21],
  bedtime: [21, 24],
};

const PART_BY_HOUR = Array.from({ length: 24 }, (_, hour) =>
  DAY_PARTS.find((part) => hour < DAY_PART_HOURS[part][1]),
);

/** An early riser's fasting reading belongs to the morning. */
export function dayPartAt(hour: number, context?: Context | null): DayPart {
  const part = PART_BY_HOUR[hour]!;
  return part === 'night' && context === 'fasting' ? 'morning' : part;
}

export function dayPartOf(moment: Moment & { context?: Context | null }): DayPart {
  return dayPartAt(Math.floor(minuteOfDay(moment) / 60), moment.context);
}
