import type { Challenge } from '@exerta/domain/schemas/challenge';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';

import { useLeaveConfirmation } from './useLeaveConfirmation';

/** Leaves the challenge and closes its screen. */
export function LeaveButton({ challengeId }: { challengeId: string }): ReactNode {
  const navigation = useNavigation();
  const { confirmLeave, isPending } = useLeaveConfirmation(challengeId, () => navigation.goBack());
  return (
    <Button
      variant="secondary"
      label="Leave challenge"
      isLoading={isPending}
      onPress={confirmLeave}
    />
  );
}

/** Sits in the top right corner of a `ChallengeCard`. */
export function LeaveIconButton({ challenge }: { challenge: Challenge }): ReactNode {
  const { confirmLeave, isPending } = useLeaveConfirmation(challenge.id);
  return (
    <IconButton
      variant="plain"
      icon="exit-outline"
      label={`Leave ${challenge.title}`}
      isDisabled={isPending}
      onPress={confirmLeave}
      className="absolute right-1.5 top-4"
    />
  );
}
