import { formatInstant } from '@exerta/domain/clock';
import type { NewComment } from '@exerta/domain/schemas/comment';
import type { Post } from '@exerta/domain/schemas/post';
import { publicUserSchema } from '@exerta/domain/schemas/publicUser';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { enqueueCommentCreate } from '@/store/outbox/commentMutations';
import { publishDraft } from '@/store/publishDraft';

import { useAccount } from './useAccount';
import { useUser } from './useUser';

// Each mutation succeeds once it is stored on the phone. Calls with the same `scope` run one at a
// time, so the second tap of a double tap finds the result of the first.

export function usePublishDraft(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  const user = useUser();
  return useMutation({
    scope: { id: 'post' },
    mutationFn: () => publishDraft(account, publicUserSchema.parse(user)),
  });
}

export function useCreateComment(post: Post): UseMutationResult<void, Error, NewComment> {
  const account = useAccount();
  const user = useUser();
  return useMutation({
    scope: { id: 'comment' },
    mutationFn(newComment) {
      const comment = {
        ...newComment,
        postId: post.id,
        userId: user.id,
        author: publicUserSchema.parse(user),
        createdAt: formatInstant(account.services.clock.now()),
      };
      return enqueueCommentCreate(account, comment, post);
    },
  });
}
