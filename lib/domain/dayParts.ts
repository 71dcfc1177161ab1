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

export const MEALTIMES = ['breakfast', 'lunch', 'dinner'] as const;
export type Mealtime = (typeof MEALTIMES)[number];

const BREAKFAST_FROM = 4 * 60;
const NOON = 12 * 60;

/** The minutes of the day from which a reading belongs to lunch, and to dinner. */
const MEALS_FROM = {
  beforeMeal: { lunch: 10 * 60, dinner: 15 * 60 + 30 },
  afterMeal: { lunch: NOON, dinner: 17 * 60 },
};

const PART_OF_MEAL: Record<Mealtime, DayPart> = { breakfast: 'morning', lunch: 'midday', dinner: 'evening' };

type MomentInContext = Moment & { context?: Context | null };

/** Null unless the reading was taken before or after a meal. Dinner runs on past midnight, until 04:00. */
export function mealtimeAtMinute(minute: number, context?: Context | null): Mealtime | null {
  if (context !== 'beforeMeal' && context !== 'afterMeal') return null;
  const { lunch, dinner } = MEALS_FROM[context];
  if (minute < BREAKFAST_FROM || minute >= dinner) return 'dinner';
  return minute < lunch ? 'breakfast' : 'lunch';
}

export function mealtimeOf(reading: MomentInContext): Mealtime | null {
  return mealtimeAtMinute(minuteOfDay(reading), reading.context);
}

/** A reading's context comes before the clock, so a late breakfast stays in the morning. */
export function dayPartAtMinute(minute: number, context?: Context | null): DayPart {
  if (context === 'fasting' && minute < NOON) return 'morning';
  const mealtime = minute >= BREAKFAST_FROM && mealtimeAtMinute(minute, context);
  return mealtime ? PART_OF_MEAL[mealtime] : PART_BY_HOUR[Math.floor(minute / 60)]!;
}

export function dayPartOf(moment: MomentInContext): DayPart {
  return dayPartAtMinute(minuteOfDay(moment), moment.context);
}
