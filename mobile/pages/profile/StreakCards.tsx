import { formatCount } from '@exerta/domain/format';
import type { ActivitySummary } from '@exerta/domain/recentActivity';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Stat } from '@/components/ui/Stat';
import { useUser } from '@/hooks/useUser';

export function StreakCards({ summary }: { summary: ActivitySummary }): ReactNode {
  // The server knows the older streaks, and only `summary` knows the workouts in the outbox.
  const bestStreak = Math.max(useUser().streak.best, summary.longestRecentStreak);
  return (
    <View className="flex-row gap-3">
      <Card className="flex-1">
        <IconTile icon="flame" color="zone4" />
        <Stat label="Current streak" value={formatCount(summary.currentStreak, 'day')} />
      </Card>
      <Card className="flex-1">
        <IconTile icon="trophy" color="zone1" />
        <Stat label="Best streak" value={formatCount(bestStreak, 'day')} />
      </Card>
    </View>
  );
}
