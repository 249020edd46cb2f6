import {
  addWorkoutProgress,
  countQualifyingSeconds,
  countQualifyingSecondsFromSummary,
  NO_PROGRESS,
  type ChallengeProgress,
} from '@exerta/domain/challenges/progress';
import { hasEnded } from '@exerta/domain/challenges/schedule';
import type { ChallengeEntry, ChallengeGoal } from '@exerta/domain/schemas/challenge';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';

import { getChallenge } from './queries';
import { convertEntryRow } from './rows';
import { challengeEntries, challenges } from './tables';
import { lockUser } from '../account/queries';
import { awardBadges } from '../badges/awards';
import type { Database } from '../db/connection';
import { ApiError } from '../http/errors';
import { convertWorkoutRow } from '../workouts/queries';
import { workouts } from '../workouts/tables';
import { getTimeline } from '../workouts/timelines';

/** Creates the entry with the progress of earlier workouts. Repeating it returns `isNew` false. */
export function joinChallenge(
  db: Database,
  userId: string,
  challengeId: string,
  now: number,
): Promise<{ entry: ChallengeEntry; isNew: boolean }> {
  return db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    // Keeps the creator from deleting the challenge or their account before the entry is inserted.
    await transaction.select().from(challenges).where(eq(challenges.id, challengeId)).for('share');
    const challenge = await getChallenge(transaction, user, challengeId);
    if (challenge.entry) return { entry: challenge.entry, isNew: false };
    if (hasEnded(challenge, now)) {
      throw new ApiError(409, 'challenge_ended', 'This challenge has ended.');
    }

    const progress = await calculateProgress(transaction, userId, challenge);
    const { startsAt, endsAt } = challenge;
    const row = { challengeId, userId, startsAt, endsAt, ...progress };
    await transaction.insert(challengeEntries).values(row);
    if (progress.completedAt && progress.completedDate) {
      await awardBadges(transaction, userId, progress.completedAt, progress.completedDate);
    }
    return { entry: convertEntryRow(row), isNew: true };
  });
}

export async function leaveChallenge(
  db: Database,
  userId: string,
  challengeId: string,
): Promise<void> {
  await db.delete(challengeEntries).where(isUserEntry(userId, challengeId));
}

/** Calculates the progress towards `goal` from the stored workouts of `userId`. */
export async function calculateProgress(
  db: Database,
  userId: string,
  goal: ChallengeGoal,
): Promise<ChallengeProgress> {
  const rows = await db
    .select()
    .from(workouts)
    .where(
      and(
        eq(workouts.userId, userId),
        gt(workouts.endedAt, goal.startsAt),
        lt(workouts.startedAt, goal.endsAt),
      ),
    )
    .orderBy(workouts.endedAt);

  let progress = NO_PROGRESS;
  for (const workout of rows.map(convertWorkoutRow)) {
    const qualifyingSec =
      countQualifyingSecondsFromSummary(goal, workout) ??
      countQualifyingSeconds(goal, workout, await getTimeline(db, workout.id));
    progress = addWorkoutProgress(progress, goal, workout, qualifyingSec);
  }
  return progress;
}

export function isUserEntry(userId: string, challengeId: string): SQL | undefined {
  return and(eq(challengeEntries.challengeId, challengeId), eq(challengeEntries.userId, userId));
}
