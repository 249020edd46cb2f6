import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOutboxList } from '@/hooks/useOutbox';

import { SyncItemCard } from './SyncItemCard';

export function SyncScreen(): ReactNode {
  const list = useOutboxList();
  return (
    <Screen header={<ScreenHeader title="Waiting to sync" />} hasSyncBanner={false}>
      <PagedList
        list={list}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <SyncItemCard item={item} />}
        skeletonHeight={80}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is synced"
            message="All your workouts and posts are saved to your account."
          />
        }
      />
    </Screen>
  );
}
