import type { Workout } from '@exerta/domain/schemas/workout';
import { findComparableWorkout, isComparable } from '@exerta/domain/workout/comparison';
import { useState } from 'react';

import type { ListState, QueryState } from '@/hooks/queryState';
import { useWorkout, useWorkoutList } from '@/hooks/useWorkouts';

export type ComparisonSide = 'first' | 'second';
export type WorkoutPair = Record<ComparisonSide, Workout>;

/** `data` is null when the workout is the only one of its type. */
interface Comparison extends QueryState<WorkoutPair | null> {
  /** The other workouts of the same type. */
  alternatives: ListState<Workout>;
  setPair: (pair: WorkoutPair) => void;
}

/** Pairs the workout `workoutId` with the previous one of its type, until the user chooses. */
export function useComparison(workoutId: string): Comparison {
  const workoutQuery = useWorkout(workoutId);
  const list = useWorkoutList({ type: workoutQuery.data?.type });
  const [chosenPair, setPair] = useState<WorkoutPair>();
  const pair = chosenPair ?? getDefaultPair(workoutQuery.data, list);
  const alternatives = list.data?.filter(
    (workout) => pair && isComparable(pair.first, workout) && isComparable(pair.second, workout),
  );
  return {
    data: pair,
    error: list.error ?? workoutQuery.error,
    refetch: () => Promise.all([workoutQuery.refetch(), list.refetch()]),
    alternatives: { ...list, data: alternatives },
    setPair,
  };
}

function getDefaultPair(
  first: Workout | undefined,
  list: ListState<Workout>,
): WorkoutPair | null | undefined {
  if (!first || !list.data) return undefined;
  const second = findComparableWorkout(first, list.data);
  if (second) return { first, second };
  return list.hasNextPage ? undefined : null;
}
