import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/useAccount';
import { useOutboxItems } from '@/hooks/useOutbox';
import { isBlocked, type OutboxItem } from '@/store/outbox/Outbox';

interface SyncItemCardProps {
  item: OutboxItem<unknown>;
}

export function SyncItemCard({ item }: SyncItemCardProps): ReactNode {
  const isItemBlocked = isBlocked(item, useOutboxItems());
  if (item.failureMessage === null) {
    return (
      <Card>
        <ListRow
          icon={isItemBlocked ? 'time' : 'cloud-upload'}
          title={item.description}
          subtitle={isItemBlocked ? 'Waiting for an earlier change' : 'Will sync by itself'}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        icon="alert-circle"
        iconColor="error"
        title={item.description}
        subtitle={item.failureMessage}
      />
      <FailureActions item={item} />
    </Card>
  );
}

function FailureActions({ item }: SyncItemCardProps): ReactNode {
  const { outbox } = useAccount();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: item.isCreate ? 'Discard the only copy?' : 'Discard this change?',
      message: item.isCreate
        ? `${item.description} is only on this phone. It will be gone for good, with any change that is waiting for it.`
        : 'Your account stays as it was before this change.',
      confirmLabel: item.isCreate ? 'Discard for good' : 'Discard change',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardItem(item.id).catch(showError);
  }

  return (
    <View className="flex-row gap-2">
      <Button
        size="small"
        label="Retry"
        onPress={() => outbox.retryItem(item.id)}
        className="flex-1"
      />
      <Button
        size="small"
        variant="destructive"
        label="Discard"
        onPress={confirmDiscard}
        className="flex-1"
      />
    </View>
  );
}
