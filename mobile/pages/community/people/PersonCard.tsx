import { formatNumber } from '@exerta/domain/format';
import type { PersonProfile } from '@exerta/domain/schemas/people';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useThemeColors } from '@/hooks/useThemeColors';

import { FollowButton } from './FollowButton';
import { NudgeButton } from './NudgeButton';
import { PersonTags } from './PersonTags';

export function PersonCard({ profile }: { profile: PersonProfile }): ReactNode {
  const colors = useThemeColors();
  const isCurrentUser = profile.id === useAccount().userId;
  const { followerCount, followingCount } = profile;
  return (
    <View className="overflow-hidden rounded-hero bg-card">
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ height: 68 }}
      />
      <View className="-mt-10 gap-3 px-[18px] pb-[18px]">
        <View className="flex-row items-start justify-between gap-3">
          <View className="-ml-1 rounded-full bg-card p-1">
            <Avatar user={profile} size={84} />
          </View>
          <View className="mt-[52px] shrink flex-row flex-wrap gap-x-6">
            <Stat
              value={formatNumber(followerCount)}
              label={followerCount === 1 ? 'Follower' : 'Followers'}
            />
            <Stat value={formatNumber(followingCount)} label="Following" />
          </View>
        </View>
        <View className="gap-1">
          <Text role="heading" variant="figure">
            {profile.displayName}
          </Text>
          <PersonTags person={profile} />
        </View>
        {!isCurrentUser && (
          <View className="mt-1 flex-row gap-2">
            <FollowButton person={profile} className="flex-1" />
            {profile.isFollowed && <NudgeButton person={profile} className="flex-1" />}
          </View>
        )}
      </View>
    </View>
  );
}
