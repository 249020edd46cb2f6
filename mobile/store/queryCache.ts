import { KILOBYTE } from '@exerta/domain/byteSize';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import { isRetryableError } from '@/api/errors';
import { getAppConfig } from '@/constants/appConfig';
import type { Unsubscribe } from '@/services/subscription';

import type { AccountStorage } from './AccountStorage';

const MAX_STORED_BYTE_COUNT = 900 * KILOBYTE;
const MAX_STORED_PAGE_COUNT = 2;
const FAILED_QUERY_REFETCH_MS = 15_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A request is always tried, and a failure shows at once instead of as a long skeleton.
        networkMode: 'always',
        retry: false,
        refetchInterval: ({ state }) => isRetryableError(state.error) && FAILED_QUERY_REFETCH_MS,
        // A collected query would also leave the stored cache.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores the stored cache and keeps it up to date, except for queries with `meta.isPersisted` false. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: AccountStorage,
): Promise<Unsubscribe> {
  const [unsubscribe, restorePromise] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: 'query-cache',
      serialize: serializeCache,
    }),
    maxAge: Infinity,
    buster: getAppConfig().version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.isPersisted !== false,
    },
  });
  // The persister removes an unreadable cache, and the server has all of its data.
  await restorePromise.catch(console.warn);
  return unsubscribe;
}

/** Keeps the most recently updated queries that fit the size limit, with their last good data. */
function serializeCache({ clientState, ...client }: PersistedClient): string {
  const candidates = clientState.queries
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: truncatePages(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries = [];
  let totalByteCount = 0;
  for (const query of candidates) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalByteCount + byteCount > MAX_STORED_BYTE_COUNT) continue;
    totalByteCount += byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
