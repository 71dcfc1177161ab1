import type { PeriodSpan } from '../../domain/charts/period';
import type { Review } from '../../domain/charts/review';
import type { Day } from '../../domain/time';
import { latestDay, readReview } from '../../storage/review';
import { useDiary, useFormat } from '../core/contexts';
import type { Live } from '../core/live';
import { usePeriodQuery } from './period';

/** Of the shared period, unless a screen has dates of its own. */
export function useReview(ownSpan?: PeriodSpan): Live<Review> {
  const { clock } = useDiary();
  const { glucoseUnit } = useFormat();
  return usePeriodQuery(
    ['review', glucoseUnit],
    (sql, span) => readReview(sql, span, glucoseUnit, clock.nowMs()),
    ownSpan,
  );
}

/** The last day with an entry, which an empty period offers to show. Null for an empty diary. */
export function useLatestDay(): Live<Day | null> {
  const { clock } = useDiary();
  return usePeriodQuery(['latestDay'], (sql) => latestDay(sql, clock.nowMs()));
}
