import { keepPreviousData } from '@tanstack/react-query';
import type { ReadingSeries } from '../../domain/readings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { DayTotals } from '../../domain/totals';
import { dailyTotals } from '../../storage/logged';
import { newestReadings, type ReadingEntry, readingSeries } from '../../storage/readings';
import { useLastDoses } from './lastDoses';
import { type Live, type LiveQuery, useLiveQuery } from '../core/live';
import { useNow, useToday } from '../core/now';

/** The latest reading and the one before it. */
export const LATEST_READINGS: LiveQuery<ReadingEntry[]> = {
  key: ['latestReadings'],
  topics: ['entries'],
  read: (sql) => newestReadings(sql, 2),
};

export function useLatestReadings(): Live<ReadingEntry[]> {
  return useLiveQuery(LATEST_READINGS);
}

/** At least the last 24 hours, and a little over: it is read once an hour, not once a minute. */
export function useRecentReadings(): Live<ReadingSeries> {
  const hourMs = useNow(({ atMs }) => atMs - (atMs % HOUR_MS));
  return useLiveQuery({
    key: ['recentReadings', hourMs],
    topics: ['entries'],
    read: (sql) => readingSeries(sql, { fromMs: hourMs - DAY_MS, toMs: hourMs + HOUR_MS + 10 * MINUTE_MS }),
    placeholderData: keepPreviousData,
  });
}

export interface Today {
  series: ReadingSeries;
  totals: DayTotals | undefined;
}

export function useTodaySoFar(): Live<Today> {
  const today = useToday();
  return useLiveQuery({
    key: ['todaySoFar', today],
    topics: ['entries', 'medications'],
    async read(sql) {
      const span = { firstDay: today, lastDay: today };
      const [series, [totals]] = await Promise.all([readingSeries(sql, span), dailyTotals(sql, span)]);
      return { series, totals };
    },
    placeholderData: keepPreviousData,
  });
}

/** Asks for all of the above, the hero first, so that it is also the first to be read again after a save. */
export function useIsSummaryPending(): boolean {
  const queries = [useLatestReadings(), useRecentReadings(), useTodaySoFar(), useLastDoses()];
  // A query that has failed is pending again while it retries, which must not take the screen away.
  return queries.some(({ isPending, isFetched }) => isPending && !isFetched);
}
