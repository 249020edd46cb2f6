import type { ReactNode } from 'react';

import { useSyncStatus } from '@/hooks/useOutbox';

import { Tag } from './ui/Tag';

/** Marks an entity that has changes in the outbox, and renders nothing once it is synced. */
export function SyncTag({
  entityId,
  size,
}: {
  entityId: string;
  size?: 'regular' | 'small';
}): ReactNode {
  const status = useSyncStatus(entityId);
  if (status === 'pending') return <Tag size={size} icon="cloud-upload-outline" label="Pending" />;
  if (status === 'failed')
    return <Tag size={size} icon="alert-circle" color="error" label="Not synced" />;
  return null;
}
