import { buildWorkoutProfile } from '@exerta/domain/profile';
import type { UserAction } from '@exerta/domain/recording/events';
import type { WorkoutOptions } from '@exerta/domain/recording/setup';
import type { Workout } from '@exerta/domain/schemas/workout';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { getDeviceTimeZone } from '@/helper/dates';
import type { LiveWorkout } from '@/recording/liveWorkout';
import type { WorkoutRecorder } from '@/recording/WorkoutRecorder';
import { subscribeToForeground } from '@/services/appState';
import { enqueueWorkoutCreate } from '@/store/outbox/workoutMutations';

import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';
import { useUser } from './useUser';

export function useRecorder(): WorkoutRecorder {
  return useRuntime().recorderManager.getRecorder(useAccount().userId);
}

/** Re-renders every second during a workout, except in the background, to save the battery. */
export function useLiveWorkout(): LiveWorkout | null {
  const { store } = useRecorder();
  const subscribeWhileVisible = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        subscribeToForeground(listener),
        store.subscribe(() => {
          if (AppState.currentState !== 'background') listener();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store],
  );
  return useSyncExternalStore(subscribeWhileVisible, store.getState).workout;
}

/** Returns the workout that a killed process left, until the user resumes, saves or discards it. */
export function useInterruptedWorkout(): LiveWorkout | null {
  return useStore(useRecorder().store, ({ workout }) => (workout?.isInterrupted ? workout : null));
}

/** Returns whether the account has a workout that is neither saved nor discarded. */
export function useIsRecording(): boolean {
  return useStore(useRecorder().store, ({ workout }) => workout !== null);
}

export function useStartWorkout(): (options: WorkoutOptions) => Promise<void> {
  const recorder = useRecorder();
  const user = useUser();
  const { services, settingsStore } = useAccount();
  return (options) => {
    const { runningStrideM, walkingStrideM } = settingsStore.getState().settings;
    const startTimeMs = services.clock.now();
    return recorder.startWorkout({
      ...options,
      workoutId: randomUUID(),
      startTimeMs,
      timeZone: getDeviceTimeZone(),
      profile: buildWorkoutProfile(user, new Date(startTimeMs).getFullYear()),
      runningStrideM,
      walkingStrideM,
    });
  };
}

export function useWorkoutAction(): (action: UserAction) => void {
  const recorder = useRecorder();
  return (action) => {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    recorder.applyAction(action);
  };
}

/** Takes the estimated effort, or null for the measured one. Succeeds once the phone has stored it. */
export function useFinishWorkout(): UseMutationResult<Workout, Error, number | null> {
  const account = useAccount();
  const recorder = useRecorder();
  return useMutation({
    mutationFn: (estimatedEffort) =>
      recorder.finishWorkout(estimatedEffort, (upload) => enqueueWorkoutCreate(account, upload)),
    onSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  });
}
