import { CompareScreen } from '@/pages/workout/compare/CompareScreen';
import { ManualLogScreen } from '@/pages/workout/manual/ManualLogScreen';
import { EditWorkoutScreen } from '@/pages/workout/review/EditWorkoutScreen';
import { SharedWorkoutScreen } from '@/pages/workout/review/SharedWorkoutScreen';
import { WorkoutReviewScreen } from '@/pages/workout/review/WorkoutReviewScreen';

import { Stack } from '../stack';

export type WorkoutParamList = {
  ManualLog: undefined;
  WorkoutReview: { workoutId: string };
  EditWorkout: { workoutId: string };
  SharedWorkout: { workoutId: string; authorName: string };
  Compare: { workoutId: string };
};

// From iOS 26 a swipe anywhere goes back by default, which competes with the charts and the slider.
export const WORKOUT_SCREENS = (
  <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
    <Stack.Screen name="ManualLog" component={ManualLogScreen} />
    <Stack.Screen name="WorkoutReview" component={WorkoutReviewScreen} />
    <Stack.Screen name="EditWorkout" component={EditWorkoutScreen} />
    <Stack.Screen name="SharedWorkout" component={SharedWorkoutScreen} />
    <Stack.Screen name="Compare" component={CompareScreen} />
  </Stack.Group>
);
