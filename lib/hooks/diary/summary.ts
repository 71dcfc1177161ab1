import { keepPreviousData } from '@tanstack/react-query';
import type { Summary } from '../../domain/diary/summary';
import { readSummary } from '../../storage/diarySummary';
import { type Live, useLiveQuery } from '../core/live';
import { useNow } from '../core/now';

/** Read again each minute, since the clock decides which entries are today's and which are ahead of it. */
export function useSummary(): Live<Summary> {
  const now = useNow();
  return useLiveQuery({
    key: ['summary', now],
    topics: ['entries', 'medications'],
    read: (sql) => readSummary(sql, now),
    placeholderData: keepPreviousData,
  });
}
