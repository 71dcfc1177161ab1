import type { Context } from '../entry';
import { median } from '../quantile';
import { type Day, dayOf, minuteOfDay } from '../time';
import type { HandReading } from './reminder';

const DAY_MINUTES = 24 * 60;
const SAME_TIME_MINUTES = 30;
const ROUND_TO_MINUTES = 15;
const LEAST_DAYS = 3;

export interface UsualCheck {
  minuteOfDay: number;
  /** Set if most of the readings had it. */
  context?: Context;
}

interface Timed extends Pick<HandReading, 'context'> {
  day: Day;
  minute: number;
}

/** How far the reading's time of day is after `minute`, by the shorter way round the clock. */
const minutesAfter = (minute: number, reading: Timed): number =>
  ((reading.minute - minute + 1.5 * DAY_MINUTES) % DAY_MINUTES) - DAY_MINUTES / 2;

/** The time at which readings were taken on the most days, if that is three or more. The earliest wins a tie. */
export function usualCheck(handReadings: HandReading[]): UsualCheck | null {
  const readings = handReadings
    .map((reading) => ({ day: dayOf(reading), minute: minuteOfDay(reading), context: reading.context }))
    .sort((one, other) => one.minute - other.minute);
  let best = { minute: 0, near: readings, days: 0 };
  for (const { minute } of readings) {
    const near = readings.filter((reading) => Math.abs(minutesAfter(minute, reading)) <= SAME_TIME_MINUTES);
    // Readings at 23:55 and 00:05 belong to one night.
    const dayFor = (reading: Timed): number =>
      reading.day + Math.round((reading.minute - minute) / DAY_MINUTES);
    const days = new Set(near.map(dayFor)).size;
    if (days > best.days) best = { minute, near, days };
  }
  const { minute, near, days } = best;
  if (days < LEAST_DAYS) return null;
  const usualMinute = minute + median(near.map((reading) => minutesAfter(minute, reading)))!;
  const isUsual = ({ context }: Timed): boolean =>
    near.filter((other) => other.context === context).length > near.length / 2;
  return {
    minuteOfDay: (Math.round(usualMinute / ROUND_TO_MINUTES) * ROUND_TO_MINUTES + DAY_MINUTES) % DAY_MINUTES,
    context: near.find(isUsual)?.context ?? undefined,
  };
}
