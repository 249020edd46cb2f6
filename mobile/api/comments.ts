import { commentSchema, type Comment } from '@exerta/domain/schemas/comment';
import type { Page } from '@exerta/domain/schemas/common';

import type { ApiClient } from './client';
import type { Cursor } from './paging';

export async function fetchComments(
  api: ApiClient,
  postId: string,
  cursor: Cursor,
): Promise<Page<Comment>> {
  // A new comment appears at the end, where a page that loads later would push it out of view.
  const params = { cursor, limit: 100 };
  return (await api.get<Page<Comment>>(`/posts/${postId}/comments`, { params })).data;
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
