import type { Post } from '@exerta/domain/schemas/post';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { posts } from './tables';
import { lockUser } from '../account/queries';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';
import { createNotFoundError } from '../http/errors';
import { canViewContent, VIEWER_ID } from '../visibility';

type VisiblePost = Pick<Post, 'id' | 'userId'>;

const visiblePostColumns = { id: posts.id, userId: posts.userId };

const selectVisiblePost = prepareQuery('select_visible_post', (db) =>
  db
    .select(visiblePostColumns)
    .from(posts)
    .where(isVisiblePost(VIEWER_ID, sql.placeholder('postId'))),
);

export async function getVisiblePost(
  db: Database,
  viewerId: string,
  postId: string,
): Promise<VisiblePost> {
  const [post] = await selectVisiblePost(db, { viewerId, postId });
  if (!post) throw createNotFoundError('post');
  return post;
}

/**
 * Starts a write on a post that the viewer can see. Neither the post nor the viewer's account can
 * be deleted until `transaction` ends.
 */
export async function lockVisiblePost(
  transaction: Database,
  viewerId: string,
  postId: string,
): Promise<VisiblePost> {
  await lockUser(transaction, viewerId);
  const [post] = await transaction
    .select(visiblePostColumns)
    .from(posts)
    .where(isVisiblePost(viewerId, postId))
    .for('no key update');
  if (!post) throw createNotFoundError('post');
  return post;
}

function isVisiblePost(
  viewerId: string | SQLWrapper,
  postId: string | SQLWrapper,
): SQL | undefined {
  return and(eq(posts.id, postId), canViewContent(viewerId, posts.userId));
}
