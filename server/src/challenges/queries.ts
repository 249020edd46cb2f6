import { DAY_MS, formatInstant } from '@exerta/domain/clock';
import type { Challenge, ChallengeListQuery } from '@exerta/domain/schemas/challenge';
import type { Page } from '@exerta/domain/schemas/common';
import {
  and,
  desc,
  eq,
  gt,
  isNotNull,
  isNull,
  lte,
  notInArray,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { getUtcMidnight } from './publicChallenges';
import { convertChallengeRow, type ChallengeViewRow } from './rows';
import { challengeEntries, challenges } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { RequestUser } from '../auth/accessControl';
import type { Database } from '../db/connection';
import { createNotFoundError } from '../http/errors';
import { buildPage, decodeCursor, timeCursorSchema } from '../http/pagination';
import { getLocalDate } from '../timeZone';
import { canViewContent, canViewPerson, isVisibleOwner } from '../visibility';

type Viewer = Pick<RequestUser, 'id' | 'timeZone'>;

type ListChallenges = (
  viewer: Viewer,
  query: ChallengeListQuery,
  now: number,
) => Promise<Page<Challenge>>;

interface ListStatement {
  execute(placeholderValues: Record<string, unknown>): Promise<ChallengeViewRow[]>;
}

const VIEWER_ID = sql.placeholder('viewerId');
const NOW = sql.placeholder('now');
const TODAY = sql.placeholder('todayAtUtcMidnight');
const ROW_LIMIT = sql.placeholder('rowLimit');
const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** An entry from another time zone can end up to 26 hours before the viewer's own window does. */
const TIME_ZONE_MARGIN_MS = 2 * DAY_MS;

const viewColumns = { challenge: challenges, entry: challengeEntries, creator: publicUserColumns };
const isPublic = isNotNull(challenges.recurrenceKey);
const isViewerEntry = and(
  eq(challengeEntries.challengeId, challenges.id),
  eq(challengeEntries.userId, VIEWER_ID),
);
const isVisibleCreator = and(
  eq(users.id, challenges.creatorId),
  canViewPerson(VIEWER_ID, users.id),
);
const isOpenToViewer = or(
  and(isPublic, lte(challenges.startsAt, TODAY), gt(challenges.endsAt, TODAY)),
  and(isVisibleOwner(VIEWER_ID, challenges.creatorId), gt(challenges.endsAt, NOW)),
);

/** A participant keeps seeing a challenge after its creator has stopped being visible to them. */
export async function getChallenge(
  db: Database,
  viewer: Viewer,
  challengeId: string,
): Promise<Challenge> {
  const isVisible = or(
    isPublic,
    isNotNull(challengeEntries.userId),
    canViewContent(VIEWER_ID, challenges.creatorId),
  );
  const [row] = await db
    .select(viewColumns)
    .from(challenges)
    .leftJoin(challengeEntries, isViewerEntry)
    .leftJoin(users, isVisibleCreator)
    .where(and(eq(challenges.id, challengeId), isVisible))
    .prepare('get_challenge')
    .execute({ viewerId: viewer.id });
  if (!row) throw createNotFoundError('challenge');
  return convertChallengeRow(row, viewer.timeZone);
}

/** Lists the challenges that the viewer has joined or can join, the last to end first. */
export function prepareChallengeList(db: Database): ListChallenges {
  const { endsAt, completedAt } = challengeEntries;
  const statements = {
    all: prepareList(db, 'all', undefined, isOpenToViewer),
    current: prepareList(db, 'current', gt(endsAt, NOW), isOpenToViewer),
    completed: prepareList(db, 'completed', isNotNull(completedAt), sql`false`),
    expired: prepareList(db, 'expired', and(lte(endsAt, NOW), isNull(completedAt)), sql`false`),
  };

  return async (viewer, { status, cursor, limit }, now) => {
    const [cursorTime, cursorId] = cursor
      ? decodeCursor(cursor, timeCursorSchema)
      : FIRST_PAGE_CURSOR;
    const rows = await statements[status ?? 'all'].execute({
      viewerId: viewer.id,
      now: formatInstant(now),
      todayAtUtcMidnight: getUtcMidnight(getLocalDate(now, viewer.timeZone)),
      minEntryEndsAt: formatInstant(now - TIME_ZONE_MARGIN_MS),
      cursorTime,
      cursorId,
      rowLimit: limit + 1,
    });
    const { items, nextCursor } = buildPage(rows, limit, ({ challenge, entry }) => [
      entry?.endsAt ?? challenge.endsAt,
      challenge.id,
    ]);
    return { items: items.map((row) => convertChallengeRow(row, viewer.timeZone)), nextCursor };
  };
}

// Each half of the union reads a bounded index range. One outer join would read every entry that
// the viewer has ever had.
function prepareList(
  db: Database,
  listName: string,
  joinedCondition: SQL | undefined,
  availableCondition: SQL | undefined,
): ListStatement {
  const { challengeId, userId, endsAt } = challengeEntries;
  const joinedQuery = db
    .select({ ...viewColumns, ...selectSortKey(endsAt) })
    .from(challenges)
    .leftJoin(challengeEntries, isViewerEntry)
    .leftJoin(users, isVisibleCreator)
    .where(and(isNotNull(userId), joinedCondition, isAfterCursor(endsAt, challengeId)))
    .orderBy(desc(endsAt), desc(challengeId))
    .limit(ROW_LIMIT);
  const recentlyJoinedIds = db
    .select({ challengeId })
    .from(challengeEntries)
    .where(and(eq(userId, VIEWER_ID), gt(endsAt, sql.placeholder('minEntryEndsAt'))));
  const availableQuery = db
    .select({ ...viewColumns, ...selectSortKey(challenges.endsAt) })
    .from(challenges)
    // Yields null entry columns, since both halves must select the same columns.
    .leftJoin(challengeEntries, sql`false`)
    .leftJoin(users, isVisibleCreator)
    .where(
      and(
        availableCondition,
        notInArray(challenges.id, recentlyJoinedIds),
        isAfterCursor(challenges.endsAt, challenges.id),
      ),
    );
  return unionAll(joinedQuery, availableQuery)
    .orderBy(sql`sort_time desc, sort_id desc`)
    .limit(ROW_LIMIT)
    .prepare(`list_${listName}_challenges`);
}

function selectSortKey(timeColumn: Column): Record<'sortTime' | 'sortId', SQL.Aliased> {
  return {
    sortTime: sql`${timeColumn}`.as('sort_time'),
    sortId: sql`${challenges.id}`.as('sort_id'),
  };
}

function isAfterCursor(timeColumn: Column, idColumn: Column): SQL {
  return sql`(${timeColumn}, ${idColumn}) < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`;
}
