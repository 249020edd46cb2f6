import { calculateWorkoutMetrics } from '@exerta/domain/insights/workoutMetrics';
import { getWeekStart } from '@exerta/domain/localDate';

import { enqueueRegeneration } from './jobs';
import { markReportsStale } from './reportStorage';
import { getDueWeekStart } from './schedule';
import { workoutMetrics } from './tables';
import type { Database } from '../db/connection';
import type { WorkoutChange } from '../workouts/workoutChange';

/** UTC+14. A week that is not due here has no report, wherever the user has been. */
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

export async function updateInsightsForWorkout(
  transaction: Database,
  { kind, workout, timeline, now }: WorkoutChange,
): Promise<void> {
  if (kind === 'saved') {
    const metrics = calculateWorkoutMetrics(workout, timeline.samples);
    await transaction.insert(workoutMetrics).values({ workoutId: workout.id, ...metrics });
  }

  const weekStart = getWeekStart(workout.localDate);
  if (weekStart > getDueWeekStart(now, EARLIEST_TIME_ZONE)) return;
  await markReportsStale(transaction, workout.userId, weekStart);
  await enqueueRegeneration(transaction, workout.userId);
}
