import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/useAccount';
import type { OutboxItem } from '@/store/outbox/Outbox';

export function SyncItemCard({ item }: { item: OutboxItem<unknown> }): ReactNode {
  const { outbox } = useAccount();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();

  async function discardItem(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: 'Discard this change?',
      message:
        'It is only on this phone. Discarding it also removes any change that depends on it.',
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardItem(item.id).catch(showError);
  }

  if (item.failureMessage === null) {
    return (
      <Card>
        <ListRow
          icon="cloud-upload"
          title={item.description}
          subtitle="Safe on this phone. It will sync by itself."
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
          onPress={discardItem}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
