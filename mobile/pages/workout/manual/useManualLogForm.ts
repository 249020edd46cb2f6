import { addDays, getYear } from '@exerta/domain/localDate';
import { buildWorkoutProfile } from '@exerta/domain/profile';
import {
  createManualLogSchema,
  findOverlappingWorkout,
  previewManualLog,
  type ManualLog,
  type ManualLogForm,
  type ManualLogPreview,
} from '@exerta/domain/workout/manualLog';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { formatTimeOfDay, getDeviceDate, getDeviceTimeZone } from '@/helper/dates';
import { useCurrentMinute } from '@/hooks/useClock';
import { useUser } from '@/hooks/useUser';
import { useSaveWorkout } from '@/hooks/useWorkoutMutations';
import { useWorkoutList } from '@/hooks/useWorkouts';

const DEFAULT_VALUES: ManualLogForm = {
  type: 'run',
  indoor: false,
  startTime: null,
  hours: '',
  minutes: '30',
  distance: '',
  effort: 55,
};

interface ManualLogState {
  form: UseFormReturn<ManualLogForm, unknown, ManualLog>;
  values: ManualLogForm;
  preview: ManualLogPreview;
  isSaving: boolean;
  saveError: Error | null;
  submitForm: () => void;
}

export function useManualLogForm(onSaved: (workoutId: string) => void): ManualLogState {
  const user = useUser();
  const now = useCurrentMinute();
  const { showError } = useToast();
  const save = useSaveWorkout();
  // One ID per form, so a double tap cannot save two workouts.
  const [id] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(createManualLogSchema(user.units, now)),
    defaultValues: DEFAULT_VALUES,
  });
  const { isDirty, isSubmitted } = form.formState;
  const values = { ...DEFAULT_VALUES, ...useWatch({ control: form.control }) };
  const preview = previewManualLog(values, now);
  const confirmOverlap = useOverlapConfirmation(preview.startTime);
  const disableDiscardGuard = useDiscardGuard(isDirty);

  // The form revalidates only the edited field, but the duration affects the errors of others.
  const { trigger } = form;
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [isSubmitted, trigger, values.hours, values.minutes]);

  async function saveLog(log: ManualLog): Promise<void> {
    if (!(await confirmOverlap(log))) return;
    const profile = buildWorkoutProfile(user, getYear(getDeviceDate(now)));
    save.mutate(
      { ...log, id, source: 'manual', timeZone: getDeviceTimeZone(), profile },
      {
        onSuccess() {
          disableDiscardGuard();
          onSaved(id);
        },
      },
    );
  }

  // The form focuses an invalid text field, but the start may be scrolled out of view.
  const submitForm = form.handleSubmit(saveLog, (errors) => {
    if (errors.startTime) showError('Check the start time.');
  });

  return { form, values, preview, isSaving: save.isPending, saveError: save.error, submitForm };
}

/**
 * Returns a function that resolves to whether a log may be saved. The workouts around `startTime`
 * load while the user types, so saving never waits for the server.
 */
function useOverlapConfirmation(startTime: number): (log: ManualLog) => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  const date = getDeviceDate(startTime);
  const { data: workouts = [] } = useWorkoutList({
    startDate: addDays(date, -1),
    endDate: addDays(date, 1),
  });
  return async (log) => {
    const workout = findOverlappingWorkout(log, workouts);
    if (!workout) return true;
    const period = `${formatTimeOfDay(workout.startedAt)} to ${formatTimeOfDay(workout.endedAt)}`;
    return requestConfirmation({
      icon: 'copy-outline',
      title: 'This overlaps another workout',
      message: `“${workout.title}” lasted from ${period}. If you save this one too, both will count.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  };
}
