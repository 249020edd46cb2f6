import type { Workout, WorkoutUpdate } from '@exerta/domain/schemas/workout';
import type { WorkoutUpload } from '@exerta/domain/schemas/workoutUpload';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  enqueueWorkoutCreate,
  enqueueWorkoutDelete,
  enqueueWorkoutUpdate,
} from '@/store/outbox/workoutMutations';

import { useAccount } from './useAccount';

// Each mutation succeeds once it is stored on the phone; the outbox then sends it.

export function useSaveWorkout(): UseMutationResult<Workout, Error, WorkoutUpload> {
  const account = useAccount();
  return useMutation({ mutationFn: (upload) => enqueueWorkoutCreate(account, upload) });
}

export function useUpdateWorkout(workout: Workout): UseMutationResult<void, Error, WorkoutUpdate> {
  const account = useAccount();
  return useMutation({ mutationFn: (update) => enqueueWorkoutUpdate(account, workout, update) });
}

export function useDeleteWorkout(workout: Workout): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({ mutationFn: () => enqueueWorkoutDelete(account, workout) });
}
