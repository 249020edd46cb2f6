import { formatInstant } from '@exerta/domain/clock';
import type { Comment, NewComment } from '@exerta/domain/schemas/comment';
import type { Page, PageQuery } from '@exerta/domain/schemas/common';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { assertPostVisible, lockVisiblePost } from './access';
import { comments } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { Database } from '../db/connection';
import { createIdConflictError, createNotFoundError } from '../http/errors';
import { buildPage, decodeCursor, timeCursorSchema } from '../http/pagination';
import { canViewPerson } from '../visibility';

/** Lists the oldest comment first, as a conversation reads. */
export async function listComments(
  db: Database,
  viewerId: string,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Comment>> {
  await assertPostVisible(db, viewerId, postId);
  const condition = and(isVisibleComment(viewerId, postId), isNewerThanCursor(cursor));
  const rows = await selectComments(db, condition, limit + 1);
  return buildPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

/** Stores the comment once. Repeating it returns the stored comment with `isNew` false. */
export function createComment(
  db: Database,
  userId: string,
  { id, postId, text }: NewComment & { postId: string },
  now: number,
): Promise<{ comment: Comment; isNew: boolean }> {
  return db.transaction(async (transaction) => {
    await lockVisiblePost(transaction, userId, postId);
    const { rowCount } = await transaction
      .insert(comments)
      .values({ id, postId, userId, text, createdAt: formatInstant(now) })
      .onConflictDoNothing();
    const [comment] = await selectComments(transaction, eq(comments.id, id), 1);
    if (comment?.userId !== userId) throw createIdConflictError();
    return { comment, isNew: rowCount === 1 };
  });
}

/** With `authorId`, deletes the comment only if that user wrote it. */
export async function deleteComment(
  db: Database,
  commentId: string,
  authorId?: string,
): Promise<void> {
  const { rowCount } = await db
    .delete(comments)
    .where(and(eq(comments.id, commentId), authorId ? eq(comments.userId, authorId) : undefined));
  if (rowCount === 0) throw createNotFoundError('comment');
}

/** Matches the comments that the viewer sees under a visible post. */
export function isVisibleComment(viewerId: string, postId: string): SQL | undefined {
  return and(eq(comments.postId, postId), canViewPerson(viewerId, comments.userId));
}

function isNewerThanCursor(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [time, id] = decodeCursor(cursor, timeCursorSchema);
  return sql`(${comments.createdAt}, ${comments.id}) > (${time}, ${id})`;
}

function selectComments(
  db: Database,
  condition: SQL | undefined,
  rowLimit: number,
): Promise<Comment[]> {
  return db
    .select({ ...getTableColumns(comments), author: publicUserColumns })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.userId))
    .where(condition)
    .orderBy(comments.createdAt, comments.id)
    .limit(rowLimit);
}
