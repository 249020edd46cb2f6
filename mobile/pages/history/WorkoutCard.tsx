import type { Workout } from '@exerta/domain/schemas/workout';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { WorkoutRow } from '@/components/WorkoutRow';

/** A workout on the screen's background, which opens its review. */
export function WorkoutCard({ workout }: { workout: Workout }): ReactNode {
  const navigation = useNavigation();
  return (
    <WorkoutRow
      workout={workout}
      onPress={() => navigation.navigate('WorkoutReview', { workoutId: workout.id })}
      className="rounded-card bg-card px-4 py-3.5"
    />
  );
}
