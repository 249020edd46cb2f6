import type { PublicUser } from '@exerta/domain/schemas/publicUser';

import { blockPerson } from '@/api/people';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/Toast';

import { useRelationshipChange } from './useRelationshipChange';

/** Returns a function that blocks the person after a confirmation. */
export function useBlockPerson(
  { id, displayName }: PublicUser,
  onBlocked?: () => void,
): () => Promise<void> {
  const requestConfirmation = useConfirmation();
  const { showSuccess } = useToast();
  const block = useRelationshipChange(async (api, userId) => {
    await blockPerson(api, userId);
    showSuccess(`${displayName} is blocked.`);
    onBlocked?.();
  });

  return async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'ban-outline',
      title: `Block ${displayName}?`,
      message:
        'You’ll stop following each other, and won’t see each other’s profiles, posts or comments. They won’t be notified.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) block.mutate(id);
  };
}
