import { addWorkoutProgress, countQualifyingSeconds } from '@exerta/domain/challenges/progress';
import { and, eq, gt, lt } from 'drizzle-orm';

import { calculateProgress, isUserEntry } from './entries';
import { challengeEntries, challenges } from './tables';
import type { Database } from '../db/connection';
import type { WorkoutChange } from '../workouts/workoutChange';

export async function updateChallengesForWorkout(
  transaction: Database,
  { kind, workout, timeline }: WorkoutChange,
): Promise<void> {
  const { startsAt, endsAt, progressSec, completedAt, completedDate } = challengeEntries;
  const { minEffort, targetMinutes } = challenges;
  const overlappingEntries = await transaction
    .select({
      challengeId: challenges.id,
      goal: { minEffort, targetMinutes, startsAt, endsAt },
      progress: { progressSec, completedAt, completedDate },
    })
    .from(challengeEntries)
    .innerJoin(challenges, eq(challenges.id, challengeEntries.challengeId))
    .where(
      and(
        eq(challengeEntries.userId, workout.userId),
        gt(endsAt, workout.startedAt),
        lt(startsAt, workout.endedAt),
      ),
    );

  for (const { challengeId, goal, progress } of overlappingEntries) {
    const qualifyingSec = countQualifyingSeconds(goal, workout, timeline);
    if (qualifyingSec === 0) continue;
    const addedProgress = addWorkoutProgress(progress, goal, workout, qualifyingSec);
    // Workouts arrive in any order, so only a recalculation finds the one that reaches the target.
    const canChangeCompletion =
      kind !== 'saved' ||
      (addedProgress.completedAt !== null && workout.endedAt <= addedProgress.completedAt);
    const newProgress = canChangeCompletion
      ? await calculateProgress(transaction, workout.userId, goal)
      : addedProgress;
    await transaction
      .update(challengeEntries)
      .set(newProgress)
      .where(isUserEntry(workout.userId, challengeId));
  }
}
