import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { useToast } from '@/components/ui/Toast';
import { useEnqueueNudge, useNudgeStatus } from '@/hooks/useNudges';
import type { NudgeStatus } from '@/store/outbox/nudgeMutations';

const STATUS_CONTENT: Record<NudgeStatus, { label: string; icon: IconName }> = {
  available: { label: 'Nudge', icon: 'hand-left-outline' },
  pending: { label: 'Pending', icon: 'cloud-upload-outline' },
  failed: { label: 'Not sent', icon: 'alert-circle-outline' },
  sent: { label: 'Nudged', icon: 'checkmark' },
};

interface NudgeButtonProps {
  person: PublicUser;
  className?: string;
}

export function NudgeButton({ person, className }: NudgeButtonProps): ReactNode {
  const { showError } = useToast();
  const status = useNudgeStatus(person.id);
  const { mutate: enqueueNudge } = useEnqueueNudge();
  const { label, icon } = STATUS_CONTENT[status];
  return (
    <Button
      variant="raised"
      size="small"
      label={label}
      icon={icon}
      aria-label={`${label}: ${person.displayName}`}
      isDisabled={status !== 'available'}
      onPress={() => enqueueNudge(person, { onError: showError })}
      className={className}
    />
  );
}
