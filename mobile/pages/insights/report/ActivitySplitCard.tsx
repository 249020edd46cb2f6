import { ACTIVITIES } from '@exerta/domain/activity';
import { formatCount, formatDuration, formatNumber } from '@exerta/domain/format';
import { formatReportDistance } from '@exerta/domain/insights/formatFigures';
import type { InsightDetail } from '@exerta/domain/schemas/insight';
import type { Units } from '@exerta/domain/units';
import type { WorkoutTotals } from '@exerta/domain/workout/totals';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActivityTile } from '@/components/ActivityTile';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';

export function ActivitySplitCard({ insight }: { insight: InsightDetail }): ReactNode {
  const { units } = useUser();
  return (
    <Card title="By activity">
      {insight.activityTotals.map(({ type, ...totals }) => (
        <View key={type} className="flex-row items-center gap-3">
          <ActivityTile type={type} />
          <View className="flex-1">
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text weight="semibold">{ACTIVITIES[type].label}</Text>
              <Text weight="semibold">{formatDuration(totals.durationSec)}</Text>
            </View>
            <Text variant="label" color="muted" className="mb-1">
              {describeActivityTotals(totals, units)}
            </Text>
            <ProgressBar
              label="Share of the week’s time"
              fraction={totals.durationSec / insight.totals.durationSec}
              height={4}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

function describeActivityTotals(totals: WorkoutTotals, units: Units): string {
  return [
    formatCount(totals.workoutCount, 'workout'),
    ...(totals.distanceM > 0 ? [formatReportDistance(totals.distanceM, units)] : []),
    `${formatNumber(totals.calories)} kcal`,
  ].join(' · ');
}
