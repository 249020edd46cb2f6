import { formatDistance, formatElapsedTime } from '@exerta/domain/format';
import { formatRecordingTitle } from '@exerta/domain/recording/setup';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActivityTile } from '@/components/ActivityTile';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { formatRelativeDate, formatTimeOfDay, getDeviceDate } from '@/helper/dates';
import { useToday } from '@/hooks/useClock';
import { useUser } from '@/hooks/useUser';
import type { LiveWorkout } from '@/recording/liveWorkout';

interface RecoverySummaryProps {
  workout: LiveWorkout;
  showsFigures: boolean;
}

export function RecoverySummary({ workout, showsFigures }: RecoverySummaryProps): ReactNode {
  const { units } = useUser();
  const { type, startTimeMs } = workout.setup;
  const { durationSec, distanceM } = workout.figures;
  const startDate = formatRelativeDate(getDeviceDate(startTimeMs), useToday());
  return (
    <View className="mb-1 gap-2 rounded-card bg-raised p-3">
      <View accessible className="flex-row items-center gap-3">
        <ActivityTile type={type} />
        <View className="flex-1">
          <Text weight="semibold">{formatRecordingTitle(workout.setup)}</Text>
          <Text variant="label" color="muted">
            {startDate}, from {formatTimeOfDay(startTimeMs)}
          </Text>
        </View>
      </View>
      {showsFigures && (
        <View className="flex-row flex-wrap gap-x-8 px-1">
          <Stat label="Time" value={formatElapsedTime(durationSec)} />
          {distanceM !== null && <Stat label="Distance" {...formatDistance(distanceM, units)} />}
        </View>
      )}
    </View>
  );
}
