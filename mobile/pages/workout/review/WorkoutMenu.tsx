import type { Workout } from '@exerta/domain/schemas/workout';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/components/ui/Toast';
import { useDeleteWorkout } from '@/hooks/useWorkoutMutations';

export function WorkoutMenu({ workout }: { workout: Workout }): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useToast();
  const deletion = useDeleteWorkout(workout);
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: 'Delete this workout?',
      message:
        'It will no longer count toward your streak, the leaderboard or challenges, and any post of it is removed. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The callbacks of `mutate` would not run, because the deletion unmounts this menu.
    await deletion.mutateAsync();
    navigation.goBack();
    showSuccess('Workout deleted.');
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Workout options"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Workout options"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: 'create-outline',
            title: 'Edit title and notes',
            onPress: () => navigation.navigate('EditWorkout', { workoutId: workout.id }),
          },
          {
            icon: 'trash-outline',
            title: 'Delete workout',
            isDestructive: true,
            onPress: () => void confirmDeletion().catch(showError),
          },
        ]}
      />
    </>
  );
}
