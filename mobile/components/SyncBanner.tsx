import { formatCount } from '@exerta/domain/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useOutboxItems } from '@/hooks/useOutbox';
import { useIsOnline } from '@/hooks/useRuntime';

import { Banner } from './ui/Banner';

/** Says when the server refused a change, or when the screen shows cached data. */
export function SyncBanner(): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const items = useOutboxItems();
  const failedCount = items.filter((item) => item.failureMessage !== null).length;
  const action = { label: 'View', onPress: () => navigation.navigate('Sync') };

  if (failedCount > 0) {
    return (
      <Banner
        icon="alert-circle"
        color="error"
        message={`${formatCount(failedCount, 'change')} could not be synced.`}
        action={action}
      />
    );
  }
  if (isOnline) return null;
  if (items.length === 0)
    return (
      <Banner icon="cloud-offline" color="muted" message="You’re offline. Showing saved data." />
    );
  return (
    <Banner
      icon="cloud-offline"
      color="muted"
      message={`You’re offline. ${formatCount(items.length, 'change')} to sync.`}
      action={action}
    />
  );
}
