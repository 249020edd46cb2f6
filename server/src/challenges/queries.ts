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
import { prepareQuery, type PreparedQuery } from '../db/preparedQuery';
import { createNotFoundError } from '../http/errors';
import {
  buildPage,
  getPageValues,
  isBelowCursor,
  NEWEST_FIRST,
  ROW_LIMIT,
} from '../http/pagination';
import { getLocalDate } from '../timeZone';
import { canViewContent, canViewPerson, isVisibleOwner, VIEWER_ID } from '../visibility';

type Viewer = Pick<RequestUser, 'id' | 'timeZone'>;

const NOW = sql.placeholder('now');
const TODAY = sql.placeholder('todayAtUtcMidnight');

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
const isVisibleChallenge = or(
  isPublic,
  isNotNull(challengeEntries.userId),
  canViewContent(VIEWER_ID, challenges.creatorId),
);

const selectChallenge = prepareQuery('select_challenge', (db) =>
  db
    .select(viewColumns)
    .from(challenges)
    .leftJoin(challengeEntries, isViewerEntry)
    .leftJoin(users, isVisibleCreator)
    .where(and(eq(challenges.id, sql.placeholder('challengeId')), isVisibleChallenge)),
);

export async function getChallenge(
  db: Database,
  viewer: Viewer,
  challengeId: string,
): Promise<Challenge> {
  const [row] = await selectChallenge(db, { viewerId: viewer.id, challengeId });
  if (!row) throw createNotFoundError('challenge');
  return convertChallengeRow(row, viewer.timeZone);
}

// Each half of the union reads a bounded index range. One outer join would read every entry that
// the viewer has ever had.
function prepareChallengePage(
  listName: string,
  joinedCondition: SQL | undefined,
  availableCondition: SQL | undefined,
): PreparedQuery<ChallengeViewRow> {
  return prepareQuery(`select_${listName}_challenges`, (db) => {
    const { challengeId, userId, endsAt } = challengeEntries;
    const joinedQuery = db
      .select({ ...viewColumns, ...selectSortKey(endsAt) })
      .from(challenges)
      .leftJoin(challengeEntries, isViewerEntry)
      .leftJoin(users, isVisibleCreator)
      .where(and(isNotNull(userId), joinedCondition, isBelowCursor(endsAt, challengeId)))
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
          isBelowCursor(challenges.endsAt, challenges.id),
        ),
      );
    return unionAll(joinedQuery, availableQuery)
      .orderBy(sql`sort_time desc, sort_id desc`)
      .limit(ROW_LIMIT);
  });
}

function selectSortKey(timeColumn: Column): Record<'sortTime' | 'sortId', SQL.Aliased> {
  return {
    sortTime: sql`${timeColumn}`.as('sort_time'),
    sortId: sql`${challenges.id}`.as('sort_id'),
  };
}

const isExpiredEntry = and(lte(challengeEntries.endsAt, NOW), isNull(challengeEntries.completedAt));

const QUERIES_BY_STATUS = {
  all: prepareChallengePage('all', undefined, isOpenToViewer),
  current: prepareChallengePage('current', gt(challengeEntries.endsAt, NOW), isOpenToViewer),
  completed: prepareChallengePage('completed', isNotNull(challengeEntries.completedAt), sql`false`),
  expired: prepareChallengePage('expired', isExpiredEntry, sql`false`),
};

/** Lists the challenges that the viewer has joined or can join, the last to end first. */
export async function listChallenges(
  db: Database,
  viewer: Viewer,
  query: ChallengeListQuery,
  now: number,
): Promise<Page<Challenge>> {
  const selectRows = QUERIES_BY_STATUS[query.status ?? 'all'];
  const rows = await selectRows(db, {
    viewerId: viewer.id,
    now: formatInstant(now),
    todayAtUtcMidnight: getUtcMidnight(getLocalDate(now, viewer.timeZone)),
    minEntryEndsAt: formatInstant(now - TIME_ZONE_MARGIN_MS),
    ...getPageValues(query, NEWEST_FIRST),
  });
  const { items, nextCursor } = buildPage(rows, query.limit, ({ challenge, entry }) => [
    entry?.endsAt ?? challenge.endsAt,
    challenge.id,
  ]);
  return { items: items.map((row) => convertChallengeRow(row, viewer.timeZone)), nextCursor };
}
