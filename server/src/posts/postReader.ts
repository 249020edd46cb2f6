import type { Page } from '@exerta/domain/schemas/common';
import type { Post, PostListQuery } from '@exerta/domain/schemas/post';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { isVisibleComment } from './comments';
import { AUTHOR_POST_IDS, FEED_POST_IDS } from './pageIds';
import {
  convertSharedWorkoutRow,
  sharedWorkoutColumns,
  type SharedWorkoutRow,
} from './sharedWorkouts';
import { comments, likes, posts } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import { prepareQuery, type PreparedQuery } from '../db/preparedQuery';
import { createNotFoundError } from '../http/errors';
import { buildPage, getPageValues, NEWEST_FIRST } from '../http/pagination';
import { buildPhotoUrl } from '../media/photos';
import { canViewContent, VIEWER_ID } from '../visibility';
import { workouts } from '../workouts/tables';

type PostViewRow = typeof posts.$inferSelect &
  Pick<Post, 'author' | 'isLiked' | 'commentCount'> & { workout: SharedWorkoutRow | null };

/** Prepares the query for those of `postIds` that the viewer can see, newest first. */
function preparePosts(name: string, postIds: SQL): PreparedQuery<PostViewRow> {
  return prepareQuery(name, (db) =>
    db
      .select({
        ...getTableColumns(posts),
        author: publicUserColumns,
        workout: sharedWorkoutColumns,
        isLiked: sql<boolean>`${likes.userId} is not null`,
        commentCount: db.$count(comments, isVisibleComment(VIEWER_ID, posts)),
      })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.userId))
      .leftJoin(workouts, eq(workouts.id, posts.workoutId))
      .leftJoin(likes, and(eq(likes.postId, posts.id), eq(likes.userId, VIEWER_ID)))
      .where(
        and(sql`${posts.id} = any(array(${postIds}))`, canViewContent(VIEWER_ID, posts.userId)),
      )
      .orderBy(desc(posts.createdAt), desc(posts.id)),
  );
}

const selectPost = preparePosts('select_post', sql`select ${sql.placeholder('postId')}::uuid`);
const selectFeedPosts = preparePosts('select_feed_posts', FEED_POST_IDS);
const selectAuthorPosts = preparePosts('select_author_posts', AUTHOR_POST_IDS);

export async function getPost(
  { db, config }: ServerContext,
  viewerId: string,
  postId: string,
): Promise<Post> {
  const [row] = await selectPost(db, { viewerId, postId });
  if (!row) throw createNotFoundError('post');
  return convertPostRow(row, config);
}

export async function listPosts(
  { db, config }: ServerContext,
  viewerId: string,
  { authorId, ...query }: PostListQuery,
): Promise<Page<Post>> {
  const selectRows = authorId ? selectAuthorPosts : selectFeedPosts;
  const rows = await selectRows(db, { viewerId, authorId, ...getPageValues(query, NEWEST_FIRST) });
  const items = rows.map((row) => convertPostRow(row, config));
  return buildPage(items, query.limit, ({ createdAt, id }) => [createdAt, id]);
}

function convertPostRow(row: PostViewRow, config: Config): Post {
  return {
    ...row,
    photoUrls: row.photoFileNames.map((fileName) => buildPhotoUrl(config, fileName)),
    workout: row.workout && convertSharedWorkoutRow(row.workout),
  };
}
