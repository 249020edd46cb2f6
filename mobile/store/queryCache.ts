import { SECOND_MS } from '@exerta/domain/clock';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { isRetryableError } from '@/api/errors';

export const FAILED_QUERY_REFETCH_MS = 15 * SECOND_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A request is always tried, and a failure shows at once instead of as a long skeleton.
        networkMode: 'always',
        retry: false,
        refetchInterval: ({ state }) => isRetryableError(state.error) && FAILED_QUERY_REFETCH_MS,
        // A collected query would also leave the stored cache. Searches and filters set their own.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Calls `write`, and restarts the requests under `queryKey`, whose older responses would undo it. */
export async function writeToCache(
  queryClient: QueryClient,
  queryKey: QueryKey,
  write: () => void,
): Promise<void> {
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' });
  await queryClient.cancelQueries({ queryKey });
  write();
  void queryClient.invalidateQueries({ predicate: (query) => fetchingQueries.includes(query) });
}
