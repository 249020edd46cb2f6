import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { addToLikeCount } from './likes';
import { likes, posts } from './tables';
import type { Database } from '../db/connection';
import { createNotFoundError } from '../http/errors';
import { deleteUnattachedPhotos, enqueuePhotoFileDeletion } from '../media/jobs';
import { unattachedPhotos } from '../media/tables';

/** With `authorId`, deletes the post only if that user wrote it. */
export async function deletePost(db: Database, postId: string, authorId?: string): Promise<void> {
  const condition = and(eq(posts.id, postId), authorId ? eq(posts.userId, authorId) : undefined);
  const deletedCount = await db.transaction((transaction) => deletePosts(transaction, condition));
  if (deletedCount === 0) throw createNotFoundError('post');
}

export async function deleteWorkoutPosts(transaction: Database, workoutId: string): Promise<void> {
  await deletePosts(transaction, eq(posts.workoutId, workoutId));
}

/** Does what the cascade from the user's row cannot: corrects like counts and deletes files. */
export async function deleteUserContent(transaction: Database, userId: string): Promise<void> {
  const likedPostIds = transaction
    .select({ id: likes.postId })
    .from(likes)
    .where(eq(likes.userId, userId));
  await addToLikeCount(transaction, inArray(posts.id, likedPostIds), -1);
  await deletePosts(transaction, eq(posts.userId, userId));
  await deleteUnattachedPhotos(transaction, eq(unattachedPhotos.userId, userId));
}

/** Returns the number of deleted posts. Their likes, comments and reports cascade. */
async function deletePosts(transaction: Database, condition: SQL | undefined): Promise<number> {
  const rows = await transaction
    .delete(posts)
    .where(condition)
    .returning({ photoFileNames: posts.photoFileNames });
  await enqueuePhotoFileDeletion(
    transaction,
    rows.flatMap((row) => row.photoFileNames),
  );
  return rows.length;
}
