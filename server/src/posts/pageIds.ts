import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { CURSOR_KEY, ROW_LIMIT } from '../http/pagination';
import { canViewContent, VIEWER_ID } from '../visibility';

// Subqueries that find the IDs of one page of posts from indexes alone.

const SCANNED_POST_COUNT = sql`4000`;
const MIN_FOLLOW_COUNT_FOR_SCAN = sql`700`;

/** With the limit's value known, the scan's estimate makes PostgreSQL plan every execution anew. */
const ROW_LIMIT_SUBQUERY = sql`(select ${ROW_LIMIT}::integer)`;

function selectNewestPosts(condition: SQL, count: SQLWrapper): SQL {
  return sql`
    select created_at, id, user_id from posts
    where ${condition} and (created_at, id) < ${CURSOR_KEY}
    order by created_at desc, id desc limit ${count}`;
}

export const AUTHOR_POST_IDS = sql`
  select id from (${selectNewestPosts(sql`user_id = ${sql.placeholder('authorId')}`, ROW_LIMIT)}) as post`;

const isByAuthor = sql`user_id = author.id`;

/**
 * A page of n posts has at most n authors. One index lookup per followed person finds the n with
 * the newest posts, and only those are read further.
 */
const FEED_POST_IDS_BY_AUTHOR = sql`
  select post.id
  from (
    select author.id
    from (
      select followee_id as id from follows where follower_id = ${VIEWER_ID}
      union all select ${VIEWER_ID}
    ) as author
    cross join lateral (${selectNewestPosts(isByAuthor, sql`1`)}) as post
    order by post.created_at desc, post.id desc limit ${ROW_LIMIT}
  ) as author
  cross join lateral (${selectNewestPosts(isByAuthor, ROW_LIMIT)}) as post
  order by post.created_at desc, post.id desc limit ${ROW_LIMIT}`;

const followsManyPeople = sql`
  (select count(*) from follows where follower_id = ${VIEWER_ID}) >= ${MIN_FOLLOW_COUNT_FOR_SCAN}`;

/**
 * For someone who follows many people, scanning the newest posts of all users costs less than
 * looking up each person. The lookup runs only when the scan does not fill the page.
 */
export const FEED_POST_IDS = sql`
  with scanned_post as (
    select id from (${selectNewestPosts(followsManyPeople, SCANNED_POST_COUNT)}) as post
    where ${canViewContent(VIEWER_ID, sql`post.user_id`)}
    order by created_at desc, id desc limit ${ROW_LIMIT_SUBQUERY}
  )
  select id from scanned_post
  union all
  select id from (${FEED_POST_IDS_BY_AUTHOR}) as post
  where (select count(*) from scanned_post) < ${ROW_LIMIT}`;
