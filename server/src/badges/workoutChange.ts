import { getZoneValue } from '@exerta/domain/zones';
import { sql } from 'drizzle-orm';

import { awardBadges } from './awards';
import { lifetimeTotals } from './tables';
import type { Database } from '../db/connection';
import type { WorkoutChange } from '../workouts/workoutChange';

/** Deleting a workout lowers the progress of locked badges; earned badges stay. */
export async function updateBadgesForWorkout(
  transaction: Database,
  { kind, workout }: WorkoutChange,
): Promise<void> {
  const sign = kind === 'saved' ? 1 : -1;
  await transaction
    .insert(lifetimeTotals)
    .values({
      userId: workout.userId,
      workoutCount: sign,
      zone5Sec: sign * getZoneValue(workout.zoneSec, 5),
      effortSec: sign * workout.effortSec,
      distanceM: sign * Math.round(workout.distanceM ?? 0),
      elevGainM: sign * Math.round(workout.elevGainM ?? 0),
    })
    .onConflictDoUpdate({
      target: lifetimeTotals.userId,
      set: {
        workoutCount: sql`${lifetimeTotals.workoutCount} + excluded.workout_count`,
        zone5Sec: sql`${lifetimeTotals.zone5Sec} + excluded.zone5_sec`,
        effortSec: sql`${lifetimeTotals.effortSec} + excluded.effort_sec`,
        distanceM: sql`${lifetimeTotals.distanceM} + excluded.distance_m`,
        elevGainM: sql`${lifetimeTotals.elevGainM} + excluded.elev_gain_m`,
      },
    });
  if (kind === 'saved') {
    await awardBadges(transaction, workout.userId, workout.endedAt, workout.localDate);
  }
}
