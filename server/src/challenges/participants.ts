import type { Participant } from '@exerta/domain/schemas/challenge';
import type { Page, PageQuery } from '@exerta/domain/schemas/common';
import { and, desc, eq, sql } from 'drizzle-orm';

import { convertEntryRow } from './rows';
import { challengeEntries } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';
import {
  buildPage,
  getPageValues,
  HIGHEST_FIRST,
  isBelowCursor,
  ROW_LIMIT,
} from '../http/pagination';
import { isVisibleOwner, VIEWER_ID } from '../visibility';

const selectParticipants = prepareQuery('select_participants', (db) => {
  const { challengeId, progressSec, userId } = challengeEntries;
  return db
    .select({ entry: challengeEntries, user: publicUserColumns })
    .from(challengeEntries)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        eq(challengeId, sql.placeholder('challengeId')),
        isVisibleOwner(VIEWER_ID, userId),
        // The cursor's value can exceed the range of an integer.
        isBelowCursor(sql`${progressSec}::bigint`, userId),
      ),
    )
    .orderBy(desc(progressSec), desc(userId))
    .limit(ROW_LIMIT);
});

/** Lists the entries of the viewer and the people they follow, the most progress first. */
export async function listParticipants(
  db: Database,
  viewerId: string,
  challengeId: string,
  query: PageQuery,
): Promise<Page<Participant>> {
  const rows = await selectParticipants(db, {
    viewerId,
    challengeId,
    ...getPageValues(query, HIGHEST_FIRST),
  });
  const items = rows.map(({ entry, user }) => ({ ...convertEntryRow(entry), user }));
  return buildPage(items, query.limit, ({ progressSec, userId }) => [progressSec, userId]);
}
