import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { type Period, spanOf } from '../../domain/charts/period';
import type { Review } from '../../domain/charts/review';
import { readReview } from '../../storage/review';
import { useFormat } from '../contexts';
import { type Live, useLiveQuery } from '../live';
import { useNow } from '../now';

const neverNotify = () => (): void => {};

/** Live only while its screen is in front, so that a Save elsewhere costs Charts nothing. */
export function useReview(period: Period): Live<Review> {
  const isInFront = useIsFocused();
  const now = useSyncExternalStore(isInFront ? useNow.subscribe : neverNotify, useNow.getState);
  const { glucoseUnit } = useFormat();
  const span = spanOf(period, now);
  return useLiveQuery({
    key: ['review', span, glucoseUnit],
    topics: ['entries', 'medications'],
    read: (sql) => readReview(sql, span, glucoseUnit),
    subscribed: isInFront,
    placeholderData: keepPreviousData,
    // Comparing tens of thousands of readings with the last answer costs more than drawing them.
    structuralSharing: false,
  });
}
