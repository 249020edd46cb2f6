import type { Participant } from '@exerta/domain/schemas/challenge';
import { idSchema, type Page, type PageQuery } from '@exerta/domain/schemas/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { convertEntryRow } from './rows';
import { challengeEntries } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { Database } from '../db/connection';
import { buildPage, decodeCursor } from '../http/pagination';
import { isVisibleOwner } from '../visibility';

const progressCursorSchema = z.tuple([z.int32(), idSchema]);

/** Lists the entries of the viewer and the people they follow, the most progress first. */
export async function listParticipants(
  db: Database,
  viewerId: string,
  challengeId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Participant>> {
  const { progressSec, userId } = challengeEntries;
  const rows = await db
    .select({ entry: challengeEntries, user: publicUserColumns })
    .from(challengeEntries)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        eq(challengeEntries.challengeId, challengeId),
        isVisibleOwner(viewerId, userId),
        cursor
          ? sql`(${progressSec}, ${userId}) < ${decodeCursor(cursor, progressCursorSchema)}`
          : undefined,
      ),
    )
    .orderBy(desc(progressSec), desc(userId))
    .limit(limit + 1);
  return buildPage(
    rows.map(({ entry, user }) => ({ ...convertEntryRow(entry), user })),
    limit,
    (participant) => [participant.progressSec, participant.userId],
  );
}
