import { SECOND_MS } from '@exerta/domain/clock';
import { findCurrentTarget } from '@exerta/domain/insights/weekProgress';
import { getWeekStart, type LocalDate } from '@exerta/domain/localDate';
import type { Page } from '@exerta/domain/schemas/common';
import type { Insight, InsightDetail } from '@exerta/domain/schemas/insight';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getStatusCode, isNetworkError } from '@/api/errors';
import { fetchInsight, fetchInsights, INSIGHT_KEYS, markInsightRead } from '@/api/insights';
import { CURSOR_PAGING } from '@/api/paging';

import { buildListState, type ListState, type QueryState } from './queryState';
import { useAccount } from './useAccount';
import { useToday } from './useClock';
import { useOutboxItems } from './useOutbox';
import { useIsOnline } from './useRuntime';

const STALE_REFETCH_INTERVAL_MS = 3 * SECOND_MS;

export function useInsightList(): ListState<Insight> {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: INSIGHT_KEYS.list,
    queryFn: ({ pageParam }) => fetchInsights(api, pageParam),
    ...CURSOR_PAGING,
  });
  const insights = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  // Every report after a stale one is stale too.
  useRefetchWhileStale(insights?.[0]?.isStale ?? false, query.refetch);
  return buildListState(query, insights);
}

export function useInsight(weekStart: LocalDate): QueryState<InsightDetail> {
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: INSIGHT_KEYS.getDetail(weekStart),
    queryFn: () => fetchInsight(api, weekStart),
  });
  // A week before sign-up loses its report when its last workout is deleted.
  const insight = getStatusCode(error) === 404 ? undefined : data;
  useRefetchWhileStale(insight?.isStale ?? false, refetch);
  return { data: insight, error, refetch };
}

/** Marks `insight` as read on this phone at once, and on the server as soon as it answers. */
export function useMarkInsightRead({ weekStart, isRead }: Insight): void {
  const { api, queryClient } = useAccount();
  const { mutate: markRead } = useMutation({
    mutationFn: (readWeekStart: LocalDate) => markInsightRead(api, readWeekStart),
    retry: (_, error) => isNetworkError(error),
    onMutate: (readWeekStart) => markCachedInsightRead(queryClient, readWeekStart),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INSIGHT_KEYS.list }),
  });
  useEffect(() => {
    if (!isRead) markRead(weekStart);
  }, [isRead, markRead, weekStart]);
}

/** Returns this week's target, or null until last week's report has arrived with one. */
export function useCurrentTarget(): number | null {
  return findCurrentTarget(useInsightList().data ?? [], useToday());
}

/** Returns whether the outbox holds a workout change that `insight` does not reflect yet. */
export function useHasUnsyncedWorkouts({ weekStart, weekWorkouts }: InsightDetail): boolean {
  return useOutboxItems().some(({ mutation }) => {
    if (mutation.resource !== 'workout') return false;
    return mutation.action === 'create'
      ? getWeekStart(mutation.workout.localDate) === weekStart
      : weekWorkouts.some((workout) => workout.id === mutation.workoutId);
  });
}

/**
 * The server regenerates a report in a job, just after the refetch that a saved workout causes.
 * Setting `refetchInterval` instead would replace the query client's retry of failed queries.
 */
function useRefetchWhileStale(
  isStale: boolean,
  refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>,
): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isStale || !isOnline) return;
    const timer = setInterval(
      () => void refetch({ cancelRefetch: false }),
      STALE_REFETCH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isOnline, isStale, refetch]);
}

function markCachedInsightRead(queryClient: QueryClient, weekStart: LocalDate): void {
  queryClient.setQueryData<InsightDetail>(
    INSIGHT_KEYS.getDetail(weekStart),
    (insight) => insight && { ...insight, isRead: true },
  );
  queryClient.setQueryData<InfiniteData<Page<Insight>>>(
    INSIGHT_KEYS.list,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.map((insight) =>
            insight.weekStart === weekStart ? { ...insight, isRead: true } : insight,
          ),
        })),
      },
  );
}
