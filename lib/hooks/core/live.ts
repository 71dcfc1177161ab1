import {
  notifyManager,
  QueryClient,
  useQuery,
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
  // Results render at once. The default timer would delay them by a frame.
  notifyManager.setScheduler(queueMicrotask);
  return new QueryClient({
    // Only a write makes a result stale, and no query needs a network.
    defaultOptions: { queries: { staleTime: Infinity, gcTime: 10_000, retry: false, networkMode: 'always' } },
  });
}

/** Runs live queries again after writes to their topics. Returns a function that stops it. */
export function refreshOnWrites(queries: QueryClient, db: Database): () => void {
  return db.onChange((topics) => {
    void queries.invalidateQueries({
      predicate: ({ meta }) => meta?.topics.some((topic) => topics.includes(topic)) ?? false,
    });
  });
}

export interface LiveQuery<Data, Selected = Data> extends Omit<
  UseQueryOptions<Data, Error, Selected>,
  'queryKey' | 'queryFn' | 'meta'
> {
  /** A name, then everything that `read` depends on. */
  key: [string, ...unknown[]];
  topics: Topic[];
  read(sql: Sql): Promise<Data>;
}

export type Live<Data> = UseQueryResult<Data>;

export function useLiveQuery<Data, Selected = Data>({
  key,
  topics,
  read,
  ...options
}: LiveQuery<Data, Selected>): Live<Selected> {
  const { db } = useDiary();
  return useQuery({ ...options, queryKey: key, meta: { topics }, queryFn: () => db.read(read) });
}
