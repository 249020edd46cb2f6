import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useWorkout, useWorkoutTimeline } from '@/hooks/useWorkouts';
import type { ScreenProps } from '@/navigation/stack';

import { WorkoutMenu } from './WorkoutMenu';
import { REVIEW_SKELETON_HEIGHTS, WorkoutReview } from './WorkoutReview';

export function WorkoutReviewScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutReview'>): ReactNode {
  const { workoutId } = route.params;
  const workoutQuery = useWorkout(workoutId);
  const timelineQuery = useWorkoutTimeline(workoutId);
  const menu = workoutQuery.data && <WorkoutMenu workout={workoutQuery.data} />;
  const footer = workoutQuery.data && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon="share-outline"
        label="Share to feed"
        onPress={() => navigation.navigate('Composer', { workoutId })}
        className="grow"
      />
      <Button
        variant="secondary"
        icon="git-compare-outline"
        label="Compare"
        onPress={() => navigation.navigate('Compare', { workoutId })}
        className="grow"
      />
    </View>
  );

  return (
    <Screen header={<ScreenHeader title="Workout" action={menu} />} footer={footer}>
      <ScrollContent>
        <QueryContent query={workoutQuery} skeletonHeights={REVIEW_SKELETON_HEIGHTS}>
          {(workout) => (
            <>
              <WorkoutReview workout={workout} timelineQuery={timelineQuery} />
              <Card>
                <ListRow
                  icon="create-outline"
                  title={workout.notes ? 'Notes' : 'Add notes'}
                  subtitle="Only you can see them"
                  onPress={() => navigation.navigate('EditWorkout', { workoutId })}
                />
                {workout.notes ? <Text selectable>{workout.notes}</Text> : null}
              </Card>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
