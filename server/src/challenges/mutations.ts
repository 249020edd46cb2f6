import { hasEnded } from '@exerta/domain/challenges/schedule';
import { formatInstant } from '@exerta/domain/clock';
import type { Challenge, ChallengeCreate } from '@exerta/domain/schemas/challenge';
import { and, eq, isNull, ne, notExists, type SQL } from 'drizzle-orm';

import { getChallenge } from './queries';
import { challengeEntries, challenges } from './tables';
import type { RequestUser } from '../auth/accessControl';
import type { Database } from '../db/connection';
import {
  ApiError,
  createIdConflictError,
  createNotFoundError,
  createValidationError,
} from '../http/errors';

/** Stores `fields` once. Repeating them returns the stored challenge with `isNew` false. */
export async function createChallenge(
  db: Database,
  creator: RequestUser,
  fields: ChallengeCreate,
  now: number,
): Promise<{ challenge: Challenge; isNew: boolean }> {
  if (hasEnded(fields, now)) {
    throw createValidationError('endsAt', 'A challenge must end in the future.');
  }
  const { rowCount } = await db
    .insert(challenges)
    .values({
      ...fields,
      creatorId: creator.id,
      // ISO 8601 allows offsets from UTC that PostgreSQL rejects.
      startsAt: formatInstant(Date.parse(fields.startsAt)),
      endsAt: formatInstant(Date.parse(fields.endsAt)),
    })
    .onConflictDoNothing();
  const isNew = rowCount === 1;
  if (!isNew && (await db.$count(challenges, isOwnChallenge(creator.id, fields.id))) === 0) {
    throw createIdConflictError();
  }
  return { challenge: await getChallenge(db, creator, fields.id), isNew };
}

export async function deleteChallenge(
  db: Database,
  creatorId: string,
  challengeId: string,
): Promise<void> {
  await db.transaction(async (transaction) => {
    const [challenge] = await transaction
      .select()
      .from(challenges)
      .where(isOwnChallenge(creatorId, challengeId))
      .for('update');
    if (!challenge) throw createNotFoundError('challenge');
    const otherEntryCount = await transaction.$count(
      challengeEntries,
      and(eq(challengeEntries.challengeId, challengeId), ne(challengeEntries.userId, creatorId)),
    );
    if (otherEntryCount > 0) {
      throw new ApiError(
        409,
        'challenge_has_entries',
        'Someone else has joined this challenge, so it can’t be deleted.',
      );
    }
    await transaction.delete(challenges).where(eq(challenges.id, challengeId));
  });
}

/** Deletes the challenges that nobody can see: their creator was deleted and they have no entry. */
export async function deleteOrphanedChallenges(db: Database): Promise<void> {
  const entryQuery = db
    .select()
    .from(challengeEntries)
    .where(eq(challengeEntries.challengeId, challenges.id));
  await db
    .delete(challenges)
    .where(
      and(isNull(challenges.creatorId), isNull(challenges.recurrenceKey), notExists(entryQuery)),
    );
}

function isOwnChallenge(creatorId: string, challengeId: string): SQL | undefined {
  return and(eq(challenges.id, challengeId), eq(challenges.creatorId, creatorId));
}
