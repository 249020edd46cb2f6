import { formatInstant } from '@exerta/domain/clock';
import type { Comment, NewComment } from '@exerta/domain/schemas/comment';
import type { Page, PageQuery } from '@exerta/domain/schemas/common';
import { and, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { getVisiblePost, lockVisiblePost } from './access';
import { comments } from './tables';
import { publicUserColumns, users } from '../account/tables';
import type { Database } from '../db/connection';
import { prepareQuery, type PreparedQuery } from '../db/preparedQuery';
import { createIdConflictError, createNotFoundError } from '../http/errors';
import { buildPage, CURSOR_KEY, getPageValues, OLDEST_FIRST, ROW_LIMIT } from '../http/pagination';
import { assertNoTombstone } from '../tombstones/queries';
import { canViewPerson, VIEWER_ID } from '../visibility';

function prepareComments(name: string, condition: SQL | undefined): PreparedQuery<Comment> {
  return prepareQuery(name, (db) =>
    db
      .select({ ...getTableColumns(comments), author: publicUserColumns })
      .from(comments)
      .innerJoin(users, eq(users.id, comments.userId))
      .where(condition)
      .orderBy(comments.createdAt, comments.id)
      .limit(ROW_LIMIT),
  );
}

const selectComment = prepareComments('select_comment', eq(comments.id, sql.placeholder('id')));
const selectComments = prepareComments(
  'select_comments',
  and(
    isVisibleComment(VIEWER_ID, {
      id: sql.placeholder('postId'),
      userId: sql.placeholder('postAuthorId'),
    }),
    sql`(${comments.createdAt}, ${comments.id}) > ${CURSOR_KEY}`,
  ),
);

/** Lists the oldest comment first, as a conversation reads. */
export async function listComments(
  db: Database,
  viewerId: string,
  postId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  const post = await getVisiblePost(db, viewerId, postId);
  const rows = await selectComments(db, {
    viewerId,
    postId,
    postAuthorId: post.userId,
    ...getPageValues(query, OLDEST_FIRST),
  });
  return buildPage(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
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
    await assertNoTombstone(transaction, userId, id);
    const { rowCount } = await transaction
      .insert(comments)
      .values({ id, postId, userId, text, createdAt: formatInstant(now) })
      .onConflictDoNothing();
    const [comment] = await selectComment(transaction, { id, rowLimit: 1 });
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

/**
 * Matches the comments that the viewer sees under a visible post. A comment that a block hides from
 * the post's author is hidden from everyone, because the author could not report it.
 */
export function isVisibleComment(
  viewerId: string | SQLWrapper,
  post: Record<'id' | 'userId', string | SQLWrapper>,
): SQL | undefined {
  return and(
    eq(comments.postId, post.id),
    canViewPerson(viewerId, comments.userId),
    canViewPerson(post.userId, comments.userId),
  );
}
