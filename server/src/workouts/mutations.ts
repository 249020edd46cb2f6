import type { Workout, WorkoutUpdate } from '@exerta/domain/schemas/workout';
import type { WorkoutUpload } from '@exerta/domain/schemas/workoutUpload';
import { deriveWorkout } from '@exerta/domain/workout/deriveWorkout';
import { endsInFuture, FUTURE_WORKOUT_MESSAGE } from '@exerta/domain/workout/timeline';
import { and, eq, type SQL } from 'drizzle-orm';

import { refreshDailyTotals } from './dailyTotals';
import { convertWorkoutRow, findOwnWorkout, getOwnWorkout } from './queries';
import { workouts, workoutTimelines } from './tables';
import { compressTimeline, getTimeline } from './timelines';
import type { WorkoutChange } from './workoutChange';
import { lockUser } from '../account/queries';
import { updateBadgesForWorkout } from '../badges/workoutChange';
import { updateChallengesForWorkout } from '../challenges/workoutChange';
import type { Database } from '../db/connection';
import { createIdConflictError, createValidationError } from '../http/errors';
import { updateInsightsForWorkout } from '../insights/workoutChange';
import { resolvePlanStepId } from '../plans/queries';
import { deleteWorkoutPosts } from '../posts/deletion';
import { assertTimeZone, getLocalDate, getLocalHour } from '../timeZone';
import { assertNoTombstone } from '../tombstones/queries';

/** Stores `upload` once. Repeating it returns the stored workout with `isNew` false. */
export async function saveWorkout(
  db: Database,
  userId: string,
  upload: WorkoutUpload,
  now: number,
): Promise<{ workout: Workout; isNew: boolean }> {
  assertTimeZone(upload.timeZone);
  if (endsInFuture(upload, now)) throw createValidationError('startedAt', FUTURE_WORKOUT_MESSAGE);
  const startTime = Date.parse(upload.startedAt);
  const { workout, timeline } = deriveWorkout(upload, {
    userId,
    localDate: getLocalDate(startTime, upload.timeZone),
    localHour: getLocalHour(startTime, upload.timeZone),
  });
  const content = await compressTimeline(timeline);

  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await assertNoTombstone(transaction, userId, workout.id);
    const planStepId = await resolvePlanStepId(transaction, userId, workout.planStepId);
    const [row] = await transaction
      .insert(workouts)
      .values({ ...workout, planStepId })
      .onConflictDoNothing()
      .returning();
    if (!row) {
      const storedWorkout = await findOwnWorkout(transaction, userId, workout.id);
      if (!storedWorkout) throw createIdConflictError();
      return { workout: storedWorkout, isNew: false };
    }

    const savedWorkout = convertWorkoutRow(row);
    await transaction.insert(workoutTimelines).values({ workoutId: row.id, content });
    await updateDerivedData(transaction, { kind: 'saved', workout: savedWorkout, timeline, now });
    return { workout: savedWorkout, isNew: true };
  });
}

export async function updateWorkout(
  db: Database,
  userId: string,
  workoutId: string,
  update: WorkoutUpdate,
): Promise<Workout> {
  if (Object.keys(update).length > 0) {
    await db.update(workouts).set(update).where(isOwnWorkout(userId, workoutId));
  }
  return getOwnWorkout(db, userId, workoutId);
}

export async function deleteWorkout(
  db: Database,
  userId: string,
  workoutId: string,
  now: number,
): Promise<void> {
  await db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const workout = await getOwnWorkout(transaction, userId, workoutId);
    const timeline = await getTimeline(transaction, workoutId);
    await deleteWorkoutPosts(transaction, workoutId);
    await transaction.delete(workouts).where(isOwnWorkout(userId, workoutId));
    await updateDerivedData(transaction, { kind: 'deleted', workout, timeline, now });
  });
}

function isOwnWorkout(userId: string, workoutId: string): SQL | undefined {
  return and(eq(workouts.id, workoutId), eq(workouts.userId, userId));
}

// Badges read streaks and challenge entries, so the order matters.
async function updateDerivedData(transaction: Database, change: WorkoutChange): Promise<void> {
  await refreshDailyTotals(transaction, change.workout.userId, change.workout.localDate);
  await updateChallengesForWorkout(transaction, change);
  await updateBadgesForWorkout(transaction, change);
  await updateInsightsForWorkout(transaction, change);
}
