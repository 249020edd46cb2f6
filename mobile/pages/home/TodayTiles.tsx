import { formatNumber, formatPoints } from '@exerta/domain/format';
import type { ActivitySummary } from '@exerta/domain/recentActivity';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RingTile } from '@/components/RingTile';
import { useUser } from '@/hooks/useUser';
import { useOpenTab } from '@/navigation/useOpenTab';

import { RankTile } from '../community/leaderboard/RankTile';

/** The streak ring closes at the best streak, or at a week while that is shorter. */
const MIN_STREAK_GOAL = 7;

export function TodayTiles({ summary }: { summary: ActivitySummary }): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { streak } = useUser();
  const { todayPoints, currentStreak, days } = summary;
  const highestDayPoints = Math.max(1, ...days.map((day) => day.effortPoints));
  return (
    <View className="flex-row gap-3">
      <RingTile
        icon="flash"
        color="primary"
        fraction={todayPoints / highestDayPoints}
        value={formatPoints(todayPoints)}
        label="Points today"
        onPress={() => openTab({ screen: 'History' })}
      />
      <RingTile
        icon="flame"
        color="zone4"
        fraction={currentStreak / Math.max(streak.best, MIN_STREAK_GOAL)}
        value={formatNumber(currentStreak)}
        label="Day streak"
        onPress={() => navigation.navigate('Profile')}
      />
      <RankTile />
    </View>
  );
}
