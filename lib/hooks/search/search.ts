import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';
import type { ReadingSeries } from '../../domain/readings';
import { mealSpan } from '../../domain/search/meal';
import { type Found, isBlank, type Search } from '../../domain/search/search';
import { readingSeries } from '../../storage/readings';
import { findEntries, type SearchScope } from '../../storage/search';
import { useFormat, useMedications } from '../core/contexts';
import { type Live, type LiveQuery, useLiveQuery, useReadAhead } from '../core/live';

const FIRST_LIMIT = 25;

function foundQuery(search: Search, scope: SearchScope): LiveQuery<Found | null> {
  return {
    key: ['found', search, scope],
    topics: ['entries'],
    read: async (sql) => (isBlank(search) ? null : findEntries(sql, search, scope)),
    initialData: isBlank(search) ? null : undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  };
}

interface Finding {
  /** A blank search gives null. */
  results: Live<Found | null>;
  /** Reads more, if that many entries are all that were asked for. */
  extend(listed: number): void;
}

/** Each search is read as it is typed, and renders nothing until its results can replace the last ones. */
export function useFound(store: StoreApi<Search>): Finding {
  const medications = useMedications();
  const unit = useFormat().glucoseUnit;
  const readAhead = useReadAhead();
  const [{ search, limit }, setAsked] = useState(() => ({ search: store.getState(), limit: FIRST_LIMIT }));
  useEffect(
    () =>
      store.subscribe(async (typed) => {
        await readAhead(foundQuery(typed, { medications, unit, limit: FIRST_LIMIT }));
        if (typed === store.getState()) setAsked({ search: typed, limit: FIRST_LIMIT });
      }),
    [store, readAhead, medications, unit],
  );

  return {
    results: useLiveQuery(foundQuery(search, { medications, unit, limit })),
    extend: (listed) =>
      setAsked((asked) => (asked.limit === listed ? { ...asked, limit: 2 * listed } : asked)),
  };
}

export function useMealReadings(mealMs: number): Live<ReadingSeries> {
  return useLiveQuery({
    key: ['mealReadings', mealMs],
    topics: ['entries'],
    read: (sql) => readingSeries(sql, mealSpan(mealMs)),
  });
}
