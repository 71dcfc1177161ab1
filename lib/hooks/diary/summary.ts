import { keepPreviousData } from '@tanstack/react-query';
import { aheadAfterMs } from '../../domain/diary/latest';
import type { ReadingSeries } from '../../domain/readings';
import { DAY_MS, dayOf } from '../../domain/time';
import type { DayTotals } from '../../domain/totals';
import { dailyTotals } from '../../storage/logged';
import { newestReadings, type ReadingEntry, readingSeries } from '../../storage/readings';
import { type Live, type LiveQuery, useLiveQuery } from '../core/live';
import { useNow } from '../core/now';

export const LATEST_READINGS: LiveQuery<ReadingEntry[]> = {
  key: ['latestReadings'],
  topics: ['entries'],
  read: (sql) => newestReadings(sql, 2),
};

/** All that the top of the Diary shows, read together so that a Save draws it once. */
export interface Summary {
  /** The latest reading and the one before it. */
  latest: ReadingEntry[];
  last24Hours: ReadingSeries;
  today: { series: ReadingSeries; totals: DayTotals | undefined };
}

export function useSummary(): Live<Summary> {
  const now = useNow();
  return useLiveQuery({
    key: ['summary', now],
    topics: ['entries', 'medications'],
    async read(sql) {
      const today = { firstDay: dayOf(now), lastDay: dayOf(now) };
      const [latest, last24Hours, series, [totals]] = await Promise.all([
        newestReadings(sql, 2),
        readingSeries(sql, { fromMs: now.atMs - DAY_MS, toMs: aheadAfterMs(now.atMs) }),
        readingSeries(sql, today),
        dailyTotals(sql, today),
      ]);
      return { latest, last24Hours, today: { series, totals } };
    },
    placeholderData: keepPreviousData,
  });
}
