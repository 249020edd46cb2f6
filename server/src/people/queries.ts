import type { PersonProfile } from '@exerta/domain/schemas/people';
import { and, eq, inArray, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { follows } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { Database } from '../db/connection';
import { createNotFoundError } from '../http/errors';
import { canViewPerson } from '../visibility';

type PersonColumns = typeof publicUserColumns & Record<'isFollowed' | 'isFollower', SQL<boolean>>;

/** The SQL form of `isOnboarded`. */
export const hasFinishedProfile = and(
  isNotNull(users.displayName),
  isNotNull(users.birthYear),
  isNotNull(users.weightKg),
);

export function isFollow(
  followerId: string | SQLWrapper,
  followeeId: string | SQLWrapper,
): SQL | undefined {
  return and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));
}

/** Selects a `Person` from `users`. */
export function getPersonColumns(viewerId: string | SQLWrapper): PersonColumns {
  return {
    ...publicUserColumns,
    isFollowed: sql`exists (select from ${follows} where ${isFollow(viewerId, users.id)})`,
    isFollower: sql`exists (select from ${follows} where ${isFollow(users.id, viewerId)})`,
  };
}

export async function getPersonProfile(
  db: Database,
  viewerId: string,
  personId: string,
): Promise<PersonProfile> {
  const [profile] = await db
    .select({
      ...getPersonColumns(viewerId),
      followerCount: db.$count(follows, eq(follows.followeeId, personId)),
      followingCount: db.$count(follows, eq(follows.followerId, personId)),
    })
    .from(users)
    .where(and(eq(users.id, personId), canViewPerson(viewerId, users.id)));
  if (!profile) throw createNotFoundError('person');
  return profile;
}

/**
 * Locks both users until `transaction` ends, so that a follow or a nudge cannot interleave with a
 * block or an account deletion. Locking in ID order prevents a deadlock.
 */
export async function lockUserPair(
  transaction: Database,
  userIds: [string, string],
): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}
