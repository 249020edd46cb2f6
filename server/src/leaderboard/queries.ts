import { convertScoreToPoints } from '@exerta/domain/leaderboardScore';
import type { LocalDate } from '@exerta/domain/localDate';
import { idSchema, type PageQuery } from '@exerta/domain/schemas/common';
import type { Leaderboard, LeaderboardScope, Standing } from '@exerta/domain/schemas/leaderboard';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { scoreBuckets } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { Database } from '../db/connection';
import { getOnlyRow } from '../db/rows';
import { buildPage, decodeCursor } from '../http/pagination';
import { hasFinishedProfile } from '../people/queries';
import { follows } from '../people/tables';
import { canViewPerson } from '../visibility';

type GetLeaderboard = (
  viewerId: string,
  localDate: LocalDate,
  page: PageQuery,
) => Promise<Leaderboard>;

const VIEWER_ID = sql.placeholder('viewerId');

// Table statistics rarely include today, so PostgreSQL would plan for one row and then read the
// whole day. The subquery hides the date from the planner, which assumes an average day instead.
const LOCAL_DATE = sql`(select ${sql.placeholder('localDate')}::date)`;

/** The `user_id` and `score` of each participant. Friends take part even without points. */
const SCORES = {
  global: sql`(
    select user_id, leaderboard_score as score from daily_totals
    where local_date = ${LOCAL_DATE} and leaderboard_score > 0
  ) as scores`,
  friends: sql`(
    select friends.id as user_id, coalesce(leaderboard_score, 0) as score
    from (
      select followee_id as id from follows where follower_id = ${VIEWER_ID}
      union all select ${VIEWER_ID}
    ) as friends
    left join daily_totals on user_id = friends.id and local_date = ${LOCAL_DATE}
  ) as scores`,
};

/** The number of participants whose score is above `viewer_score`. */
const HIGHER_SCORE_COUNTS = {
  global: sql`(
    select coalesce(sum(user_count), 0) from ${scoreBuckets}
    where local_date = ${LOCAL_DATE} and max_score > get_bucket_max_score(viewer_score)
  ) + (
    select count(*) from ${SCORES.global}
    where score > viewer_score and score <= get_bucket_max_score(viewer_score)
  )`,
  friends: sql`(select count(*) from ${SCORES.friends} where score > viewer_score)`,
};

const scoreCursorSchema = z.tuple([z.int(), idSchema]);

export function prepareLeaderboard(db: Database, scope: LeaderboardScope): GetLeaderboard {
  // Hidden people are removed after ranking, so blocking someone never improves a global rank.
  const entryStatement = db
    .select({
      user: publicUserColumns,
      score: sql`score`.mapWith(Number),
      rank: sql`rank`.mapWith(Number),
    })
    .from(sql`(select *, rank() over (order by score desc) from ${SCORES[scope]}) as ranking`)
    .innerJoin(users, eq(users.id, sql`user_id`))
    .where(
      and(
        hasFinishedProfile,
        canViewPerson(VIEWER_ID, users.id),
        sql`(score, user_id) < (${sql.placeholder('cursorScore')}, ${sql.placeholder('cursorUserId')})`,
      ),
    )
    .orderBy(sql`score desc, user_id desc`)
    .limit(sql.placeholder('rowLimit'))
    .prepare(`list_${scope}_ranking`);

  const viewerStatement = db
    .select({
      score: sql`viewer_score`.mapWith(Number),
      rank: sql`${HIGHER_SCORE_COUNTS[scope]} + 1`.mapWith(Number),
      followingCount: db.$count(follows, eq(follows.followerId, VIEWER_ID)),
    })
    .from(
      sql`(
        select coalesce(max(leaderboard_score), 0) as viewer_score from daily_totals
        where user_id = ${VIEWER_ID} and local_date = ${LOCAL_DATE}
      ) as viewer`,
    )
    .prepare(`get_${scope}_rank`);

  return async (viewerId, localDate, { cursor, limit }) => {
    const [cursorScore, cursorUserId] = cursor
      ? decodeCursor(cursor, scoreCursorSchema)
      : [Number.MAX_SAFE_INTEGER, null];
    const parameters = { viewerId, localDate, cursorScore, cursorUserId, rowLimit: limit + 1 };
    const [entryRows, viewerRow] = await Promise.all([
      entryStatement.execute(parameters),
      viewerStatement.execute(parameters).then(getOnlyRow),
    ]);
    const page = buildPage(entryRows, limit, ({ score, user }) => [score, user.id]);
    return {
      localDate,
      currentUser: convertToStanding(viewerRow),
      followingCount: viewerRow.followingCount,
      items: page.items.map((row) => ({ user: row.user, ...convertToStanding(row) })),
      nextCursor: page.nextCursor,
    };
  };
}

function convertToStanding({ score, rank }: { score: number; rank: number }): Standing {
  return { rank: score > 0 ? rank : null, effortPoints: convertScoreToPoints(score) };
}
