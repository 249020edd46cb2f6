import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/hooks/useAccount';
import { useOutboxItems } from '@/hooks/useOutbox';

/** Says why the server refused a post or a comment, and offers Retry. */
export function SyncFailureBanner({ entityId }: { entityId: string }): ReactNode {
  const { outbox } = useAccount();
  const item = useOutboxItems().find((outboxItem) => outboxItem.entityId === entityId);
  if (!item?.failureMessage) return null;
  return (
    <Banner
      icon="alert-circle"
      color="error"
      message={item.failureMessage}
      action={{ label: 'Retry', onPress: () => outbox.retryItem(item.id) }}
    />
  );
}
