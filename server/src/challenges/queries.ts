import { formatInstant } from '@exerta/domain/clock';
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
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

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

interface ChallengeQuery {
  execute(placeholderValues: Record<string, unknown>): Promise<ChallengeViewRow[]>;
}

const VIEWER_ID = sql.placeholder('viewerId');
const NOW = sql.placeholder('now');
const TODAY = sql.placeholder('todayAtUtcMidnight');
const ROW_LIMIT = sql.placeholder('rowLimit');
const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'];

const sortTime = sql`coalesce(${challengeEntries.endsAt}, ${challenges.endsAt})`;
const isPublic = isNotNull(challenges.recurrenceKey);

const joinableIds = sql`
  select id from ${challenges}
  where ${and(isPublic, lte(challenges.startsAt, TODAY), gt(challenges.endsAt, TODAY))}
  union all
  select id from ${challenges}
  where ${and(isVisibleOwner(VIEWER_ID, challenges.creatorId), gt(challenges.endsAt, NOW))}`;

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
  const [row] = await prepareChallengeQuery(
    db,
    'get_challenge',
    and(eq(challenges.id, sql.placeholder('challengeId')), isVisible),
  ).execute({ viewerId: viewer.id, challengeId, rowLimit: 1 });
  if (!row) throw createNotFoundError('challenge');
  return convertChallengeRow(row, viewer.timeZone);
}

/** Lists the challenges that the viewer has joined or can join, the last to end first. */
export function prepareChallengeList(db: Database): ListChallenges {
  const isCurrent = gt(challengeEntries.endsAt, NOW);
  const isCompleted = isNotNull(challengeEntries.completedAt);
  const isExpired = and(lte(challengeEntries.endsAt, NOW), isNull(challengeEntries.completedAt));
  const queries = {
    all: prepareListQuery(db, 'all', [selectJoinedIds(), joinableIds]),
    current: prepareListQuery(db, 'current', [selectJoinedIds(isCurrent), joinableIds]),
    completed: prepareListQuery(db, 'completed', [selectJoinedIds(isCompleted)]),
    expired: prepareListQuery(db, 'expired', [selectJoinedIds(isExpired)]),
  };

  return async (viewer, { status, cursor, limit }, now) => {
    const [cursorTime, cursorId] = cursor
      ? decodeCursor(cursor, timeCursorSchema)
      : FIRST_PAGE_CURSOR;
    const rows = await queries[status ?? 'all'].execute({
      viewerId: viewer.id,
      now: formatInstant(now),
      todayAtUtcMidnight: getUtcMidnight(getLocalDate(now, viewer.timeZone)),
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

// Each of `idQueries` reads one index, which a single condition joined with `or` would not.
function prepareListQuery(db: Database, listName: string, idQueries: SQL[]): ChallengeQuery {
  const isListed = sql`${challenges.id} = any(array(${sql.join(idQueries, sql` union all `)}))`;
  return prepareChallengeQuery(
    db,
    `list_${listName}_challenges`,
    and(isListed, isAfterCursor(sortTime, challenges.id)),
  );
}

function prepareChallengeQuery(
  db: Database,
  statementName: string,
  condition: SQL | undefined,
): ChallengeQuery {
  return db
    .select({ challenge: challenges, entry: challengeEntries, creator: publicUserColumns })
    .from(challenges)
    .leftJoin(
      challengeEntries,
      and(eq(challengeEntries.challengeId, challenges.id), eq(challengeEntries.userId, VIEWER_ID)),
    )
    .leftJoin(users, and(eq(users.id, challenges.creatorId), canViewPerson(VIEWER_ID, users.id)))
    .where(condition)
    .orderBy(desc(sortTime), desc(challenges.id))
    .limit(ROW_LIMIT)
    .prepare(statementName);
}

/** Selects one page of the viewer's entries, so that the cost does not grow with their history. */
function selectJoinedIds(condition?: SQL): SQL {
  const { challengeId, userId, endsAt } = challengeEntries;
  return sql`(
    select ${challengeId} from ${challengeEntries}
    where ${and(eq(userId, VIEWER_ID), condition, isAfterCursor(endsAt, challengeId))}
    order by ${endsAt} desc, ${challengeId} desc
    limit ${ROW_LIMIT}
  )`;
}

function isAfterCursor(time: SQLWrapper, id: SQLWrapper): SQL {
  return sql`(${time}, ${id}) < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`;
}
