import { formatPoints } from '@exerta/domain/format';
import type { Leaderboard } from '@exerta/domain/schemas/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { usePointsComparison } from '@/hooks/useLeaderboard';

/** Says why the user's points in `leaderboard` differ from Points today on Home. */
export function PointsNote({ leaderboard }: { leaderboard: Leaderboard }): ReactNode {
  const comparison = usePointsComparison(leaderboard);
  if (!comparison) return null;

  const { earnedPoints, leaderboardPoints, isSynced } = comparison;
  const sentences = isSynced ? [] : ['Your rank updates once today’s workouts sync.'];
  if (leaderboardPoints < earnedPoints) {
    sentences.push(
      `Your ${formatPoints(earnedPoints)} points today count as ${formatPoints(leaderboardPoints)} here, because estimated workouts count half.`,
    );
  }
  if (sentences.length === 0) return null;
  return (
    <View className="pb-3">
      <Banner icon="information-circle" color="zone1Text" message={sentences.join(' ')} />
    </View>
  );
}
