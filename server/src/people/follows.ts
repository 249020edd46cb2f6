import { formatInstant } from '@exerta/domain/clock';
import type { Page, PageQuery } from '@exerta/domain/schemas/common';
import type { FollowDirection, Person } from '@exerta/domain/schemas/people';
import { and, eq, type Column } from 'drizzle-orm';

import { isFollow, lockUserPair, personColumns } from './queries';
import { follows } from './tables';
import { users } from '../account/tables';
import type { Database } from '../db/connection';
import { prepareQuery, type PreparedQuery } from '../db/preparedQuery';
import { createNotFoundError, createValidationError } from '../http/errors';
import { buildPage, getPageValues, limitToDescendingPage, NEWEST_FIRST } from '../http/pagination';
import { canViewPerson, VIEWER_ID } from '../visibility';

function prepareFollowPage(
  name: string,
  viewerColumn: Column,
  personColumn: Column,
): PreparedQuery<Person & { followedAt: string }> {
  return prepareQuery(name, (db) =>
    limitToDescendingPage(
      db
        .select({ ...personColumns, followedAt: follows.createdAt })
        .from(follows)
        .innerJoin(users, eq(users.id, personColumn))
        .$dynamic(),
      eq(viewerColumn, VIEWER_ID),
      [follows.createdAt, personColumn],
    ),
  );
}

const selectFollowees = prepareFollowPage(
  'select_followees',
  follows.followerId,
  follows.followeeId,
);
const selectFollowers = prepareFollowPage(
  'select_followers',
  follows.followeeId,
  follows.followerId,
);

export async function listFollows(
  db: Database,
  viewerId: string,
  query: PageQuery & { direction: FollowDirection },
): Promise<Page<Person>> {
  const selectRows = query.direction === 'following' ? selectFollowees : selectFollowers;
  const rows = await selectRows(db, { viewerId, ...getPageValues(query, NEWEST_FIRST) });
  return buildPage(rows, query.limit, ({ followedAt, id }) => [followedAt, id]);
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
    await lockUserPair(transaction, followerId, followeeId);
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
