import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { PeriodSpan } from '../../domain/charts/period';
import type { DayRecords } from '../../domain/charts/timeline';
import type { ReviewedRecords } from '../../domain/review/records';
import { readDayRecords, readPeriodRecords } from '../../storage/periodRecords';
import { useReview } from '../charts/review';
import { useDevice } from '../core/device';
import { type Live, useLiveQuery } from '../core/live';

/** Opened from Charts, a screen finds the period's readings read and summed up already. */
export function usePeriodRecords(): Live<ReviewedRecords> {
  const review = useReview();
  const { data, dataUpdatedAt, isSuccess, isPlaceholderData, isError } = review;
  const records = useLiveQuery({
    // A write brings a new review, and so a new key.
    key: ['periodRecords', data?.span, dataUpdatedAt],
    topics: [],
    read: (sql) => readPeriodRecords(sql, data!),
    enabled: isSuccess && !isPlaceholderData,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  return isError ? (review as Live<never>) : records;
}

/** Behind another screen it keeps its last answer, and holds up no Save. */
export function useDayRecords(span: PeriodSpan): Live<DayRecords> {
  return useLiveQuery({
    key: ['dayRecords', span],
    topics: ['entries', 'medications'],
    read: (sql) => readDayRecords(sql, span),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

export function useTimeZone(): string {
  return useDevice(({ timeZone }) => timeZone);
}
