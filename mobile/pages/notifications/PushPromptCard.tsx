import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { usePushPermission, useRequestPushPermission } from '@/hooks/usePush';
import { useSettings } from '@/hooks/useSettings';

/** Gives the reason for notifications before the system asks. Either answer removes it permanently. */
export function PushPromptCard(): ReactNode {
  const { settings, updateSettings } = useSettings();
  const permission = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermission();
  if (settings.hasSeenPushPrompt || permission !== 'undetermined') return null;

  function dismissCard(): void {
    void updateSettings({ hasSeenPushPrompt: true });
  }

  function acceptNotifications(): void {
    requestPermission();
    dismissCard();
  }

  return (
    <Card>
      <ListRow
        icon="notifications"
        iconColor="violetText"
        title="Turn on notifications?"
        subtitle="For your weekly report on Monday, and nudges from friends"
      />
      <View className="flex-row gap-2">
        <Button
          variant="raised"
          size="small"
          label="Not now"
          onPress={dismissCard}
          className="flex-1"
        />
        <Button size="small" label="Notify me" onPress={acceptNotifications} className="flex-1" />
      </View>
    </Card>
  );
}
