import { getZone, ZONES } from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { getZoneColor, getZoneTextColor } from '@/constants/theme';

import type { ReviewedWorkout } from '../workoutStats';

export function EstimateCard({ workout }: { workout: ReviewedWorkout }): ReactNode {
  const zone = getZone(workout.avgEffort);
  const origin = workout.source === 'manual' ? 'Logged by hand.' : 'Rated after the workout.';
  return (
    <Card className="flex-row items-center">
      <ProgressRing
        fraction={workout.avgEffort / 100}
        color={getZoneColor(zone)}
        size={88}
        strokeWidth={8}>
        <Text variant="figure">{workout.avgEffort}</Text>
        <Text variant="caption" color={getZoneTextColor(zone)}>
          {ZONES[zone].name}
        </Text>
      </ProgressRing>
      <View className="ml-1 flex-1 gap-0.5">
        <Text role="heading" variant="heading">
          Estimated effort
        </Text>
        <Text variant="label" color="muted">
          {origin} It counts half on the leaderboard, and in full everywhere else.
        </Text>
      </View>
    </Card>
  );
}
