import { MINUTE_MS } from '@exerta/domain/clock';
import { getMaxUnrecordedMinutes } from '@exerta/domain/recording/recovery';
import { MIN_WORKOUT_SEC } from '@exerta/domain/schemas/timeline';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useCurrentMinute } from '@/hooks/useClock';
import type { LiveWorkout } from '@/recording/liveWorkout';

import { EndTimeField } from './EndTimeField';
import { RecoverySummary } from './RecoverySummary';

interface RecoveryDialogProps {
  workout: LiveWorkout;
  /** `unrecordedMs` is how long the user kept training after the last checkpoint. */
  onResume: (unrecordedMs: number) => void;
  onSave: (unrecordedMs: number) => void;
  onDiscard: () => void;
}

export function RecoveryDialog({
  workout,
  onResume,
  onSave,
  onDiscard,
}: RecoveryDialogProps): ReactNode {
  const [unrecordedMinutes, setUnrecordedMinutes] = useState(0);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const maxMinutes = getMaxUnrecordedMinutes(workout, useCurrentMinute() - workout.timeMs);
  const { figures } = workout;
  const durationSec = figures.durationSec + unrecordedMinutes * 60;
  const isTooShort = durationSec < MIN_WORKOUT_SEC;
  const asksEndTime = maxMinutes > 0;

  // iOS shows one dialog at a time, so the confirmation replaces this dialog's content.
  if (isConfirmingDiscard) {
    return (
      <Dialog
        icon="trash"
        iconColor="error"
        title="Discard this workout?"
        message="Everything it recorded will be deleted. This can’t be undone."
        onRequestClose={() => setIsConfirmingDiscard(false)}>
        <Button variant="destructive" label="Discard workout" onPress={onDiscard} />
        <Button variant="raised" label="Keep it" onPress={() => setIsConfirmingDiscard(false)} />
      </Dialog>
    );
  }
  return (
    <Dialog
      icon="refresh"
      title="Unfinished workout"
      message={`Recording was interrupted. ${asksEndTime ? 'When did you stop training?' : 'Everything up to then is safe.'}`}
      // None of the three choices is a safe default for Android's back button.
      onRequestClose={() => undefined}>
      <RecoverySummary workout={workout} showsFigures={!asksEndTime} />
      {asksEndTime && (
        <EndTimeField
          checkpointTimeMs={workout.timeMs}
          durationSec={durationSec}
          minutes={unrecordedMinutes}
          maxMinutes={maxMinutes}
          onChange={setUnrecordedMinutes}
        />
      )}
      <Button
        label="Resume"
        isDisabled={figures.isAtLimit}
        onPress={() => onResume(unrecordedMinutes * MINUTE_MS)}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="raised"
          label="Save"
          isDisabled={isTooShort}
          className="grow"
          onPress={() => onSave(unrecordedMinutes * MINUTE_MS)}
        />
        <Button
          variant="destructive"
          label="Discard"
          className="grow"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </View>
      {isTooShort && (
        <Text variant="label" color="muted" className="text-center">
          A workout needs at least a minute to be saved.
        </Text>
      )}
    </Dialog>
  );
}
