import type { Review } from '../../domain/charts/review';
import type { Day } from '../../domain/time';
import { latestDay, readReview } from '../../storage/review';
import { useDiary, useFormat } from '../core/contexts';
import type { Live } from '../core/live';
import { usePeriodQuery } from './period';

export function useReview(): Live<Review> {
  const { glucoseUnit } = useFormat();
  return usePeriodQuery(['review', glucoseUnit], (sql, span) => readReview(sql, span, glucoseUnit));
}

/** Where an empty period can lead. Null for an empty diary. */
export function useLatestDay(): Live<Day | null> {
  const { clock } = useDiary();
  return usePeriodQuery(['latestDay'], (sql) => latestDay(sql, clock.nowMs()));
}
