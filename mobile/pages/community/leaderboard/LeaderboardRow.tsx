import { formatNumber, formatPoints, MISSING_VALUE } from '@exerta/domain/format';
import { formatRank } from '@exerta/domain/rank';
import type { LeaderboardEntry, Standing } from '@exerta/domain/schemas/leaderboard';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';

import { NudgeButton } from '../people/NudgeButton';
import { PersonName } from '../people/PersonName';

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  /** The points that fill the bar. */
  leaderPoints: number;
}

export function LeaderboardRow({ entry, leaderPoints }: LeaderboardRowProps): ReactNode {
  const navigation = useNavigation();
  const { user, rank, effortPoints } = entry;
  const isCurrentUser = user.id === useAccount().userId;
  const hasPoints = rank !== null;
  return (
    <View
      className={`flex-row items-center gap-2 rounded-tile pl-1 pr-2.5 ${isCurrentUser ? 'bg-primary/15' : 'bg-card'}`}>
      <Pressable
        aria-label={`${isCurrentUser ? 'You' : user.displayName}, ${describeStanding(entry)}`}
        onPress={() => navigation.navigate('Person', { userId: user.id })}
        className="min-h-16 flex-1 flex-row items-center py-2">
        <RankMarker rank={rank} />
        <Avatar user={user} />
        <View className="ml-2.5 flex-1">
          <PersonName person={user} />
          {hasPoints ? (
            <View aria-hidden className="mt-1">
              <ProgressBar label="Points" fraction={effortPoints / leaderPoints} height={5} />
            </View>
          ) : (
            <Text variant="compactLabel" color="muted">
              No points yet
            </Text>
          )}
        </View>
        {hasPoints && (
          <Text variant="heading" weight="bold" isTabular className="min-w-14 pl-2 text-right">
            {formatPoints(effortPoints)}
          </Text>
        )}
      </Pressable>
      {!hasPoints && !isCurrentUser && <NudgeButton person={user} />}
    </View>
  );
}

function RankMarker({ rank }: Pick<Standing, 'rank'>): ReactNode {
  return (
    <View className="min-w-8 items-center px-1">
      {rank === 1 ? (
        <View className="rounded-full bg-zone3 p-[5px]">
          <Icon name="trophy" size={14} color="onPrimary" />
        </View>
      ) : (
        <Text weight="bold" isTabular>
          {rank === null ? MISSING_VALUE : formatNumber(rank)}
        </Text>
      )}
    </View>
  );
}

function describeStanding({ rank, effortPoints }: Standing): string {
  if (rank === null) return 'no points yet';
  return `${formatRank(rank)}, ${formatPoints(effortPoints)} points`;
}
