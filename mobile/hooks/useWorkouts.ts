import { MINUTE_MS } from '@exerta/domain/clock';
import type { Timeline } from '@exerta/domain/schemas/timeline';
import type { RecentActivity, Workout } from '@exerta/domain/schemas/workout';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { CURSOR_PAGING } from '@/api/paging';
import {
  fetchRecentActivity,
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
} from '@/store/outbox/workoutCache';
import type { WorkoutMutation } from '@/store/outbox/workoutMutations';
import { markTimelineSynced, readTimeline, writeTimeline } from '@/store/timelineStorage';

import { buildListState, type ListState, type QueryState } from './queryState';
import { useAccount } from './useAccount';
import { useOutboxItems } from './useOutbox';

// Each hook returns the server's data with the changes in the outbox applied.

export function useWorkoutList({
  type,
  startDate,
  endDate,
  limit,
}: WorkoutFilter = {}): ListState<Workout> {
  const { api } = useAccount();
  const mutations = usePendingWorkoutMutations();
  const filter = useMemo(
    () => ({ type, startDate, endDate, limit }),
    [type, startDate, endDate, limit],
  );
  const query = useInfiniteQuery({
    queryKey: WORKOUT_KEYS.getList(filter),
    queryFn: ({ pageParam }) => fetchWorkouts(api, { ...filter, cursor: pageParam }),
    ...CURSOR_PAGING,
  });
  const workouts = useMemo(() => {
    const syncedWorkouts = query.data?.pages.flatMap((page) => page.items) ?? [];
    return applyWorkoutMutations(syncedWorkouts, mutations).filter((workout) =>
      matchesFilter(workout, filter),
    );
  }, [query.data, mutations, filter]);
  return buildListState(query, query.data || workouts.length > 0 ? workouts : undefined);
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
  return { data: workout, error, refetch };
}

export function useWorkoutTimeline(workoutId: string): QueryState<Timeline> {
  const account = useAccount();
  return useQuery({
    queryKey: WORKOUT_KEYS.getTimeline(workoutId),
    queryFn: () => loadTimeline(account, workoutId),
    // A timeline never changes, and has its own storage because of its size.
    staleTime: 'static',
    gcTime: MINUTE_MS,
    structuralSharing: false,
    meta: { isPersisted: false },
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
