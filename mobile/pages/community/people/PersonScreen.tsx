import type { PersonProfile } from '@exerta/domain/schemas/people';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAccount } from '@/hooks/useAccount';
import { usePersonProfile } from '@/hooks/usePeople';
import type { ScreenProps } from '@/navigation/stack';

import { PersonCard } from './PersonCard';
import { useBlockPerson } from './useBlockPerson';
import { PostList } from '../feed/PostList';

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactNode {
  const { userId } = route.params;
  const isCurrentUser = userId === useAccount().userId;
  const profileQuery = usePersonProfile(userId);
  const profile = profileQuery.data;
  const menu = profile && !isCurrentUser && <PersonMenu profile={profile} />;
  return (
    <Screen header={<ScreenHeader title="Profile" action={menu} />}>
      {profile && (profile.isFollowed || isCurrentUser) ? (
        <PostList
          authorId={profile.id}
          header={
            <View className="pb-3">
              <PersonCard profile={profile} />
            </View>
          }
          refetchHeader={profileQuery.refetch}
          emptyState={
            <EmptyState
              icon="chatbubbles-outline"
              title="No posts yet"
              message="Shared workouts, photos and questions will appear here."
            />
          }
        />
      ) : (
        <ScrollContent onRefresh={profileQuery.refetch}>
          <QueryContent query={profileQuery} skeletonHeights={[260, 220]}>
            {(loadedProfile) => <ProfileWithoutPosts profile={loadedProfile} />}
          </QueryContent>
        </ScrollContent>
      )}
    </Screen>
  );
}

function ProfileWithoutPosts({ profile }: { profile: PersonProfile | null }): ReactNode {
  if (!profile) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="This profile isn’t available"
        message="The account was deleted, or it’s hidden from you."
      />
    );
  }
  return (
    <>
      <PersonCard profile={profile} />
      <EmptyState
        icon="lock-closed-outline"
        title="Follow to see posts"
        message="Only followers see the workouts, photos and questions that someone shares."
      />
    </>
  );
}

function PersonMenu({ profile }: { profile: PersonProfile }): ReactNode {
  const navigation = useNavigation();
  const confirmBlock = useBlockPerson(profile, () => navigation.goBack());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={profile.displayName}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { icon: 'ban', title: 'Block this person', isDestructive: true, onPress: confirmBlock },
        ]}
      />
    </>
  );
}
