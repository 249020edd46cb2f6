import type { ReactNode } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useSharedWorkout } from '@/hooks/useWorkouts';
import type { ScreenProps } from '@/navigation/stack';

import { REVIEW_SKELETON_HEIGHTS, WorkoutReview } from './WorkoutReview';

export function SharedWorkoutScreen({ route }: ScreenProps<'SharedWorkout'>): ReactNode {
  const { workoutId, authorName } = route.params;
  const query = useSharedWorkout(workoutId);
  return (
    <Screen header={<ScreenHeader title={`${authorName}’s workout`} />}>
      <ScrollContent>
        <QueryContent query={query} skeletonHeights={REVIEW_SKELETON_HEIGHTS}>
          {(workout) => <WorkoutReview workout={workout} timelineQuery={query} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
