import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ZoneBar } from '@/components/charts/ZoneBar';
import { Stat } from '@/components/ui/Stat';
import { useUser } from '@/hooks/useUser';

import { buildWorkoutStats, type ReviewedWorkout } from './workoutStats';

/** Three of the review's figures, above the workout's zones. */
export function WorkoutFigures({ workout }: { workout: ReviewedWorkout }): ReactNode {
  const { units } = useUser();
  const { effortPoints, avgEffort, distance, maxEffort, time } = buildWorkoutStats(workout, units);
  const stats = [effortPoints, avgEffort, distance ?? maxEffort ?? time];
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-2">
        {stats.map((stat) => stat && <Stat key={stat.label} {...stat} />)}
      </View>
      <ZoneBar zoneSec={workout.zoneSec} />
    </>
  );
}
