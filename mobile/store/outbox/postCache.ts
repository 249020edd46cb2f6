import type { Page } from '@exerta/domain/schemas/common';
import type { Post } from '@exerta/domain/schemas/post';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { POST_KEYS } from '@/api/posts';

import type { Mutation } from './mutations';

/** Returns `posts` as they are after `mutations`. Applying a mutation twice changes nothing. */
export function applyPostMutations(posts: Post[], mutations: Mutation[]): Post[] {
  return mutations.reduce(
    (currentPosts, mutation) => currentPosts.flatMap((post) => applyMutation(post, mutation) ?? []),
    posts,
  );
}

/** Applies an acknowledged mutation to the cached posts before it leaves the outbox. */
export function applyToCachedPosts(queryClient: QueryClient, mutation: Mutation): Promise<void> {
  return writeToPostCache(queryClient, () => {
    updateCachedPages<Post>(queryClient, POST_KEYS.lists, (posts) =>
      applyPostMutations(posts, [mutation]),
    );
    queryClient.setQueriesData<Post | null>(
      { queryKey: POST_KEYS.details },
      (post) => post && applyMutation(post, mutation),
    );
  });
}

/** Calls `write`, and restarts the requests in flight, whose older responses would undo it. */
export async function writeToPostCache(queryClient: QueryClient, write: () => void): Promise<void> {
  const filters = { queryKey: POST_KEYS.all };
  const wasFetching = queryClient.isFetching(filters) > 0;
  await queryClient.cancelQueries(filters);
  write();
  if (wasFetching) void queryClient.invalidateQueries(filters);
}

export function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  );
}

/** Puts `item` at the start of a cached list. Readers remove it if it is a duplicate. */
export function prependCachedItem<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
): void {
  updateCachedPages<Item>(queryClient, queryKey, (items, pageIndex) =>
    pageIndex === 0 ? [item, ...items] : items,
  );
}

export function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: POST_KEYS.lists })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === postId);
}

/** Returns null if `mutation` deletes the post. */
function applyMutation(post: Post, mutation: Mutation): Post | null {
  if (mutation.resource === 'workout' && mutation.workoutId === post.workout?.id) {
    if (mutation.action === 'delete') return null;
    if (mutation.action === 'update' && mutation.update.title !== undefined) {
      return { ...post, workout: { ...post.workout, title: mutation.update.title } };
    }
  }
  if (mutation.resource === 'post' && mutation.postId === post.id) {
    if (mutation.action === 'delete') return null;
    if (mutation.action === 'setLike' && mutation.isLiked !== post.isLiked) {
      const { isLiked } = mutation;
      return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
    }
  }
  if (mutation.resource === 'comment' && mutation.comment.postId === post.id) {
    return { ...post, commentCount: mutation.commentCount };
  }
  return post;
}
