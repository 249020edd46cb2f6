import { formatInstant } from '@exerta/domain/clock';
import type { Page, PageQuery } from '@exerta/domain/schemas/common';
import type { FollowDirection, Person } from '@exerta/domain/schemas/people';
import { and, desc, eq, sql } from 'drizzle-orm';

import { getPersonColumns, isFollow, lockUserPair } from './queries';
import { follows } from './tables';
import { users } from '../account/tables';
import type { Database } from '../db/connection';
import { createNotFoundError, createValidationError } from '../http/errors';
import { buildPage, decodeCursor, timeCursorSchema } from '../http/pagination';
import { canViewPerson } from '../visibility';

type ListFollows = (viewerId: string, query: PageQuery) => Promise<Page<Person>>;

const FOLLOW_COLUMNS = {
  following: { viewerColumn: follows.followerId, personColumn: follows.followeeId },
  followers: { viewerColumn: follows.followeeId, personColumn: follows.followerId },
};

export function prepareFollowList(db: Database, direction: FollowDirection): ListFollows {
  const { viewerColumn, personColumn } = FOLLOW_COLUMNS[direction];
  const statement = db
    .select({ ...getPersonColumns(sql.placeholder('viewerId')), followedAt: follows.createdAt })
    .from(follows)
    .innerJoin(users, eq(users.id, personColumn))
    .where(
      and(
        eq(viewerColumn, sql.placeholder('viewerId')),
        sql`(${follows.createdAt}, ${personColumn}) < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`,
      ),
    )
    .orderBy(desc(follows.createdAt), desc(personColumn))
    .limit(sql.placeholder('rowLimit'))
    .prepare(`list_${direction}`);

  return async (viewerId, { cursor, limit }) => {
    const [cursorTime, cursorId] = cursor
      ? decodeCursor(cursor, timeCursorSchema)
      : ['infinity', null];
    const rows = await statement.execute({ viewerId, cursorTime, cursorId, rowLimit: limit + 1 });
    return buildPage(rows, limit, ({ followedAt, id }) => [followedAt, id]);
  };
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
