import { getFinishStatus } from '@exerta/domain/recording/finish';
import type { LiveFigures } from '@exerta/domain/recording/WorkoutTracker';
import { useRef, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/Toast';
import { useFinishWorkout, useRecorder } from '@/hooks/useRecorder';

export interface FinishFlow {
  /** The final figures, while `FinishPrompts` asks a question about them. */
  pendingFigures: LiveFigures | null;
  isSaving: boolean;
  /** Saves a measured workout, and pauses any other for the question of `FinishPrompts`. */
  requestFinish: () => void;
  saveWorkout: (estimatedEffort: number | null) => void;
  discardWorkout: () => void;
  resumeWorkout: () => void;
  /** Resumes the workout, unless it was paused before Finish. */
  cancelFinish: () => void;
}

export function useFinishFlow(
  onSaved: (workoutId: string) => void,
  onDiscarded?: () => void,
): FinishFlow {
  const recorder = useRecorder();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: finishWorkout, isPending: isSaving } = useFinishWorkout();
  const [pendingFigures, setPendingFigures] = useState<LiveFigures | null>(null);
  const wasPausedRef = useRef(false);
  const isSavingRef = useRef(false);

  function getFigures(): LiveFigures | null {
    return recorder.store.getState().workout?.figures ?? null;
  }

  function requestFinish(): void {
    const figures = getFigures();
    if (!figures || pendingFigures) return;
    wasPausedRef.current = figures.isPaused;
    if (!figures.isPaused && getFinishStatus(figures) === 'measured') void confirmFinish();
    else pauseAndFinish();
  }

  /** Recording continues during the question, so an accidental tap on Finish loses nothing. */
  async function confirmFinish(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'stop',
      title: 'Finish your workout?',
      message: 'It’s still recording. Once it’s saved, you can’t add to it.',
      confirmLabel: 'Finish and save',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) pauseAndFinish();
  }

  function pauseAndFinish(): void {
    recorder.applyAction('pause');
    const figures = getFigures();
    if (figures && getFinishStatus(figures) === 'measured') void saveWorkout(null);
    else setPendingFigures(figures);
  }

  async function saveWorkout(estimatedEffort: number | null): Promise<void> {
    // A second tap can arrive before `isSaving` has disabled its button.
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      const workout = await finishWorkout(estimatedEffort);
      setPendingFigures(null);
      onSaved(workout.id);
    } catch (error) {
      toast.showError(`${getErrorMessage(error)} Your workout is still here.`);
    }
    isSavingRef.current = false;
  }

  function discardWorkout(): void {
    setPendingFigures(null);
    // The workout is closed even if its checkpoints could not be removed.
    void recorder.discardWorkout().catch(toast.showError).then(onDiscarded);
  }

  function resumeWorkout(): void {
    setPendingFigures(null);
    recorder.applyAction('resume');
  }

  function cancelFinish(): void {
    if (wasPausedRef.current) setPendingFigures(null);
    else resumeWorkout();
  }

  return {
    pendingFigures,
    isSaving,
    requestFinish,
    saveWorkout,
    discardWorkout,
    resumeWorkout,
    cancelFinish,
  };
}
