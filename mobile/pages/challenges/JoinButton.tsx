import type { Challenge } from '@exerta/domain/schemas/challenge';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useJoinChallenge } from '@/hooks/useChallenges';

interface JoinButtonProps {
  challenge: Challenge;
  size?: 'regular' | 'small';
}

export function JoinButton({ challenge, size }: JoinButtonProps): ReactNode {
  const { showSuccess, showError } = useToast();
  const { mutateAsync: joinChallenge, isPending } = useJoinChallenge();
  return (
    <Button
      label="Join"
      aria-label={`Join ${challenge.title}`}
      size={size}
      isLoading={isPending}
      onPress={() =>
        joinChallenge(challenge.id).then(
          () => showSuccess(`You joined “${challenge.title}”.`),
          showError,
        )
      }
    />
  );
}
