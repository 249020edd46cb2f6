import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/Toast';
import { useLeaveChallenge } from '@/hooks/useChallenges';

export function LeaveButton({ challengeId }: { challengeId: string }): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();
  const { mutate: leaveChallenge, isPending } = useLeaveChallenge();

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'exit-outline',
      title: 'Leave this challenge?',
      message: 'Your workouts and badges stay. If you rejoin, your minutes count again.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    leaveChallenge(challengeId, { onSuccess: () => navigation.goBack(), onError: showError });
  }

  return (
    <Button
      variant="secondary"
      label="Leave challenge"
      isLoading={isPending}
      onPress={confirmLeave}
    />
  );
}
