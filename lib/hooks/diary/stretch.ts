import { keepPreviousData } from '@tanstack/react-query';
import type { Stretch } from '../../domain/diary/items';
import type { Reach } from '../../domain/diary/reach';
import type { Day, DaySpan } from '../../domain/time';
import { daysWithEntries } from '../../storage/diaryDays';
import { readStretch } from '../../storage/stretch';
import { type Live, useLiveQuery } from '../live';

/** The last stretch stays on screen until the next is read, and is then forgotten. */
export function useStretch(reach: Reach, openDays: Day[]): Live<Stretch> {
  return useLiveQuery({
    key: ['stretch', reach, openDays],
    topics: ['entries', 'medications'],
    read: (sql) => readStretch(sql, reach, openDays),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useDaysWithEntries(span: DaySpan): Live<Day[]> {
  return useLiveQuery({
    key: ['daysWithEntries', span],
    topics: ['entries'],
    read: (sql) => daysWithEntries(sql, span),
  });
}
