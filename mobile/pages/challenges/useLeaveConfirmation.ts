import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/Toast';
import { useLeaveChallenge } from '@/hooks/useChallenges';

export function useLeaveConfirmation(
  challengeId: string,
  onSuccess?: () => void,
): { confirmLeave: () => Promise<void>; isPending: boolean } {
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
    if (isConfirmed) leaveChallenge(challengeId, { onSuccess, onError: showError });
  }

  return { confirmLeave, isPending };
}
