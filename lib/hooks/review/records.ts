import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { PeriodSpan } from '../../domain/charts/period';
import type { Review } from '../../domain/charts/review';
import type { DayRecords } from '../../domain/charts/timeline';
import type { LowRecords, MealRecords, ReviewedRecords } from '../../domain/review/records';
import type { Sql } from '../../storage/database';
import {
  readDayRecords,
  readLowRecords,
  readMealRecords,
  readPeriodRecords,
} from '../../storage/periodRecords';
import { useReview } from '../charts/review';
import { useDevice } from '../core/device';
import { type Live, useLiveQuery } from '../core/live';

/** Adds to the review of Charts, which is cached, so the period's readings are not read again. */
function useAddedToReview<Data>(
  name: string,
  review: Live<Review>,
  read: (sql: Sql, review: Review) => Promise<Data>,
): Live<Data> {
  const { data, dataUpdatedAt, isSuccess, isPlaceholderData, isError } = review;
  const records = useLiveQuery({
    // A write brings a new review, and so a new key.
    key: [name, data?.span, dataUpdatedAt],
    topics: [],
    read: (sql) => read(sql, data!),
    enabled: isSuccess && !isPlaceholderData,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  return isError ? (review as Live<never>) : records;
}

export function usePeriodRecords(): Live<ReviewedRecords> {
  return useAddedToReview('periodRecords', useReview(), readPeriodRecords);
}

export function useLowRecords(): Live<LowRecords> {
  return useAddedToReview('lowRecords', useReview(), readLowRecords);
}

export function useMealRecords(span: PeriodSpan): Live<MealRecords> {
  return useAddedToReview('mealRecords', useReview(span), readMealRecords);
}

/** Reads only while its screen is in front, so it never delays a Save. */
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
