import type { PersonProfile } from '@exerta/domain/schemas/people';
import { and, eq, inArray, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { follows } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';
import { createNotFoundError, createUnauthorizedError } from '../http/errors';
import { canViewPerson, VIEWER_ID } from '../visibility';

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

/** Selects a `Person` from `users`, as `VIEWER_ID` sees them. */
export const personColumns = {
  ...publicUserColumns,
  isFollowed: sql<boolean>`exists (select from ${follows} where ${isFollow(VIEWER_ID, users.id)})`,
  isFollower: sql<boolean>`exists (select from ${follows} where ${isFollow(users.id, VIEWER_ID)})`,
};

const selectPersonProfile = prepareQuery('select_person_profile', (db) => {
  const personId = sql.placeholder('personId');
  return db
    .select({
      ...personColumns,
      followerCount: db.$count(follows, eq(follows.followeeId, personId)),
      followingCount: db.$count(follows, eq(follows.followerId, personId)),
    })
    .from(users)
    .where(and(eq(users.id, personId), canViewPerson(VIEWER_ID, users.id)));
});

export async function getPersonProfile(
  db: Database,
  viewerId: string,
  personId: string,
): Promise<PersonProfile> {
  const [profile] = await selectPersonProfile(db, { viewerId, personId });
  if (!profile) throw createNotFoundError('person');
  return profile;
}

/**
 * Locks both users until `transaction` ends, so that a follow or a nudge cannot interleave with a
 * block or an account deletion. Locking in ID order prevents a deadlock.
 */
export async function lockUserPair(
  transaction: Database,
  callerId: string,
  personId: string,
): Promise<void> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, [callerId, personId]))
    .orderBy(users.id)
    .for('no key update');
  if (!rows.some(({ id }) => id === callerId)) throw createUnauthorizedError();
}
