import type { ReactNode } from 'react';

import type { QueryState } from '@/hooks/queryState';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeletonHeights: number[];
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, even after a failed refetch; without data, its error or a skeleton. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton heights={skeletonHeights} />;
}
