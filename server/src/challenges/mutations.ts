import { hasEnded } from '@exerta/domain/challenges/schedule';
import { formatInstant } from '@exerta/domain/clock';
import type { Challenge, ChallengeCreate } from '@exerta/domain/schemas/challenge';
import { and, eq, isNull, ne, notExists, type SQL } from 'drizzle-orm';

import { getChallenge } from './queries';
import { challengeEntries, challenges } from './tables';
import { lockUser } from '../account/queries';
import type { Database } from '../db/connection';
import {
  ApiError,
  createIdConflictError,
  createNotFoundError,
  createValidationError,
} from '../http/errors';
import { assertNoTombstone } from '../tombstones/queries';

/** Stores `fields` once. Repeating them returns the stored challenge with `isNew` false. */
export function createChallenge(
  db: Database,
  creatorId: string,
  fields: ChallengeCreate,
  now: number,
): Promise<{ challenge: Challenge; isNew: boolean }> {
  return db.transaction(async (transaction) => {
    const creator = await lockUser(transaction, creatorId);
    const storedCount = await transaction.$count(challenges, isOwnChallenge(creatorId, fields.id));
    const isNew = storedCount === 0;
    if (isNew) await insertChallenge(transaction, creatorId, fields, now);
    return { challenge: await getChallenge(transaction, creator, fields.id), isNew };
  });
}

async function insertChallenge(
  transaction: Database,
  creatorId: string,
  fields: ChallengeCreate,
  now: number,
): Promise<void> {
  await assertNoTombstone(transaction, creatorId, fields.id);
  if (hasEnded(fields, now)) {
    throw createValidationError('endsAt', 'A challenge must end in the future.');
  }
  const { rowCount } = await transaction
    .insert(challenges)
    .values({
      ...fields,
      creatorId,
      // ISO 8601 allows offsets from UTC that PostgreSQL rejects.
      startsAt: formatInstant(Date.parse(fields.startsAt)),
      endsAt: formatInstant(Date.parse(fields.endsAt)),
    })
    .onConflictDoNothing();
  if (rowCount === 0) throw createIdConflictError();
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
