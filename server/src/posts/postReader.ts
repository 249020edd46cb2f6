import type { Page } from '@exerta/domain/schemas/common';
import type { Post, PostListQuery } from '@exerta/domain/schemas/post';
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import { convertSharedWorkoutRow, sharedWorkoutColumns } from './sharedWorkouts';
import { comments, likes, posts } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/errors';
import { buildPage, decodeCursor, timeCursorSchema } from '../http/pagination';
import { buildPhotoUrl } from '../media/photos';
import { canViewContent, canViewPerson } from '../visibility';
import { workouts } from '../workouts/tables';

const VIEWER_ID = sql.placeholder('viewerId');
const ROW_LIMIT = sql.placeholder('rowLimit');
const SCANNED_POST_COUNT = sql`4000`;
const MIN_FOLLOW_COUNT_FOR_SCAN = sql`700`;

/** Sorts after every post, so the first page uses the same statement as the others. */
const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'];

interface PostReader {
  getPost(viewerId: string, postId: string): Promise<Post>;
  listPosts(viewerId: string, query: PostListQuery): Promise<Page<Post>>;
}

type PostQuery = (values: { viewerId: string } & Record<string, unknown>) => Promise<Post[]>;

/** Prepares its statements once, because building and planning them costs more than running them. */
export function createPostReader(context: ServerContext): PostReader {
  const authorPosts = selectNewestPosts(sql`user_id = ${sql.placeholder('authorId')}`, ROW_LIMIT);
  const queryPost = preparePostQuery(context, 'get_post', sql`${sql.placeholder('postId')}`);
  const queryFeed = preparePostQuery(context, 'list_feed', selectFeedIds());
  const queryAuthorPosts = preparePostQuery(
    context,
    'list_author_posts',
    sql`select id from (${authorPosts}) as post`,
  );

  return {
    async getPost(viewerId, postId) {
      const [post] = await queryPost({ viewerId, postId });
      if (!post) throw createNotFoundError('post');
      return post;
    },

    async listPosts(viewerId, { authorId, cursor, limit }) {
      const [cursorTime, cursorId] = cursor
        ? decodeCursor(cursor, timeCursorSchema)
        : FIRST_PAGE_CURSOR;
      const values = { viewerId, authorId, cursorTime, cursorId, rowLimit: limit + 1 };
      const rows = await (authorId ? queryAuthorPosts(values) : queryFeed(values));
      return buildPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
    },
  };
}

/** Selects the newest `count` posts after the cursor that match `condition`, from an index alone. */
function selectNewestPosts(condition: SQL, count: SQLWrapper): SQL {
  return sql`
    select created_at, id, user_id from posts
    where ${condition}
      and (created_at, id) < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})
    order by created_at desc, id desc limit ${count}`;
}

/**
 * For someone who follows many people, scanning the newest posts of all users costs less than
 * looking up each person. The lookup runs only when the scan does not fill the page.
 */
function selectFeedIds(): SQL {
  const followsManyPeople = sql`
    (select count(*) from follows where follower_id = ${VIEWER_ID}) >= ${MIN_FOLLOW_COUNT_FOR_SCAN}`;
  return sql`
    with scanned_post as (
      select id from (${selectNewestPosts(followsManyPeople, SCANNED_POST_COUNT)}) as post
      where ${canViewContent(VIEWER_ID, sql`post.user_id`)}
      order by created_at desc, id desc limit ${ROW_LIMIT}
    )
    select id from scanned_post
    union all
    select id from (${selectFeedIdsByAuthor()}) as post
    where (select count(*) from scanned_post) < ${ROW_LIMIT}`;
}

/**
 * A page of n posts has at most n authors. One index lookup per followed person finds the n with
 * the newest posts, and only those are read further.
 */
function selectFeedIdsByAuthor(): SQL {
  const isByAuthor = sql`user_id = author.id`;
  return sql`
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
}

/** Prepares the query for those of `postIds` that the viewer can see, newest first. */
function preparePostQuery({ db, config }: ServerContext, name: string, postIds: SQL): PostQuery {
  const statement = db
    .select({
      ...getTableColumns(posts),
      author: publicUserColumns,
      workout: sharedWorkoutColumns,
      isLiked: sql<boolean>`${likes.userId} is not null`,
      commentCount: db.$count(
        comments,
        and(eq(comments.postId, posts.id), canViewPerson(VIEWER_ID, comments.userId)),
      ),
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.userId))
    .leftJoin(workouts, eq(workouts.id, posts.workoutId))
    .leftJoin(likes, and(eq(likes.postId, posts.id), eq(likes.userId, VIEWER_ID)))
    .where(and(inArray(posts.id, sql`(${postIds})`), canViewContent(VIEWER_ID, posts.userId)))
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .prepare(name);

  return async (values) => {
    const rows = await statement.execute(values);
    return rows.map(({ photoFileNames, workout, ...post }) => ({
      ...post,
      photoUrls: photoFileNames.map((fileName) => buildPhotoUrl(config, fileName)),
      workout: workout && convertSharedWorkoutRow(workout),
    }));
  };
}
