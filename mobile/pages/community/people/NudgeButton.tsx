import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { useToast } from '@/components/ui/Toast';
import { useEnqueueNudge, useNudgeStatus, type NudgeStatus } from '@/hooks/useNudges';

const STATUS_CONTENT: Record<NudgeStatus, { label: string; icon: IconName }> = {
  available: { label: 'Nudge', icon: 'hand-left-outline' },
  pending: { label: 'Pending', icon: 'cloud-upload-outline' },
  failed: { label: 'Not sent', icon: 'alert-circle-outline' },
  synced: { label: 'Nudged', icon: 'checkmark' },
};

interface NudgeButtonProps {
  person: PublicUser;
  className?: string;
}

export function NudgeButton({ person, className }: NudgeButtonProps): ReactNode {
  const { showError } = useToast();
  const status = useNudgeStatus(person.id);
  const { mutate: enqueueNudge, isPending: isEnqueuing } = useEnqueueNudge();
  const { label, icon } = STATUS_CONTENT[status];
  return (
    <Button
      variant="raised"
      size="small"
      label={label}
      icon={icon}
      aria-label={`${label}: ${person.displayName}`}
      isDisabled={status !== 'available' || isEnqueuing}
      onPress={() => enqueueNudge(person, { onError: showError })}
      className={className}
    />
  );
}
