import { convertScoreToPoints } from '@exerta/domain/leaderboardScore';
import type { LocalDate } from '@exerta/domain/localDate';
import type { PageQuery } from '@exerta/domain/schemas/common';
import type { Leaderboard, LeaderboardScope, Standing } from '@exerta/domain/schemas/leaderboard';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import { and, eq, sql } from 'drizzle-orm';

import { scoreBuckets } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { Database } from '../db/connection';
import { prepareQuery, type PreparedQuery } from '../db/preparedQuery';
import { getOnlyRow } from '../db/rows';
import {
  buildPage,
  getPageValues,
  HIGHEST_FIRST,
  isBelowCursor,
  ROW_LIMIT,
} from '../http/pagination';
import { hasFinishedProfile } from '../people/queries';
import { follows } from '../people/tables';
import { canViewPerson, VIEWER_ID } from '../visibility';

interface RankedScore {
  score: number;
  rank: number;
}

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
    select friend.id as user_id, coalesce((
      select leaderboard_score from daily_totals
      where local_date = ${LOCAL_DATE} and user_id = friend.id
    ), 0) as score
    from (
      select followee_id as id from follows where follower_id = ${VIEWER_ID}
      union all select ${VIEWER_ID}
    ) as friend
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

const LIST_ORDER = sql`score desc, user_id desc`;

// Hidden people are removed after ranking, so blocking someone never improves a global rank.
function prepareRanking(
  scope: LeaderboardScope,
): PreparedQuery<RankedScore & { user: PublicUser }> {
  return prepareQuery(`select_${scope}_ranking`, (db) =>
    db
      .select({
        user: publicUserColumns,
        score: sql`score`.mapWith(Number),
        rank: sql`rank`.mapWith(Number),
      })
      // With the same order at every level, PostgreSQL stops reading at the end of the page.
      .from(
        sql`(
          select *, rank() over (order by score desc)
          from (select * from ${SCORES[scope]} order by ${LIST_ORDER}) as sorted_scores
          order by ${LIST_ORDER}
        ) as ranking`,
      )
      .innerJoin(users, eq(users.id, sql`user_id`))
      .where(
        and(
          hasFinishedProfile,
          canViewPerson(VIEWER_ID, users.id),
          isBelowCursor(sql`score`, sql`user_id`),
        ),
      )
      .orderBy(LIST_ORDER)
      .limit(ROW_LIMIT),
  );
}

function prepareViewerRank(
  scope: LeaderboardScope,
): PreparedQuery<RankedScore & { followingCount: number }> {
  return prepareQuery(`select_${scope}_viewer_rank`, (db) =>
    db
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
      ),
  );
}

const QUERIES_BY_SCOPE = {
  friends: {
    selectRanking: prepareRanking('friends'),
    selectViewerRank: prepareViewerRank('friends'),
  },
  global: {
    selectRanking: prepareRanking('global'),
    selectViewerRank: prepareViewerRank('global'),
  },
};

export async function getLeaderboard(
  db: Database,
  viewerId: string,
  localDate: LocalDate,
  query: PageQuery & { scope: LeaderboardScope },
): Promise<Leaderboard> {
  const { selectRanking, selectViewerRank } = QUERIES_BY_SCOPE[query.scope];
  const [entryRows, viewerRow] = await Promise.all([
    selectRanking(db, { viewerId, localDate, ...getPageValues(query, HIGHEST_FIRST) }),
    selectViewerRank(db, { viewerId, localDate }).then(getOnlyRow),
  ]);
  const page = buildPage(entryRows, query.limit, ({ score, user }) => [score, user.id]);
  return {
    localDate,
    currentUser: convertToStanding(viewerRow),
    followingCount: viewerRow.followingCount,
    items: page.items.map((row) => ({ user: row.user, ...convertToStanding(row) })),
    nextCursor: page.nextCursor,
  };
}

function convertToStanding({ score, rank }: RankedScore): Standing {
  return { rank: score > 0 ? rank : null, effortPoints: convertScoreToPoints(score) };
}
