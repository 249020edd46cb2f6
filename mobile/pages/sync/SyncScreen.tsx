import { formatCount } from '@exerta/domain/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IntroCard } from '@/components/ui/IntroCard';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { buildSinglePageState } from '@/hooks/queryState';
import { useAccount } from '@/hooks/useAccount';
import { useOutboxItems } from '@/hooks/useOutbox';
import type { ScreenProps } from '@/navigation/stack';

import { SyncItemCard } from './SyncItemCard';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactNode {
  const { outbox } = useAccount();
  const items = useOutboxItems();
  const list = buildSinglePageState({ data: items, error: null, refetch: () => outbox.flush() });
  return (
    <Screen header={<ScreenHeader title="Waiting to sync" />} hasSyncBanner={false}>
      <PagedList
        list={list}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <SyncItemCard item={item} />}
        skeletonHeight={80}
        ListHeaderComponent={items.length > 0 ? <SyncSummary itemCount={items.length} /> : null}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is synced"
            message="All your workouts and posts are saved to your account."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

function SyncSummary({ itemCount }: { itemCount: number }): ReactNode {
  return (
    <View className="pb-3">
      <IntroCard
        icon="cloud-upload"
        title={`${formatCount(itemCount, 'change')} on this phone`}
        message="Exerta keeps every change until it reaches your account, even if you close the app or sign out."
      />
    </View>
  );
}
