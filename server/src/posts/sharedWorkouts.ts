import { calculateEffortPoints } from '@exerta/domain/effort';
import type { SharedWorkout, SharedWorkoutDetail } from '@exerta/domain/schemas/sharedWorkout';
import { anonymizeSamples } from '@exerta/domain/workout/anonymizeSamples';
import { and, eq } from 'drizzle-orm';

import { posts } from './tables';
import type { Database } from '../db/connection';
import { createNotFoundError } from '../http/errors';
import { canViewContent } from '../visibility';
import { workouts, type WorkoutRow } from '../workouts/tables';
import { getTimeline } from '../workouts/timelines';

export const sharedWorkoutColumns = {
  id: workouts.id,
  userId: workouts.userId,
  type: workouts.type,
  indoor: workouts.indoor,
  source: workouts.source,
  title: workouts.title,
  startedAt: workouts.startedAt,
  durationSec: workouts.durationSec,
  distanceM: workouts.distanceM,
  steps: workouts.steps,
  elevGainM: workouts.elevGainM,
  avgEffort: workouts.avgEffort,
  maxEffort: workouts.maxEffort,
  effortSec: workouts.effortSec,
  zoneSec: workouts.zoneSec,
};
export type SharedWorkoutRow = Pick<WorkoutRow, keyof typeof sharedWorkoutColumns>;

export function convertSharedWorkoutRow({ effortSec, ...fields }: SharedWorkoutRow): SharedWorkout {
  return { ...fields, effortPoints: calculateEffortPoints(effortSec) };
}

/** Returns another user's workout, which is visible only through a post that the viewer can see. */
export async function getSharedWorkout(
  db: Database,
  viewerId: string,
  workoutId: string,
): Promise<SharedWorkoutDetail> {
  const [row] = await db
    .select(sharedWorkoutColumns)
    .from(workouts)
    .innerJoin(posts, eq(posts.workoutId, workouts.id))
    .where(and(eq(workouts.id, workoutId), canViewContent(viewerId, posts.userId)))
    .limit(1);
  if (!row) throw createNotFoundError('workout');
  const { samples, ...timeline } = await getTimeline(db, workoutId);
  return { ...convertSharedWorkoutRow(row), ...timeline, samples: anonymizeSamples(samples) };
}
