import type { Timeline } from '@exerta/domain/schemas/timeline';
import type { Workout } from '@exerta/domain/schemas/workout';

/** Passed to features that derive data from workouts, after the row was inserted or deleted. */
export interface WorkoutChange {
  kind: 'saved' | 'deleted';
  workout: Workout;
  timeline: Timeline;
  now: number;
}
