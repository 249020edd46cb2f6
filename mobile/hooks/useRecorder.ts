import type { ActivityType } from '@exerta/domain/activity';
import type { PlanStep } from '@exerta/domain/schemas/plan';
import type { Zone } from '@exerta/domain/zones';
import { create } from 'zustand';

export interface WorkoutOptions {
  type: ActivityType;
  indoor: boolean;
  usesLocation: boolean;
  /** Starts at the chosen step, and is empty without a plan. */
  planSteps: PlanStep[];
  targetZone: Zone | null;
}

const useWorkoutStore = create<{ options: WorkoutOptions | null }>(() => ({ options: null }));

/** Returns whether the account has a workout that is neither saved nor discarded. */
export function useIsRecording(): boolean {
  return useWorkoutStore((state) => state.options !== null);
}

/** The caller opens `LiveWorkout` once the returned function resolves. */
export function useStartWorkout(): (options: WorkoutOptions) => Promise<void> {
  return async (options) => useWorkoutStore.setState({ options });
}

export function useDiscardRecording(): () => Promise<void> {
  return async () => useWorkoutStore.setState({ options: null });
}
