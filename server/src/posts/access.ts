import { and, eq, type SQL } from 'drizzle-orm';

import { posts } from './tables';
import { lockUser } from '../account/queries';
import type { Database } from '../db/connection';
import { createNotFoundError } from '../http/errors';
import { canViewContent } from '../visibility';

export async function assertPostVisible(
  db: Database,
  viewerId: string,
  postId: string,
): Promise<void> {
  const postCount = await db.$count(posts, isVisiblePost(viewerId, postId));
  if (postCount === 0) throw createNotFoundError('post');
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

function isVisiblePost(viewerId: string, postId: string): SQL | undefined {
  return and(eq(posts.id, postId), canViewContent(viewerId, posts.userId));
}
