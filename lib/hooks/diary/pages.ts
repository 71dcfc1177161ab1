import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { type PeriodDays, todaySpan } from '../../domain/charts/period';
import type { DiaryPage, WholeDay } from '../../domain/diary/items';
import type { PageRequest } from '../../domain/diary/paging';
import type { Day, DaySpan } from '../../domain/time';
import { daysWithEntries, diaryDays, sensorEntries, yearsWithEntries } from '../../storage/diaryDays';
import { readDiaryPage } from '../../storage/diaryPages';
import { type Live, useLiveQuery } from '../core/live';
import { useNow } from '../core/now';

export function useTodaySpan(): PeriodDays {
  return useNow(useShallow(todaySpan));
}

/** The previous page stays on screen while the next one loads, and is not cached. */
export function useDiaryPage(request: PageRequest, openDays: Day[]): Live<DiaryPage> {
  const today = useTodaySpan();
  return useLiveQuery({
    key: ['diaryPage', request, openDays, today],
    topics: ['entries', 'medications'],
    read: (sql) => readDiaryPage(sql, request, openDays, today),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Tells whether the list or the hero is being read again, without a render each time that changes. */
export function useIsReloading(): () => boolean {
  const queries = useQueryClient();
  return () => ['diaryPage', 'summary'].some((name) => queries.isFetching({ queryKey: [name] }) > 0);
}

export function useWholeDay(day: Day): Live<WholeDay> {
  return useLiveQuery({
    key: ['wholeDay', day],
    topics: ['entries', 'medications'],
    async read(sql) {
      const [diaryDay] = await diaryDays(sql, { firstDay: day, lastDay: day });
      return { diaryDay, readings: diaryDay?.sensor ? await sensorEntries(sql, day) : [] };
    },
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
