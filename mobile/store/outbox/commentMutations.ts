import type { Comment } from '@exerta/domain/schemas/comment';
import type { Post } from '@exerta/domain/schemas/post';

import { createComment, deleteComment } from '@/api/comments';
import { ignoreNotFound } from '@/api/errors';
import { POST_KEYS } from '@/api/posts';

import type { Account } from '../account';
import {
  applyToCachedPosts,
  prependCachedItem,
  updateCachedPages,
  writeToPostCache,
} from './postCache';
import { discardUnsentCreate, quoteText } from './postMutations';

export interface CommentMutation {
  resource: 'comment';
  action: 'create' | 'delete';
  comment: Comment;
  /** The post's count afterwards. Unlike an increment, it cannot be applied twice. */
  commentCount: number;
}

export async function enqueueCommentMutation(
  account: Account,
  action: CommentMutation['action'],
  comment: Comment,
  post: Post,
): Promise<void> {
  const isCreate = action === 'create';
  if (!isCreate) await discardUnsentCreate(account, comment.id);
  const commentCount = post.commentCount + (isCreate ? 1 : -1);
  await account.outbox.enqueueMutation({
    mutation: { resource: 'comment', action, comment, commentCount },
    description: `${isCreate ? 'Comment' : 'Deleting the comment'} ${quoteText(comment.text)}`,
    entityId: comment.id,
    isCreate,
    parentIds: [post.id],
  });
}

export async function sendCommentMutation(
  { api, queryClient }: Account,
  mutation: CommentMutation,
): Promise<void> {
  const { id, postId } = mutation.comment;
  const commentsKey = POST_KEYS.getComments(postId);
  if (mutation.action === 'create') {
    const savedComment = await createComment(api, mutation.comment);
    await writeToPostCache(queryClient, () =>
      prependCachedItem(queryClient, commentsKey, savedComment),
    );
  } else {
    await deleteComment(api, id).catch(ignoreNotFound);
    await writeToPostCache(queryClient, () =>
      updateCachedPages<Comment>(queryClient, commentsKey, (comments) =>
        comments.filter((comment) => comment.id !== id),
      ),
    );
  }
  await applyToCachedPosts(queryClient, mutation);
  // Others may have commented while the mutation waited.
  void queryClient.invalidateQueries({ queryKey: POST_KEYS.all });
}
