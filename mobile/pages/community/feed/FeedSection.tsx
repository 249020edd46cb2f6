import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTab } from '@/navigation/useOpenTab';

import { PostList } from './PostList';

export function FeedSection(): ReactNode {
  const openTab = useOpenTab();
  return (
    <PostList
      emptyState={
        <EmptyState
          icon="chatbubbles-outline"
          title="Training is better together"
          message="Follow friends, family or a coach to see their posts here, next to your own."
          action={{
            label: 'Find people',
            onPress: () => openTab({ screen: 'Community', params: { section: 'people' } }),
          }}
        />
      }
    />
  );
}
