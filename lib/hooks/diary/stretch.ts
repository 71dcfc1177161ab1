import { keepPreviousData } from '@tanstack/react-query';
import type { Stretch } from '../../domain/diary/items';
import { firstReach, type Reach } from '../../domain/diary/reach';
import type { Day, DaySpan } from '../../domain/time';
import { daysWithEntries, yearsWithEntries } from '../../storage/diaryDays';
import { readStretch } from '../../storage/stretch';
import { type Live, type LiveQuery, useLiveQuery, useReadAhead } from '../core/live';

/** The last stretch stays on screen until the next is read, and is then forgotten. */
function stretchQuery(reach: Reach, openDays: Day[]): LiveQuery<Stretch> {
  return {
    key: ['stretch', reach, openDays],
    topics: ['entries', 'medications'],
    read: (sql) => readStretch(sql, reach, openDays),
    placeholderData: keepPreviousData,
    gcTime: 0,
  };
}

export function useStretch(reach: Reach, openDays: Day[]): Live<Stretch> {
  return useLiveQuery(stretchQuery(reach, openDays));
}

/** Reads what the list shows on going to a day. */
export function useStretchAhead(): (day: Day) => Promise<void> {
  const readAhead = useReadAhead();
  return (day) => readAhead(stretchQuery(firstReach(day), []));
}

export function useCalendarDays(month: DaySpan): Live<{ days: Day[]; years: DaySpan[] }> {
  return useLiveQuery({
    key: ['calendarDays', month],
    topics: ['entries'],
    read: async (sql) => ({ days: await daysWithEntries(sql, month), years: await yearsWithEntries(sql) }),
    placeholderData: keepPreviousData,
  });
}
