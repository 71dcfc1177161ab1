import { router } from 'expo-router';
import type { DayPart } from '../../domain/dayParts';
import type { Day } from '../../domain/time';

/** Opens the Diary on that day, over the screen in front, so that Back returns to it. */
export function showDiaryDay(day: Day): void {
  router.push({ pathname: '/entries', params: { day } });
}

/** Opens the entries of one part of a day, over the screen in front. */
export function showEntries(day: Day, part: DayPart): void {
  router.push({ pathname: '/entries', params: { day, part } });
}
