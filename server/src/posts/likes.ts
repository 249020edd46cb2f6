import { and, eq, sql, type SQL } from 'drizzle-orm';

import { lockVisiblePost } from './access';
import { likes, posts } from './tables';
import type { Database } from '../db/connection';

export function setLike(
  db: Database,
  userId: string,
  postId: string,
  isLiked: boolean,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockVisiblePost(transaction, userId, postId);
    const { rowCount } = await (isLiked
      ? transaction.insert(likes).values({ postId, userId }).onConflictDoNothing()
      : transaction.delete(likes).where(and(eq(likes.postId, postId), eq(likes.userId, userId))));
    if (rowCount === 1) await addToLikeCount(transaction, eq(posts.id, postId), isLiked ? 1 : -1);
  });
}

export async function addToLikeCount(
  transaction: Database,
  postCondition: SQL,
  delta: 1 | -1,
): Promise<void> {
  await transaction
    .update(posts)
    .set({ likeCount: sql`${posts.likeCount} + ${delta}` })
    .where(postCondition);
}
