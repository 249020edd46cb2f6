import { formatDistance, formatDuration, formatPoints, joinQuantity } from '@exerta/domain/format';
import type { Workout } from '@exerta/domain/schemas/workout';
import { isEstimated } from '@exerta/domain/workout/timeline';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatRelativeDate } from '@/helper/dates';
import { useToday } from '@/hooks/useClock';
import { useHasLargeText } from '@/hooks/useTextScale';
import { useUser } from '@/hooks/useUser';

import { ActivityTile } from './ActivityTile';
import { ZoneBar } from './charts/ZoneBar';
import { SyncTag } from './SyncTag';
import { Pressable } from './ui/Pressable';
import { Tag } from './ui/Tag';
import { Text } from './ui/Text';

interface WorkoutRowProps {
  workout: Pick<
    Workout,
    | 'id'
    | 'type'
    | 'source'
    | 'title'
    | 'localDate'
    | 'durationSec'
    | 'distanceM'
    | 'effortPoints'
    | 'zoneSec'
  >;
  onPress: () => void;
  className?: string;
}

/** A workout as a row inside a card or a sheet. */
export function WorkoutRow({ workout, onPress, className = '' }: WorkoutRowProps): ReactNode {
  const { units } = useUser();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const details = [
    formatRelativeDate(workout.localDate, today),
    formatDuration(workout.durationSec),
  ];
  if (workout.distanceM) details.push(joinQuantity(formatDistance(workout.distanceM, units, 1)));

  return (
    <Pressable onPress={() => onPress()} className={`flex-row items-center gap-3 ${className}`}>
      <ActivityTile type={workout.type} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Text
            weight="semibold"
            numberOfLines={hasLargeText ? 2 : 1}
            className={hasLargeText ? 'w-full' : 'mr-1 flex-1'}>
            {workout.title}
          </Text>
          <Text variant="heading" weight="bold">
            {formatPoints(workout.effortPoints)}
          </Text>
          <Text variant="label" color="muted" aria-label="points">
            pts
          </Text>
        </View>
        <Text variant="label" color="muted">
          {details.join(' · ')}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap items-center gap-1.5">
          <View className="min-w-10 flex-1">
            <ZoneBar zoneSec={workout.zoneSec} height={5} />
          </View>
          {isEstimated(workout) && <Tag size="small" label="Estimated" />}
          <SyncTag size="small" entityId={workout.id} />
        </View>
      </View>
    </Pressable>
  );
}
