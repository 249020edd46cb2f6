import { formatInstant } from '@exerta/domain/clock';
import type { Page, PageQuery } from '@exerta/domain/schemas/common';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import { and, eq } from 'drizzle-orm';

import { unfollowPerson } from './follows';
import { lockUserPair } from './queries';
import { blocks } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';
import { createNotFoundError, createValidationError } from '../http/errors';
import { buildPage, getPageValues, limitToDescendingPage, NEWEST_FIRST } from '../http/pagination';
import { VIEWER_ID } from '../visibility';

const selectBlockedPeople = prepareQuery('select_blocked_people', (db) =>
  limitToDescendingPage(
    db
      .select({ ...publicUserColumns, blockedAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .$dynamic(),
    eq(blocks.blockerId, VIEWER_ID),
    [blocks.createdAt, blocks.blockedId],
  ),
);

export async function listBlockedPeople(
  db: Database,
  viewerId: string,
  query: PageQuery,
): Promise<Page<PublicUser>> {
  const rows = await selectBlockedPeople(db, { viewerId, ...getPageValues(query, NEWEST_FIRST) });
  return buildPage(rows, query.limit, ({ blockedAt, id }) => [blockedAt, id]);
}

/** Does not require `blockedId` to be visible, so that blocking first cannot prevent being blocked. */
export async function blockPerson(
  db: Database,
  blockerId: string,
  blockedId: string,
  now: number,
): Promise<void> {
  if (blockedId === blockerId) {
    throw createValidationError('blockedId', 'You can’t block yourself.');
  }
  await db.transaction(async (transaction) => {
    await lockUserPair(transaction, blockerId, blockedId);
    const userCount = await transaction.$count(users, eq(users.id, blockedId));
    if (userCount === 0) throw createNotFoundError('person');
    await transaction
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: formatInstant(now) })
      .onConflictDoNothing();
    await unfollowPerson(transaction, blockerId, blockedId);
    await unfollowPerson(transaction, blockedId, blockerId);
  });
}

export async function unblockPerson(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}
