import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { posts } from './tables';
import { lockUser } from '../account/queries';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';
import { createNotFoundError } from '../http/errors';
import { canViewContent, VIEWER_ID } from '../visibility';

const selectVisiblePostId = prepareQuery('select_visible_post_id', (db) =>
  db
    .select({ id: posts.id })
    .from(posts)
    .where(isVisiblePost(VIEWER_ID, sql.placeholder('postId'))),
);

export async function assertPostVisible(
  db: Database,
  viewerId: string,
  postId: string,
): Promise<void> {
  const [post] = await selectVisiblePostId(db, { viewerId, postId });
  if (!post) throw createNotFoundError('post');
}

/**
 * Starts a write on a post that the viewer can see. Neither the post nor the viewer's account can
 * be deleted until `transaction` ends.
 */
export async function lockVisiblePost(
  transaction: Database,
  viewerId: string,
  postId: string,
): Promise<void> {
  await lockUser(transaction, viewerId);
  const [post] = await transaction
    .select({ id: posts.id })
    .from(posts)
    .where(isVisiblePost(viewerId, postId))
    .for('no key update');
  if (!post) throw createNotFoundError('post');
}

function isVisiblePost(
  viewerId: string | SQLWrapper,
  postId: string | SQLWrapper,
): SQL | undefined {
  return and(eq(posts.id, postId), canViewContent(viewerId, posts.userId));
}
