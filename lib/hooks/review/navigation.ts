import { router } from 'expo-router';
import type { DayPart } from '../../domain/dayParts';
import type { Context } from '../../domain/entry';
import type { MealChoice } from '../../domain/review/mealChoice';
import type { TimeSlot } from '../../domain/review/timeSlot';
import type { Day } from '../../domain/time';

// Each screen is pushed, so the one beneath keeps its scroll position and filters.

export function showTimeline(day: Day): void {
  router.push({ pathname: '/day', params: { day } });
}

export function showLows(part?: DayPart): void {
  router.push({ pathname: '/lows', params: part && { part } });
}

export function showMeals(choice?: MealChoice): void {
  router.push({ pathname: '/meals', params: choice });
}

export function showLogbook(): void {
  router.push('/logbook');
}

export function showDays(slot: TimeSlot): void {
  router.push({ pathname: '/days', params: slot });
}

/** The readings behind a row of Your targets. */
export function showReadings(context: Context, meal?: 'breakfast' | 'lunch' | 'dinner' | null): void {
  router.push({ pathname: '/readings', params: meal ? { context, meal } : { context } });
}
