import { formatDuration, formatPaceOrSpeed, joinQuantity } from '@exerta/domain/format';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import type { SharedWorkout } from '@exerta/domain/schemas/sharedWorkout';
import type { Units } from '@exerta/domain/units';
import { calculateAverageSpeed } from '@exerta/domain/workout/distances';
import type { RouteShape } from '@exerta/domain/workout/routeShape';
import { isEstimated } from '@exerta/domain/workout/timeline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActivityTile } from '@/components/ActivityTile';
import { RouteMap } from '@/components/charts/RouteMap';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';
import { WorkoutFigures } from '@/pages/workout/WorkoutFigures';

interface WorkoutPanelProps {
  workout: SharedWorkout;
  routeShape: RouteShape | null;
  author: PublicUser;
}

/** The workout in a post: its route, figures and zones. It opens the review. */
export function WorkoutPanel({ workout, routeShape, author }: WorkoutPanelProps): ReactNode {
  const navigation = useNavigation();
  const { id: userId, units } = useUser();

  function openReview(): void {
    const workoutId = workout.id;
    if (author.id === userId) navigation.navigate('WorkoutReview', { workoutId });
    else navigation.navigate('SharedWorkout', { workoutId, authorName: author.displayName });
  }

  return (
    <Pressable onPress={openReview} className="gap-3 rounded-2xl bg-background p-3.5">
      <View className="flex-row items-center gap-2.5">
        <ActivityTile type={workout.type} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {workout.title}
          </Text>
          <Text variant="label" color="muted">
            {describeWorkout(workout, units)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
      {routeShape && <RouteMap shape={routeShape} height={132} />}
      <WorkoutFigures workout={workout} />
    </Pressable>
  );
}

function describeWorkout(workout: SharedWorkout, units: Units): string {
  const details = [formatDuration(workout.durationSec)];
  const speedMps = calculateAverageSpeed(workout);
  if (speedMps) details.push(joinQuantity(formatPaceOrSpeed(workout.type, speedMps, units)));
  if (isEstimated(workout)) details.push('Estimated');
  return details.join(' · ');
}
