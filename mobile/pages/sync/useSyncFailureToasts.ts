import { useEffect } from 'react';

import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/useAccount';

/** Shows the server's message at the moment it refuses an outbox item. */
export function useSyncFailureToasts(): void {
  const { outbox } = useAccount();
  const { showError } = useToast();
  useEffect(
    () =>
      outbox.store.subscribe((state, previousState) => {
        const refusedItem = state.items.find(
          (item) => item.failureMessage !== null && !previousState.items.includes(item),
        );
        if (refusedItem) showError(refusedItem.failureMessage);
      }),
    [outbox, showError],
  );
}
