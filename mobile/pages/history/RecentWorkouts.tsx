import type { ReactNode } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { useWorkoutList } from '@/hooks/useWorkouts';
import { useOpenTab } from '@/navigation/useOpenTab';

import { WorkoutCard } from './WorkoutCard';

const RECENT_WORKOUT_COUNT = 3;

/** Reads the same query as History, which therefore opens offline without an earlier visit. */
export function RecentWorkouts(): ReactNode {
  const openTab = useOpenTab();
  const { data: workouts = [] } = useWorkoutList();
  if (workouts.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Recent workouts"
        action={{ label: 'See all', onPress: () => openTab({ screen: 'History' }) }}
      />
      {workouts.slice(0, RECENT_WORKOUT_COUNT).map((workout) => (
        <WorkoutCard key={workout.id} workout={workout} />
      ))}
    </>
  );
}
