import {
  notifyManager,
  QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Database, Sql, Topic } from '../../storage/database';
import { useDiary } from './contexts';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query runs again after each write on one of its topics. */
    queryMeta: { topics: Topic[] };
  }
}

export function createLiveQueries(): QueryClient {
  // An answer is shown at once, not after a timer that lets a frame slip by.
  notifyManager.setScheduler(queueMicrotask);
  return new QueryClient({
    // Writes are the only thing that makes an answer old, and nothing here needs a network.
    defaultOptions: { queries: { staleTime: Infinity, gcTime: 10_000, retry: false, networkMode: 'always' } },
  });
}

/** Returns how to stop. */
export function refreshOnWrites(queries: QueryClient, db: Database): () => void {
  return db.onChange((topics) => {
    void queries.invalidateQueries({
      predicate: ({ meta }) => meta?.topics.some((topic) => topics.includes(topic)) ?? false,
    });
  });
}

export interface LiveQuery<Data> extends Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn' | 'meta'> {
  /** A name, then everything that `read` depends on. */
  key: [string, ...unknown[]];
  topics: Topic[];
  read(sql: Sql): Promise<Data>;
}

export type Live<Data> = UseQueryResult<Data>;

function optionsOf<Data>(
  db: Database,
  { key, topics, read, ...options }: LiveQuery<Data>,
): UseQueryOptions<Data> {
  return { ...options, queryKey: key, meta: { topics }, queryFn: () => db.read(read) };
}

export function useLiveQuery<Data>(query: LiveQuery<Data>): Live<Data> {
  return useQuery(optionsOf(useDiary().db, query));
}

/** Long enough for the screen to take the answer up. */
const AHEAD_KEPT_MS = 1000;

/** Reads what a screen is about to ask for. It never rejects: the screen meets any failure itself. */
export function useReadAhead(): <Data>(query: LiveQuery<Data>) => Promise<void> {
  const { db } = useDiary();
  const queries = useQueryClient();
  return (query) => queries.prefetchQuery({ ...optionsOf(db, query), gcTime: AHEAD_KEPT_MS });
}
