import { formatInstant } from '@exerta/domain/clock';
import type { Comment } from '@exerta/domain/schemas/comment';
import type { NewContentReport } from '@exerta/domain/schemas/contentReport';
import type { Post } from '@exerta/domain/schemas/post';
import { publicUserSchema } from '@exerta/domain/schemas/publicUser';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { reportContent } from '@/api/posts';
import { enqueueCommentMutation } from '@/store/outbox/commentMutations';
import { enqueueLike, enqueuePostDelete } from '@/store/outbox/postMutations';
import { publishDraft } from '@/store/publishDraft';

import { useAccount } from './useAccount';
import { useUser } from './useUser';

// Except for a report, each mutation succeeds once it is stored on the phone.

export function usePublishDraft(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  const user = useUser();
  return useMutation({ mutationFn: () => publishDraft(account, publicUserSchema.parse(user)) });
}

export function useDeletePost(post: Post): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({ mutationFn: () => enqueuePostDelete(account, post.id) });
}

export function useSetLike(post: Post): UseMutationResult<void, Error, boolean> {
  const account = useAccount();
  return useMutation({ mutationFn: (isLiked) => enqueueLike(account, post, isLiked) });
}

export function useCreateComment(post: Post): UseMutationResult<void, Error, string> {
  const account = useAccount();
  const user = useUser();
  return useMutation({
    mutationFn(text) {
      const comment = {
        id: randomUUID(),
        postId: post.id,
        userId: user.id,
        author: publicUserSchema.parse(user),
        text,
        createdAt: formatInstant(account.services.clock.now()),
      };
      return enqueueCommentMutation(account, 'create', comment, post);
    },
  });
}

export function useDeleteComment(
  comment: Comment,
  post: Post,
): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: () => enqueueCommentMutation(account, 'delete', comment, post),
  });
}

export function useReportContent(): UseMutationResult<void, Error, NewContentReport> {
  const { api } = useAccount();
  return useMutation({ mutationFn: (report) => reportContent(api, report) });
}
