import { workoutUpdateSchema, type Workout } from '@exerta/domain/schemas/workout';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useUpdateWorkout } from '@/hooks/useWorkoutMutations';
import { useWorkout } from '@/hooks/useWorkouts';
import type { ScreenProps } from '@/navigation/stack';

import { WorkoutFigures } from '../WorkoutFigures';
import { WorkoutHeading } from './WorkoutHeading';

/** Opens from the review, which has already loaded the workout. */
export function EditWorkoutScreen({ route }: ScreenProps<'EditWorkout'>): ReactNode {
  const { data: workout } = useWorkout(route.params.workoutId);
  return workout && <EditWorkoutForm workout={workout} />;
}

function EditWorkoutForm({ workout }: { workout: Workout }): ReactNode {
  const navigation = useNavigation();
  const update = useUpdateWorkout(workout);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(workoutUpdateSchema),
    defaultValues: { title: workout.title, notes: workout.notes ?? '' },
  });
  const { isDirty, dirtyFields } = formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  function closeForm(): void {
    disableDiscardGuard();
    navigation.goBack();
  }
  const submitForm = handleSubmit(({ title, notes }) => {
    // An unchanged field is left out, because its cached value may be older than the server's.
    const changedFields = {
      ...(dirtyFields.title && { title }),
      ...(dirtyFields.notes && { notes: notes || null }),
    };
    update.mutate(changedFields, { onSuccess: closeForm });
  });

  return (
    <Screen
      header={<ScreenHeader title="Edit workout" />}
      hasSyncBanner={false}
      footer={
        <>
          <ErrorBanner error={update.error} />
          <Button label="Save changes" isLoading={update.isPending} onPress={submitForm} />
        </>
      }>
      <ScrollContent>
        <Card>
          <WorkoutHeading workout={workout} />
          <WorkoutFigures workout={workout} />
        </Card>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('notes')}
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="How did it feel?"
          hint="Only you can see your notes."
          multiline
        />
      </ScrollContent>
    </Screen>
  );
}
