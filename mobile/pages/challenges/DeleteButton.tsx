import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/components/ui/Toast';
import { useDeleteChallenge } from '@/hooks/useChallenges';

export function DeleteButton({ challengeId }: { challengeId: string }): ReactNode {
  const { mutate: deleteChallenge, isPending } = useDeleteChallenge();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: 'Delete this challenge?',
      message: 'You can delete it until someone else joins. Your workouts and badges stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteChallenge(challengeId, { onSuccess: () => navigation.goBack(), onError: showError });
  }

  return (
    <IconButton
      icon="trash-outline"
      label="Delete challenge"
      isDisabled={isPending}
      onPress={confirmDelete}
    />
  );
}
