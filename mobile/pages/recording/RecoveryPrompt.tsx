import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useInterruptedWorkout, useRecorder, useWorkoutAction } from '@/hooks/useRecorder';
import { useServices } from '@/hooks/useRuntime';

import { FinishPrompts } from './finish/FinishPrompts';
import { useFinishFlow } from './finish/useFinishFlow';
import { RecoveryDialog } from './recovery/RecoveryDialog';

/** Offers to resume, save or discard the workout that a killed process left. */
export function RecoveryPrompt(): ReactNode {
  const navigation = useNavigation();
  const { location } = useServices().recording;
  const recorder = useRecorder();
  const workout = useInterruptedWorkout();
  const applyAction = useWorkoutAction();
  const finishFlow = useFinishFlow((workoutId) =>
    navigation.navigate('WorkoutReview', { workoutId }),
  );

  async function resumeWorkout(unrecordedMs: number): Promise<void> {
    // A permission that was given for one use ended with the process.
    if (workout?.setup.usesLocation) await location.requestAccess().catch(console.warn);
    recorder.recoverWorkout(unrecordedMs);
    applyAction('resume');
    navigation.navigate('LiveWorkout');
  }

  function saveWorkout(unrecordedMs: number): void {
    recorder.recoverWorkout(unrecordedMs);
    finishFlow.requestFinish();
  }

  return (
    <>
      {workout && (
        <RecoveryDialog
          workout={workout}
          onResume={resumeWorkout}
          onSave={saveWorkout}
          onDiscard={finishFlow.discardWorkout}
        />
      )}
      <FinishPrompts flow={finishFlow} />
    </>
  );
}
