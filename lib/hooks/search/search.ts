import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { tagsToOffer } from '../../domain/editor/tags';
import type { Entry } from '../../domain/entry';
import { tagBeingTyped } from '../../domain/note';
import { asksForLogged, type Found, type FoundLows, isBlank, type Search } from '../../domain/search/search';
import type { Sql } from '../../storage/database';
import { recentTaggedNotes } from '../../storage/habits';
import { findEntries, type FoundMeal, readMealOf, type SearchScope } from '../../storage/search';
import { findSensorLows } from '../../storage/searchLows';
import { useFormat, useMedications } from '../core/contexts';
import { type Live, useLiveQuery } from '../core/live';

const FIRST_LIMIT = 25;
/** Low readings are read in larger numbers than entries, so that years of a sensor's lows are counted at once. */
const LOW_READINGS_PER_ROW = 200;

async function find(sql: Sql, search: Search, scope: SearchScope): Promise<Found | FoundLows | null> {
  if (isBlank(search)) return null;
  const isForLows = search.level === 'lows' && !asksForLogged(search);
  const lows = isForLows ? await findSensorLows(sql, search, scope.limit * LOW_READINGS_PER_ROW) : null;
  return lows ?? findEntries(sql, search, scope);
}

/** The last results stay until the next are read. A blank search gives null. */
export function useFound(search: Search): { results: Live<Found | FoundLows | null>; readMore(): void } {
  const medications = useMedications();
  const unit = useFormat().glucoseUnit;
  const [raised, setRaised] = useState({ search, limit: FIRST_LIMIT });
  const limit = raised.search === search ? raised.limit : FIRST_LIMIT;
  const scope = { medications, unit, limit };
  const results = useLiveQuery({
    key: ['found', search, scope],
    topics: ['entries'],
    read: (sql) => find(sql, search, scope),
    initialData: isBlank(search) ? null : undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { data } = results;
  const isFull =
    !results.isPlaceholderData && data && ('lows' in data ? data.hasMore : data.entries.length === limit);
  return { results, readMore: () => isFull && setRaised({ search, limit: 2 * limit }) };
}

/** The user's tags to offer as filters. If the text ends in a tag, only those that continue it. */
export function useTagFilters(text: string): string[] {
  const { data } = useLiveQuery({ key: ['taggedNotes'], topics: ['entries'], read: recentTaggedNotes });
  return tagsToOffer(tagBeingTyped(text)?.tag ?? '', data ?? []);
}

export function useMealOf(entry: Entry): Live<FoundMeal | null> {
  return useLiveQuery({
    key: ['mealOf', entry.id, entry.atMs],
    topics: ['entries'],
    read: (sql) => readMealOf(sql, entry),
  });
}
