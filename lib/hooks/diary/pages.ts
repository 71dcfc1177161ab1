import { keepPreviousData } from '@tanstack/react-query';
import type { DiaryPage } from '../../domain/diary/items';
import type { PageRequest } from '../../domain/diary/paging';
import type { Day, DaySpan } from '../../domain/time';
import { daysWithEntries, yearsWithEntries } from '../../storage/diaryDays';
import { readDiaryPage } from '../../storage/diaryPages';
import { type Live, useLiveQuery } from '../core/live';

/** The last page stays on screen until the next is read, and is then forgotten. */
export function useDiaryPage(request: PageRequest, openDays: Day[]): Live<DiaryPage> {
  return useLiveQuery({
    key: ['diaryPage', request, openDays],
    topics: ['entries', 'medications'],
    read: (sql) => readDiaryPage(sql, request, openDays),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useCalendarDays(month: DaySpan): Live<{ days: Day[]; years: DaySpan[] }> {
  return useLiveQuery({
    key: ['calendarDays', month],
    topics: ['entries'],
    read: async (sql) => ({ days: await daysWithEntries(sql, month), years: await yearsWithEntries(sql) }),
    placeholderData: keepPreviousData,
  });
}
