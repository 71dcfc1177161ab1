import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { afterChanges } from '../../actions/sideEffects';
import { type Period, spanOf } from '../../domain/charts/period';
import type { Review } from '../../domain/charts/review';
import type { Topic } from '../../storage/database';
import { readReview } from '../../storage/review';
import { useDiary, useFormat } from '../core/contexts';
import { type Live, useLiveQuery } from '../core/live';
import { useNow } from '../core/now';

const TOPICS: Topic[] = ['entries', 'medications'];

const neverNotify = () => (): void => {};

/**
 * Behind another screen it never holds up a Save and draws nothing. It reads the diary a moment later, so
 * that the tab opens on current figures.
 */
export function useReview(period: Period): Live<Review> {
  const diary = useDiary();
  const isInFront = useIsFocused();
  const now = useSyncExternalStore(isInFront ? useNow.subscribe : neverNotify, useNow.getState);
  const { glucoseUnit } = useFormat();
  const span = spanOf(period, now);
  const query = useLiveQuery({
    key: ['review', span, glucoseUnit],
    topics: TOPICS,
    read: (sql) => readReview(sql, span, glucoseUnit),
    enabled: isInFront,
    notifyOnChangeProps: isInFront ? undefined : [],
    placeholderData: keepPreviousData,
    // Comparing tens of thousands of readings with the last answer costs more than drawing them.
    structuralSharing: false,
  });

  const readAhead = useEffectEvent(() => {
    if (isInFront) return;
    void query.refetch();
  });
  useEffect(() => {
    readAhead();
    return afterChanges(diary, TOPICS, () => readAhead());
  }, [diary]);
  return query;
}
