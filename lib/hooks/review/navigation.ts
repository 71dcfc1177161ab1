import { router } from 'expo-router';
import type { DayPart, Mealtime } from '../../domain/dayParts';
import type { Context } from '../../domain/entry';
import type { Low } from '../../domain/lows';
import { overnightStart } from '../../domain/review/leadUp';
import type { MealChoice } from '../../domain/review/mealChoice';
import type { TimeSlot } from '../../domain/review/timeSlot';
import type { Day, DaySpan } from '../../domain/time';

// Each screen is pushed, so the one beneath keeps its scroll position and filters.

export function showTimeline(day: Day): void {
  router.push({ pathname: '/day', params: { day } });
}

/** For a low before noon, the timeline starts on the day before. */
export function showLowTimeline(low: Low): void {
  router.push({ pathname: '/day', params: { day: low.day, ...overnightStart(low) } });
}

/** The lows behind a line of What repeats. */
export function showRepeat(key: string): void {
  router.push({ pathname: '/lows', params: { repeat: key } });
}

export function showLows(part?: DayPart): void {
  router.push({ pathname: '/lows', params: part && { part } });
}

export function showMeals(): void {
  router.push('/meals');
}

/** Opens Meals on dates of its own, and leaves the period of Charts as it is. */
export function showFoundMeals(choice: MealChoice, days: DaySpan): void {
  const chosen = 'part' in choice ? choice : { [choice.kind]: choice.name };
  router.push({ pathname: '/meals', params: { ...chosen, from: days.firstDay, to: days.lastDay } });
}

export function showLogbook(): void {
  router.push('/logbook');
}

export function showDays(slot: TimeSlot): void {
  router.push({ pathname: '/days', params: slot });
}

/** The readings behind a row of Your targets. */
export function showReadings(context: Context, meal?: Mealtime | null): void {
  router.push({ pathname: '/readings', params: meal ? { context, meal } : { context } });
}
