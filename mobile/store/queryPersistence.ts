import { KILOBYTE } from '@exerta/domain/byteSize';
import { recentActivitySchema } from '@exerta/domain/schemas/workout';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { WORKOUT_KEYS, workoutPageSchema } from '@/api/workouts';
import { getAppConfig } from '@/constants/appConfig';
import type { Unsubscribe } from '@/services/subscription';

import type { AccountStorage } from './AccountStorage';

const MAX_STORED_BYTE_COUNT = 900 * KILOBYTE;
const MAX_STORED_PAGE_COUNT = 2;

/** The data of Home and History, by query hash. It is evicted last, and survives an app update. */
const ESSENTIAL_QUERY_SCHEMAS = new Map<string, z.ZodType>([
  [hashKey(WORKOUT_KEYS.recent), recentActivitySchema],
  [hashKey(WORKOUT_KEYS.getList({})), z.object({ pages: z.array(workoutPageSchema) })],
]);

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

/** Restores the stored cache, and then saves its changes at most once a second. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: AccountStorage,
): Promise<Unsubscribe> {
  const [unsubscribe, restorePromise] = persistQueryClient(buildOptions(queryClient, storage));
  // The persister removes an unreadable cache, and the server has all of its data.
  await restorePromise.catch(console.warn);
  return unsubscribe;
}

/** Saves the cache at once: the first write of a new persister is not throttled. */
export function saveQueryCache(queryClient: QueryClient, storage: AccountStorage): Promise<void> {
  return persistQueryClientSave(buildOptions(queryClient, storage));
}

function buildOptions(
  queryClient: QueryClient,
  storage: AccountStorage,
): PersistQueryClientOptions {
  const { version = '' } = getAppConfig();
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: 'query-cache',
      serialize: serializeCache,
      deserialize: (json) => migrateCache(JSON.parse(json) as PersistedClient, version),
    }),
    maxAge: Infinity,
    buster: version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.isPersisted !== false,
    },
  };
}

/** Keeps the essential and the most recently updated queries that fit, with their last good data. */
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
    .sort((first, second) => getPriority(second) - getPriority(first));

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

function getPriority(query: { queryHash: string; state: { dataUpdatedAt: number } }): number {
  return ESSENTIAL_QUERY_SCHEMAS.has(query.queryHash)
    ? Number.MAX_SAFE_INTEGER
    : query.state.dataUpdatedAt;
}

/** From another app version, keeps only the essential queries that match their current schema. */
function migrateCache(client: PersistedClient, version: string): PersistedClient {
  if (client.buster === version) return client;
  const queries = client.clientState.queries.filter(
    ({ queryHash, state }) => ESSENTIAL_QUERY_SCHEMAS.get(queryHash)?.safeParse(state.data).success,
  );
  return { ...client, buster: version, clientState: { mutations: [], queries } };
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
