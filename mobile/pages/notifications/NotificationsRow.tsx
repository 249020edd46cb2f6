import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { usePushPermission, useRequestPushPermission } from '@/hooks/usePush';
import { useServices } from '@/hooks/useRuntime';
import { useUser } from '@/hooks/useUser';
import type { PushPermission } from '@/services/notifier';

/** Asks for permission while the app may, and otherwise opens the phone's settings. */
export function NotificationsRow(): ReactNode {
  const { openSystemSettings } = useServices().recording;
  const { pushToken } = useUser();
  const permission = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermission();
  return (
    <ListRow
      icon="notifications"
      iconColor="zone1Text"
      title="Notifications"
      subtitle={permission && describePermission(permission, pushToken !== null)}
      onPress={permission === 'undetermined' ? requestPermission : () => openSystemSettings('app')}
    />
  );
}

function describePermission(permission: PushPermission, hasToken: boolean): string {
  switch (permission) {
    case 'granted':
      return hasToken ? 'On for weekly reports and nudges' : 'Allowed, but not connected yet';
    case 'undetermined':
      return 'Off. Tap to turn on.';
    case 'denied':
      return 'Off in your phone’s settings';
  }
}
