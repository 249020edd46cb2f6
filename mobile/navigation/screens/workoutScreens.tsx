import { CompareScreen } from '@/pages/workout/compare/CompareScreen';
import { ManualLogScreen } from '@/pages/workout/manual/ManualLogScreen';
import { SharedWorkoutScreen } from '@/pages/workout/review/SharedWorkoutScreen';
import { WorkoutReviewScreen } from '@/pages/workout/review/WorkoutReviewScreen';

import { Stack } from '../stack';

export type WorkoutParamList = {
  ManualLog: undefined;
  WorkoutReview: { workoutId: string };
  SharedWorkout: { workoutId: string; authorName: string };
  Compare: { workoutId: string } | undefined;
};

export const WORKOUT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="ManualLog" component={ManualLogScreen} />
    <Stack.Screen name="WorkoutReview" component={WorkoutReviewScreen} />
    <Stack.Screen name="SharedWorkout" component={SharedWorkoutScreen} />
    <Stack.Screen name="Compare" component={CompareScreen} />
  </Stack.Group>
);
