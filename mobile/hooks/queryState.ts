import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** What a screen needs from a query. `data` is undefined until it has loaded once. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface ListState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/** Describes `query` with `items`, its pages after flattening and merging with the outbox. */
export function buildListState<Item>(
  query: UseInfiniteQueryResult,
  items: Item[] | undefined,
): ListState<Item> {
  const { error, refetch, hasNextPage, isRefetching, fetchNextPage } = query;

  // By default, `fetchNextPage` cancels a running refetch, which leaves the loaded pages stale.
  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return { data: items, error, refetch, hasNextPage, loadNextPage: () => void loadNextPage() };
}

/** Describes a list that loads all of its items at once. */
export function buildSinglePageState<Item>({
  data,
  error,
  refetch,
}: QueryState<Item[]>): ListState<Item> {
  return { data, error, refetch, hasNextPage: false, loadNextPage: () => undefined };
}
