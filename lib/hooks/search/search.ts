import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReadingSeries } from '../../domain/readings';
import { type Found, isBlank, mealSpan, type Search } from '../../domain/search/search';
import { readingSeries } from '../../storage/readings';
import { findEntries } from '../../storage/search';
import { useFormat, useMedications } from '../core/contexts';
import { type Live, useLiveQuery } from '../core/live';

const FIRST_LIMIT = 25;

/** The last results stay until the next are read. A blank search gives null. */
export function useFound(search: Search): { results: Live<Found | null>; readMore(): void } {
  const medications = useMedications();
  const unit = useFormat().glucoseUnit;
  const [raised, setRaised] = useState({ search, limit: FIRST_LIMIT });
  const limit = raised.search === search ? raised.limit : FIRST_LIMIT;
  const scope = { medications, unit, limit };
  const results = useLiveQuery({
    key: ['found', search, scope],
    topics: ['entries'],
    read: async (sql) => (isBlank(search) ? null : findEntries(sql, search, scope)),
    initialData: isBlank(search) ? null : undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const isFull = results.data?.entries.length === limit;
  return { results, readMore: () => isFull && setRaised({ search, limit: 2 * limit }) };
}

export function useMealReadings(mealMs: number): Live<ReadingSeries> {
  return useLiveQuery({
    key: ['mealReadings', mealMs],
    topics: ['entries'],
    read: (sql) => readingSeries(sql, mealSpan(mealMs)),
  });
}
