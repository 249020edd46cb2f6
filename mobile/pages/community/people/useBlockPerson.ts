import type { PublicUser } from '@exerta/domain/schemas/publicUser';

import { blockPerson } from '@/api/people';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/useAccount';

/** Returns a function that asks to block a person, and resolves to whether they were blocked. */
export function useBlockPerson(): (person: PublicUser) => Promise<boolean> {
  const { api, queryClient } = useAccount();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useToast();

  return async ({ id, displayName }) => {
    const isConfirmed = await requestConfirmation({
      icon: 'ban-outline',
      title: `Block ${displayName}?`,
      message:
        'You’ll stop following each other, and won’t see each other’s profiles, posts or comments. They won’t be notified.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    try {
      await blockPerson(api, id);
    } catch (error) {
      showError(error);
      return false;
    }
    showSuccess(`${displayName} is blocked.`);
    void queryClient.invalidateQueries();
    return true;
  };
}
