import { commentSchema, type Comment } from '@exerta/domain/schemas/comment';
import type { Page } from '@exerta/domain/schemas/common';

import type { ApiClient } from './client';
import type { Cursor } from './paging';

/** Loads every page, because the user's new comment is on the last one. */
export async function fetchComments(api: ApiClient, postId: string): Promise<Comment[]> {
  const comments: Comment[] = [];
  let cursor: Cursor;
  do {
    const params = { cursor, limit: 100 };
    const { data: page } = await api.get<Page<Comment>>(`/posts/${postId}/comments`, { params });
    comments.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return comments;
}

export async function createComment(
  api: ApiClient,
  { id, postId, text }: Comment,
): Promise<Comment> {
  return commentSchema.parse((await api.post(`/posts/${postId}/comments`, { id, text })).data);
}

export async function deleteComment(api: ApiClient, commentId: string): Promise<void> {
  await api.delete(`/comments/${commentId}`);
}
