import type { Comment } from '@exerta/domain/schemas/comment';
import type { Post } from '@exerta/domain/schemas/post';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchComments } from '@/api/comments';
import { ignoreNotFound } from '@/api/errors';
import { CURSOR_PAGING } from '@/api/paging';
import { fetchPost, fetchPosts, POST_KEYS } from '@/api/posts';
import type { PhotoService } from '@/services/photos';
import type { Account } from '@/store/account';
import { applyCommentMutation } from '@/store/outbox/commentMutations';
import type { Mutation } from '@/store/outbox/mutations';
import { applyPostMutations, findListedPost, replaceListedPost } from '@/store/outbox/postCache';

import { buildListState, type ListState, type QueryState } from './queryState';
import { useAccount } from './useAccount';
import { useOutboxItems } from './useOutbox';

// Each hook returns the server's data with the changes in the outbox applied.

/** Returns the posts of `authorId`, or without it the feed. Unsent posts come first. */
export function usePostList(authorId?: string): ListState<Post> {
  const { api, services, userId } = useAccount();
  const mutations = usePendingMutations();
  const query = useInfiniteQuery({
    queryKey: POST_KEYS.getList(authorId),
    queryFn: ({ pageParam }) => fetchPosts(api, { authorId, cursor: pageParam }),
    ...CURSOR_PAGING,
  });
  const posts = useMemo(() => {
    const hasOwnPosts = authorId === undefined || authorId === userId;
    const unsentPosts = hasOwnPosts ? listUnsentPosts(mutations, services.photos) : [];
    const syncedPosts = query.data?.pages.flatMap((page) => page.items) ?? [];
    return applyPostMutations(removeDuplicates([...unsentPosts, ...syncedPosts]), mutations);
  }, [authorId, userId, mutations, services, query.data]);
  return buildListState(query, query.data || posts.length > 0 ? posts : undefined);
}

/** `data` is null for a post that was deleted or is no longer visible. */
export function usePost(postId: string): QueryState<Post | null> {
  const account = useAccount();
  const mutations = usePendingMutations();
  const { data, error, refetch } = useQuery({
    queryKey: POST_KEYS.getDetail(postId),
    queryFn: ({ signal }) => loadPost(account, postId, signal),
    initialData: () => findListedPost(account.queryClient, postId),
    // The lists hold the lasting copy.
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return { data: data && (applyPostMutations([data], mutations)[0] ?? null), error, refetch };
}

/** Returns the comments of a post, oldest first. */
export function useComments(postId: string): QueryState<Comment[]> {
  const { api } = useAccount();
  const mutations = usePendingMutations();
  const { data, error, refetch } = useQuery({
    queryKey: POST_KEYS.getComments(postId),
    queryFn: () => fetchComments(api, postId),
  });
  const comments = useMemo(
    () =>
      mutations
        .filter((mutation) => mutation.resource === 'comment')
        .filter(({ comment }) => comment.postId === postId)
        .reduce(applyCommentMutation, data ?? []),
    [data, mutations, postId],
  );
  return { data: data || comments.length > 0 ? comments : undefined, error, refetch };
}

function usePendingMutations(): Mutation[] {
  const items = useOutboxItems();
  return useMemo(() => items.map((item) => item.mutation), [items]);
}

/** Also updates the post in the lists, which the user returns to. */
async function loadPost(
  { api, queryClient }: Account,
  postId: string,
  signal: AbortSignal,
): Promise<Post | null> {
  const post = (await fetchPost(api, postId).catch(ignoreNotFound)) ?? null;
  // A cancelled request predates a mutation that the lists already hold.
  if (!signal.aborted) replaceListedPost(queryClient, postId, post);
  return post;
}

function listUnsentPosts(mutations: Mutation[], photoService: PhotoService): Post[] {
  return mutations
    .filter((mutation) => mutation.resource === 'post' && mutation.action === 'create')
    .map(({ post, photos }) => ({
      ...post,
      photoUrls: photos.map((photo) => photoService.getPhotoUri(photo.fileName)),
    }))
    .reverse();
}

/** Keeps the index of the first post with an ID, and the value of the last. */
function removeDuplicates(posts: Post[]): Post[] {
  return [...new Map(posts.map((post) => [post.id, post])).values()];
}
