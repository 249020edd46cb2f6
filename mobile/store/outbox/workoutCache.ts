import type { RecentActivity, Workout } from '@exerta/domain/schemas/workout';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { WORKOUT_KEYS, type WorkoutFilter, type WorkoutPage } from '@/api/workouts';

import { writeToCache } from '../queryCache';
import type { WorkoutMutation } from './workoutMutations';

export type WorkoutPages = InfiniteData<WorkoutPage>;

/**
 * Returns `workouts` as they are after `mutations`, newest first. Workouts are matched by ID, so a
 * mutation that the server has already applied does not count twice.
 */
export function applyWorkoutMutations(
  workouts: Workout[],
  mutations: WorkoutMutation[],
): Workout[] {
  const workoutsById = new Map(workouts.map((workout) => [workout.id, workout]));
  for (const mutation of mutations) {
    const { workoutId } = mutation;
    const workout = workoutsById.get(workoutId);
    if (mutation.action === 'create') workoutsById.set(workoutId, workout ?? mutation.workout);
    else if (mutation.action === 'delete') workoutsById.delete(workoutId);
    else if (workout) workoutsById.set(workoutId, { ...workout, ...mutation.update });
  }
  return [...workoutsById.values()].sort(
    (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
  );
}

export function matchesFilter(
  workout: Workout,
  { type, startDate, endDate }: WorkoutFilter,
): boolean {
  return (
    (!type || workout.type === type) &&
    (!startDate || workout.localDate >= startDate) &&
    (!endDate || workout.localDate <= endDate)
  );
}

/**
 * Applies an acknowledged mutation to the cached queries before it leaves the outbox, so screens
 * stay right even if the connection drops before they refetch. Readers filter and sort each list.
 */
export function applyToCachedWorkouts(
  queryClient: QueryClient,
  mutation: WorkoutMutation,
): Promise<void> {
  return writeToCache(queryClient, WORKOUT_KEYS.all, () => {
    updateCachedSummary(queryClient, mutation);
    queryClient.setQueryData<RecentActivity>(
      WORKOUT_KEYS.recent,
      (activity) =>
        activity && { ...activity, workouts: applyWorkoutMutations(activity.workouts, [mutation]) },
    );
    queryClient.setQueriesData<WorkoutPages>(
      { queryKey: WORKOUT_KEYS.lists },
      (list) => list && { ...list, pages: applyToPages(list.pages, mutation) },
    );
  });
}

function updateCachedSummary(queryClient: QueryClient, mutation: WorkoutMutation): void {
  const cachedWorkout = findCachedWorkout(queryClient, mutation.workoutId);
  const [workout] = applyWorkoutMutations(cachedWorkout ? [cachedWorkout] : [], [mutation]);
  const queryKey = WORKOUT_KEYS.getSummary(mutation.workoutId);
  if (workout) queryClient.setQueryData(queryKey, workout);
  else queryClient.removeQueries({ queryKey });
}

/** A created workout goes on the first page only. */
function applyToPages(pages: WorkoutPage[], mutation: WorkoutMutation): WorkoutPage[] {
  return pages.map((page, pageIndex) =>
    mutation.action === 'create' && pageIndex > 0
      ? page
      : { ...page, items: applyWorkoutMutations(page.items, [mutation]) },
  );
}

export function findCachedWorkout(
  queryClient: QueryClient,
  workoutId: string,
): Workout | undefined {
  const summary = queryClient.getQueryData<Workout>(WORKOUT_KEYS.getSummary(workoutId));
  if (summary) return summary;
  const recentWorkouts =
    queryClient.getQueryData<RecentActivity>(WORKOUT_KEYS.recent)?.workouts ?? [];
  const listedWorkouts = queryClient
    .getQueriesData<WorkoutPages>({ queryKey: WORKOUT_KEYS.lists })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
  return [...recentWorkouts, ...listedWorkouts].find(({ id }) => id === workoutId);
}
