import type { LocalDate } from '@exerta/domain/localDate';
import { formatRecordingTitle } from '@exerta/domain/recording/setup';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActivityTile } from '@/components/ActivityTile';
import { SyncTag } from '@/components/SyncTag';
import { Text } from '@/components/ui/Text';
import {
  formatRelativeDate,
  formatTimeOfDay,
  getDeviceDate,
  getDeviceTimeZone,
} from '@/helper/dates';
import { useToday } from '@/hooks/useClock';

import type { ReviewedWorkout } from '../workoutStats';

export function WorkoutHeading({ workout }: { workout: ReviewedWorkout }): ReactNode {
  const today = useToday();
  return (
    <View className="flex-row items-center gap-3">
      <ActivityTile type={workout.type} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text role="heading" variant="section" className="shrink">
            {workout.title}
          </Text>
          <SyncTag size="small" entityId={workout.id} />
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="label" weight="semibold">
            {formatRecordingTitle(workout)}
          </Text>
          <Text variant="label" color="muted">
            {formatStart(workout, today)}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** Omits the time of a workout from another time zone, which this phone's clock would misstate. */
function formatStart(
  { startedAt, localDate, timeZone }: ReviewedWorkout,
  today: LocalDate,
): string {
  const date = formatRelativeDate(localDate ?? getDeviceDate(startedAt), today);
  const isOtherTimeZone = timeZone !== undefined && timeZone !== getDeviceTimeZone();
  return isOtherTimeZone ? date : `${date}, ${formatTimeOfDay(startedAt)}`;
}
