import { formatDuration } from '@exerta/domain/format';
import type { LeaderboardScope } from '@exerta/domain/schemas/leaderboard';
import { useNavigation } from '@react-navigation/native';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { endOfDay } from 'date-fns/endOfDay';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useCurrentMinute } from '@/hooks/useClock';
import { useLeaderboard } from '@/hooks/useLeaderboard';
import { useUser } from '@/hooks/useUser';
import { useOpenTab } from '@/navigation/useOpenTab';

import { LeaderboardRow } from './LeaderboardRow';
import { PointsNote } from './PointsNote';
import { CardList } from '../CardList';

const SCOPES = [
  { value: 'friends', label: 'Friends' },
  { value: 'global', label: 'Global' },
] as const;

/** The rows that fit on the smallest phone. A user below them is pinned above the list. */
const TOP_ROW_COUNT = 4;

export function LeaderboardSection(): ReactNode {
  const user = useUser();
  const [scope, setScope] = useState<LeaderboardScope>('friends');
  const { list, firstPage } = useLeaderboard(scope);
  const topEntries = firstPage?.items.slice(0, TOP_ROW_COUNT) ?? [];
  const leaderPoints = topEntries[0]?.effortPoints ?? 0;
  const hasEntries = topEntries.length > 0;
  const hasNoFriends = scope === 'friends' && firstPage?.followingCount === 0;
  const isUserPinned = hasEntries && topEntries.every((entry) => entry.user.id !== user.id);

  return (
    <>
      <View className="-mt-1.5 flex-row flex-wrap items-center justify-between gap-x-3 px-5 pb-1.5">
        <ChipGroup
          variant="neutral"
          label="Ranking"
          options={SCOPES}
          value={scope}
          onChange={setScope}
        />
        <ResetCountdown />
      </View>
      {firstPage && isUserPinned && (
        <View className="mx-5 mb-3 rounded-card bg-card p-2">
          <LeaderboardRow entry={{ ...firstPage.currentUser, user }} leaderPoints={leaderPoints} />
        </View>
      )}
      <CardList
        key={scope}
        list={list}
        header={firstPage && <PointsNote leaderboard={firstPage} />}
        getKey={(entry) => entry.user.id}
        renderRow={(entry) => <LeaderboardRow entry={entry} leaderPoints={leaderPoints} />}
        emptyState={<EmptyRanking />}
        footer={hasNoFriends ? <FollowInvitation /> : hasEntries && <ScoringNote />}
      />
    </>
  );
}

function ResetCountdown(): ReactNode {
  const now = useCurrentMinute();
  return (
    <Text variant="label" color="muted" isTabular>
      Resets in {formatDuration(differenceInSeconds(endOfDay(now), now))}
    </Text>
  );
}

function ScoringNote(): ReactNode {
  return (
    <Text variant="label" color="muted" className="text-center">
      Estimated workouts count half.
    </Text>
  );
}

function EmptyRanking(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trophy-outline"
      title="First place is open"
      message="Nobody has earned points today. Any workout takes the lead."
      action={{ label: 'Start workout', onPress: () => navigation.navigate('StartWorkout') }}
    />
  );
}

function FollowInvitation(): ReactNode {
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon="people-outline"
      title="Better with friends"
      message="Follow people to compare daily points. Effort counts, not speed."
      action={{
        label: 'Find people',
        onPress: () => openTab({ screen: 'Community', params: { section: 'people' } }),
      }}
    />
  );
}
