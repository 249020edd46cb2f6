import { MINUTE_MS } from '@exerta/domain/clock';
import type { LocalDate } from '@exerta/domain/localDate';
import type { SharedWorkoutDetail } from '@exerta/domain/schemas/sharedWorkout';
import type { Timeline } from '@exerta/domain/schemas/timeline';
import type { RecentActivity, Workout } from '@exerta/domain/schemas/workout';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getStatusCode } from '@/api/errors';
import { CURSOR_PAGING } from '@/api/paging';
import {
  fetchRecentActivity,
  fetchSharedWorkout,
  fetchTimeline,
  fetchWorkouts,
  fetchWorkoutSummary,
  WORKOUT_KEYS,
  type WorkoutFilter,
} from '@/api/workouts';
import type { Account } from '@/store/account';
import {
  applyWorkoutMutations,
  findCachedWorkout,
  matchesFilter,
  type WorkoutPages,
} from '@/store/outbox/workoutCache';
import type { WorkoutMutation } from '@/store/outbox/workoutMutations';
import { markTimelineSynced, readTimeline, writeTimeline } from '@/store/timelineStorage';

import { buildListState, type ListState, type QueryState } from './queryState';
import { useAccount } from './useAccount';
import { useOutboxItems } from './useOutbox';

/** Samples are too large to compare, to persist with the other queries or to keep in memory. */
const SAMPLE_QUERY_OPTIONS = {
  gcTime: MINUTE_MS,
  structuralSharing: false,
  meta: { isPersisted: false },
};

export interface WorkoutListState extends ListState<Workout> {
  /** Workouts of this date or earlier may not be loaded yet. Null once the list is complete. */
  cursorDate: LocalDate | null;
}

// The user's own workouts are the server's data with the changes in the outbox applied.

/**
 * Only the unfiltered list is kept. A filtered list shows the matching part of it until the server
 * answers, so it works offline and is never older than the unfiltered one.
 */
export function useWorkoutList({ type, startDate, endDate }: WorkoutFilter = {}): WorkoutListState {
  const { api, queryClient } = useAccount();
  const mutations = usePendingWorkoutMutations();
  const filter = useMemo(() => ({ type, startDate, endDate }), [type, startDate, endDate]);
  const isFiltered = Object.values(filter).some((value) => value !== undefined);
  const query = useInfiniteQuery({
    queryKey: WORKOUT_KEYS.getList(filter),
    queryFn: ({ pageParam }) => fetchWorkouts(api, { ...filter, cursor: pageParam }),
    ...CURSOR_PAGING,
    ...(isFiltered && { gcTime: 0, meta: { isPersisted: false } }),
  });
  const pages = (query.data ?? queryClient.getQueryData<WorkoutPages>(WORKOUT_KEYS.getList({})))
    ?.pages;
  const workouts = useMemo(() => {
    const syncedWorkouts = pages?.flatMap((page) => page.items) ?? [];
    return applyWorkoutMutations(syncedWorkouts, mutations).filter((workout) =>
      matchesFilter(workout, filter),
    );
  }, [pages, mutations, filter]);

  const cursorDate = (pages ? pages.at(-1)?.cursorDate : workouts[0]?.localDate) ?? null;
  if (query.data) return { ...buildListState(query, workouts), cursorDate };

  // Until the server answers, no match means "no workouts" only if the phone has all of them.
  const isComplete = pages !== undefined && cursorDate === null;
  return {
    ...buildListState(query, isComplete || workouts.length > 0 ? workouts : undefined),
    hasNextPage: !isComplete && workouts.length > 0,
    loadNextPage: () => void query.refetch(),
    cursorDate,
  };
}

export function useRecentActivity(): QueryState<RecentActivity> {
  const { api } = useAccount();
  const mutations = usePendingWorkoutMutations();
  const { data, error, refetch } = useQuery({
    queryKey: WORKOUT_KEYS.recent,
    queryFn: () => fetchRecentActivity(api),
  });
  const activity = useMemo(
    () => data && { ...data, workouts: applyWorkoutMutations(data.workouts, mutations) },
    [data, mutations],
  );
  return { data: activity, error, refetch };
}

export function useWorkout(workoutId: string): QueryState<Workout> {
  const { api, queryClient } = useAccount();
  const mutations = usePendingWorkoutMutations();
  const { data, error, refetch } = useQuery({
    queryKey: WORKOUT_KEYS.getSummary(workoutId),
    queryFn: () => fetchWorkoutSummary(api, workoutId),
    initialData: () => findCachedWorkout(queryClient, workoutId),
    enabled: !mutations.some(
      (mutation) => mutation.workoutId === workoutId && mutation.action === 'create',
    ),
  });
  const workout = useMemo(
    () => applyWorkoutMutations(data ? [data] : [], mutations).find(({ id }) => id === workoutId),
    [data, mutations, workoutId],
  );
  // A workout that was deleted on another phone is still in this phone's cache.
  return { data: getStatusCode(error) === 404 ? undefined : workout, error, refetch };
}

export function useWorkoutTimeline(workoutId: string): QueryState<Timeline> {
  const account = useAccount();
  return useQuery({
    queryKey: WORKOUT_KEYS.getTimeline(workoutId),
    queryFn: () => loadTimeline(account, workoutId),
    // A timeline never changes.
    staleTime: 'static',
    ...SAMPLE_QUERY_OPTIONS,
  });
}

/** Returns a workout that another user attached to a post. */
export function useSharedWorkout(workoutId: string): QueryState<SharedWorkoutDetail> {
  const { api } = useAccount();
  return useQuery({
    queryKey: WORKOUT_KEYS.getShared(workoutId),
    queryFn: () => fetchSharedWorkout(api, workoutId),
    ...SAMPLE_QUERY_OPTIONS,
    // Its author can withdraw it at any time.
    gcTime: 0,
  });
}

function usePendingWorkoutMutations(): WorkoutMutation[] {
  const items = useOutboxItems();
  return useMemo(
    () => items.map((item) => item.mutation).filter((mutation) => mutation.resource === 'workout'),
    [items],
  );
}

async function loadTimeline(
  { api, storage, services }: Account,
  workoutId: string,
): Promise<Timeline> {
  const storedTimeline = await readTimeline(storage, workoutId);
  if (storedTimeline) return storedTimeline;

  const timeline = await fetchTimeline(api, workoutId);
  try {
    await markTimelineSynced(storage, {
      workoutId,
      sampleCount: timeline.samples.length,
      storedAt: services.clock.now(),
    });
    await writeTimeline(storage, workoutId, timeline);
  } catch (error) {
    console.warn(`The timeline of workout ${workoutId} was not stored for offline use`, error);
  }
  return timeline;
}
