import { useStore } from 'zustand';

import type { Mutation } from '@/store/outbox/mutations';
import type { OutboxItem } from '@/store/outbox/Outbox';

import { useAccount } from './useAccount';

export type SyncStatus = 'synced' | 'pending' | 'failed';

export function useOutboxItems(): OutboxItem<Mutation>[] {
  return useStore(useAccount().outbox.store, (state) => state.items);
}

export function useSyncStatus(entityId: string): SyncStatus {
  return useStore(useAccount().outbox.store, ({ items }) => {
    const firstItem = items.find((item) => item.entityId === entityId);
    if (!firstItem) return 'synced';
    return firstItem.failureMessage === null ? 'pending' : 'failed';
  });
}
