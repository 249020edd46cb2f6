import { getFinishStatus } from '@exerta/domain/recording/finish';
import { WORKOUT_TOO_SHORT_MESSAGE } from '@exerta/domain/schemas/workoutUpload';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

import { EstimateSheet } from './EstimateSheet';
import type { FinishFlow } from './useFinishFlow';

/** The question that Finish asks about a workout that is too short or lacks heart rate. */
export function FinishPrompts({ flow }: { flow: FinishFlow }): ReactNode {
  const figures = flow.pendingFigures;
  if (!figures) return null;
  if (getFinishStatus(figures) !== 'tooShort') {
    return <EstimateSheet figures={figures} flow={flow} />;
  }
  return (
    <Dialog
      icon="stopwatch"
      iconColor="warning"
      title="Not a minute yet"
      message={WORKOUT_TOO_SHORT_MESSAGE}
      onRequestClose={flow.cancelFinish}>
      <Button label="Keep going" onPress={flow.resumeWorkout} />
      <Button variant="destructive" label="Discard" onPress={flow.discardWorkout} />
    </Dialog>
  );
}
