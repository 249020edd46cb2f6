import type { Database } from '../db/connection';
import type { WorkoutChange } from '../workouts/workoutChange';

export async function updateBadgesForWorkout(
  _transaction: Database,
  _change: WorkoutChange,
): Promise<void> {}
