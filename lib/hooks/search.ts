import { keepPreviousData } from '@tanstack/react-query';
import type { ReadingSeries } from '../domain/readings';
import { mealSpan } from '../domain/search/meal';
import { type Found, isBlank, type Search } from '../domain/search/search';
import { readingSeries } from '../storage/readings';
import { findEntries } from '../storage/search';
import { useFormat, useMedications } from './contexts';
import { type Live, useLiveQuery } from './live';

/** The last results stay on screen until the next arrive. A blank search gives null. */
export function useFound(search: Search, limit: number): Live<Found | null> {
  const scope = { medications: useMedications(), unit: useFormat().glucoseUnit, limit };
  return useLiveQuery({
    key: ['found', search, scope],
    topics: ['entries'],
    read: async (sql) => (isBlank(search) ? null : findEntries(sql, search, scope)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useMealReadings(mealMs: number): Live<ReadingSeries> {
  return useLiveQuery({
    key: ['mealReadings', mealMs],
    topics: ['entries'],
    read: (sql) => readingSeries(sql, mealSpan(mealMs)),
  });
}
