import { formatInstant } from '@exerta/domain/clock';
import type { Page } from '@exerta/domain/schemas/common';
import type { FollowListQuery, Person } from '@exerta/domain/schemas/people';
import { and, desc, eq } from 'drizzle-orm';

import { getPersonColumns, isFollow, lockUserPair } from './queries';
import { follows } from './tables';
import { users } from '../account/tables';
import type { Database } from '../db/connection';
import { createNotFoundError, createValidationError } from '../http/errors';
import { buildPage, isOlderThanCursor } from '../http/pagination';
import { canViewPerson } from '../visibility';

const FOLLOW_COLUMNS = {
  following: { viewerColumn: follows.followerId, personColumn: follows.followeeId },
  followers: { viewerColumn: follows.followeeId, personColumn: follows.followerId },
};

export async function listFollows(
  db: Database,
  viewerId: string,
  { direction, cursor, limit }: FollowListQuery,
): Promise<Page<Person>> {
  const { viewerColumn, personColumn } = FOLLOW_COLUMNS[direction];
  const rows = await db
    .select({ ...getPersonColumns(viewerId), followedAt: follows.createdAt })
    .from(follows)
    .innerJoin(users, eq(users.id, personColumn))
    .where(
      and(eq(viewerColumn, viewerId), isOlderThanCursor(follows.createdAt, personColumn, cursor)),
    )
    .orderBy(desc(follows.createdAt), desc(personColumn))
    .limit(limit + 1);
  return buildPage(rows, limit, ({ followedAt, id }) => [followedAt, id]);
}

export async function followPerson(
  db: Database,
  followerId: string,
  followeeId: string,
  now: number,
): Promise<void> {
  if (followeeId === followerId) {
    throw createValidationError('followeeId', 'You can’t follow yourself.');
  }
  await db.transaction(async (transaction) => {
    await lockUserPair(transaction, [followerId, followeeId]);
    const visibleCount = await transaction.$count(
      users,
      and(eq(users.id, followeeId), canViewPerson(followerId, users.id)),
    );
    if (visibleCount === 0) throw createNotFoundError('person');
    await transaction
      .insert(follows)
      .values({ followerId, followeeId, createdAt: formatInstant(now) })
      .onConflictDoNothing();
  });
}

export async function unfollowPerson(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await db.delete(follows).where(isFollow(followerId, followeeId));
}
