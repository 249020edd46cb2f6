import { convertScoreToPoints } from '@exerta/domain/leaderboardScore';
import type { LocalDate } from '@exerta/domain/localDate';
import { idSchema } from '@exerta/domain/schemas/common';
import type { Leaderboard, LeaderboardQuery, Standing } from '@exerta/domain/schemas/leaderboard';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { publicUserColumns, users } from '../account/tables';
import type { Database } from '../db/connection';
import { getOnlyRow } from '../db/rows';
import { buildPage, decodeCursor } from '../http/pagination';
import { hasFinishedProfile } from '../people/queries';
import { follows } from '../people/tables';
import { canViewPerson } from '../visibility';

const scoreCursorSchema = z.tuple([z.int(), idSchema]);

interface RankedScore {
  score: number;
  rank: number;
}

export async function getLeaderboard(
  db: Database,
  viewerId: string,
  localDate: LocalDate,
  { scope, cursor, limit }: LeaderboardQuery,
): Promise<Leaderboard> {
  const scores =
    scope === 'global' ? selectGlobalScores(localDate) : selectFriendScores(viewerId, localDate);

  // Hidden people are removed after ranking, so blocking someone never improves a global rank.
  const entryQuery = db
    .select({
      user: publicUserColumns,
      score: sql`ranking.score`.mapWith(Number),
      rank: sql`ranking.rank`.mapWith(Number),
    })
    .from(sql`(select *, rank() over (order by score desc) from ${scores} as scores) as ranking`)
    .innerJoin(users, eq(users.id, sql`ranking.user_id`))
    .where(
      and(
        canViewPerson(viewerId, users.id),
        scope === 'global' ? hasFinishedProfile : undefined,
        isBelowCursor(cursor),
      ),
    )
    .orderBy(sql`ranking.score desc, ranking.user_id desc`)
    .limit(limit + 1);

  const viewerQuery = db
    .select({
      score: sql`coalesce(viewer.score, 0)`.mapWith(Number),
      rank: sql`(select count(*) + 1 from ${scores} as scores where scores.score > viewer.score)`.mapWith(
        Number,
      ),
      followingCount: db.$count(follows, eq(follows.followerId, viewerId)),
    })
    .from(
      sql`(select (
        select leaderboard_score from daily_totals where user_id = ${viewerId} and local_date = ${localDate}
      ) as score) as viewer`,
    );

  const [entryRows, viewerRow] = await Promise.all([entryQuery, viewerQuery.then(getOnlyRow)]);
  const { items, nextCursor } = buildPage(entryRows, limit, ({ score, user }) => [score, user.id]);
  return {
    localDate,
    currentUser: convertToStanding(viewerRow),
    followingCount: viewerRow.followingCount,
    items: items.map((row) => ({ user: row.user, ...convertToStanding(row) })),
    nextCursor,
  };
}

/** Selects `user_id` and `score` of everyone with points. */
function selectGlobalScores(localDate: LocalDate): SQL {
  return sql`(
    select user_id, leaderboard_score as score from daily_totals
    where local_date = ${localDate} and leaderboard_score > 0
  )`;
}

/** Selects `user_id` and `score` of the viewer and everyone they follow, with or without points. */
function selectFriendScores(viewerId: string, localDate: LocalDate): SQL {
  return sql`(
    select friends.id as user_id, coalesce(leaderboard_score, 0) as score
    from (
      select followee_id as id from follows where follower_id = ${viewerId}
      union all select ${viewerId}
    ) as friends
    left join daily_totals on daily_totals.user_id = friends.id and daily_totals.local_date = ${localDate}
  )`;
}

function isBelowCursor(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [score, userId] = decodeCursor(cursor, scoreCursorSchema);
  return sql`(ranking.score, ranking.user_id) < (${score}, ${userId})`;
}

function convertToStanding({ score, rank }: RankedScore): Standing {
  return { rank: score > 0 ? rank : null, effortPoints: convertScoreToPoints(score) };
}
