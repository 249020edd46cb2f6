import type { Comment } from '@exerta/domain/schemas/comment';
import type { Post } from '@exerta/domain/schemas/post';

import { createComment, deleteComment } from '@/api/comments';
import { ignoreNotFound } from '@/api/errors';
import { POST_KEYS } from '@/api/posts';

import type { Account } from '../account';
import { applyToCachedPosts } from './postCache';
import { quoteText } from './postMutations';

export interface CommentMutation {
  resource: 'comment';
  action: 'create' | 'delete';
  comment: Comment;
  /** The post's `commentCount` as the user saw it before this mutation. */
  previousCount: number;
}

/** Does nothing when `comment.id` is already in the outbox. */
export async function enqueueCommentCreate(
  { outbox }: Account,
  comment: Comment,
  post: Post,
): Promise<void> {
  if (outbox.items.some((item) => item.entityId === comment.id)) return;
  await outbox.enqueueMutation({
    mutation: { resource: 'comment', action: 'create', comment, previousCount: post.commentCount },
    description: `Comment ${quoteText(comment.text)}`,
    entityId: comment.id,
    isCreate: true,
    parentIds: [post.id],
  });
}

export function enqueueCommentDelete(
  { outbox }: Account,
  comment: Comment,
  post: Post,
): Promise<void> {
  return outbox.enqueueDelete({
    mutation: { resource: 'comment', action: 'delete', comment, previousCount: post.commentCount },
    description: `Deleting the comment ${quoteText(comment.text)}`,
    entityId: comment.id,
    parentIds: [post.id],
  });
}

/** Returns `comments` as they are after `mutation`. Applying a mutation twice changes nothing. */
export function applyCommentMutation(
  comments: Comment[],
  { action, comment }: CommentMutation,
): Comment[] {
  if (action === 'delete') return comments.filter(({ id }) => id !== comment.id);
  return comments.some(({ id }) => id === comment.id) ? comments : [...comments, comment];
}

export async function sendCommentMutation(
  { api, queryClient }: Account,
  mutation: CommentMutation,
): Promise<void> {
  const { action, comment } = mutation;
  if (action === 'create') await createComment(api, comment);
  else await deleteComment(api, comment.id).catch(ignoreNotFound);

  await applyToCachedPosts(queryClient, mutation);
  queryClient.setQueryData<Comment[]>(
    POST_KEYS.getComments(comment.postId),
    (comments) => comments && applyCommentMutation(comments, mutation),
  );
  // Others may have commented while the mutation waited.
  void queryClient.invalidateQueries({ queryKey: POST_KEYS.all });
}
