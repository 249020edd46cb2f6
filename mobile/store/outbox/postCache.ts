import type { Page } from '@exerta/domain/schemas/common';
import type { Post } from '@exerta/domain/schemas/post';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { POST_KEYS } from '@/api/posts';

import { writeToCache } from '../queryCache';
import type { Mutation } from './mutations';

type PostPages = InfiniteData<Page<Post>>;

/** Returns `posts` as they are after `mutations`. Applying a mutation twice changes nothing. */
export function applyPostMutations(posts: Post[], mutations: Mutation[]): Post[] {
  return mutations.reduce(
    (currentPosts, mutation) => currentPosts.flatMap((post) => applyMutation(post, mutation) ?? []),
    posts,
  );
}

/** Applies an acknowledged mutation to the cached posts before it leaves the outbox. */
export function applyToCachedPosts(queryClient: QueryClient, mutation: Mutation): Promise<void> {
  return writeToCache(queryClient, POST_KEYS.all, () => {
    updateListedPosts(queryClient, POST_KEYS.lists, (posts) =>
      applyPostMutations(posts, [mutation]),
    );
    queryClient.setQueriesData<Post | null>(
      { queryKey: POST_KEYS.details },
      (post) => post && applyMutation(post, mutation),
    );
  });
}

/** Puts `post` first in the feed and in its author's list. Readers remove a duplicate. */
export function prependListedPost(queryClient: QueryClient, post: Post): Promise<void> {
  return writeToCache(queryClient, POST_KEYS.all, () => {
    for (const listKey of [POST_KEYS.getList(), POST_KEYS.getList(post.userId)]) {
      updateListedPosts(queryClient, listKey, (posts, pageIndex) =>
        pageIndex === 0 ? [post, ...posts] : posts,
      );
    }
  });
}

/** Removes the post from the lists if `post` is null. */
export function replaceListedPost(
  queryClient: QueryClient,
  postId: string,
  post: Post | null,
): void {
  updateListedPosts(queryClient, POST_KEYS.lists, (posts) =>
    posts.flatMap((listedPost) => (listedPost.id === postId ? (post ?? []) : listedPost)),
  );
}

export function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<PostPages>({ queryKey: POST_KEYS.lists })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === postId);
}

function updateListedPosts(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updatePage: (posts: Post[], pageIndex: number) => Post[],
): void {
  queryClient.setQueriesData<PostPages>(
    { queryKey },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, items: updatePage(page.items, index) })),
      },
  );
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
    // A count that has moved past `previousCount` may already include the mutation.
    const { action, previousCount } = mutation;
    if (action === 'create' && post.commentCount <= previousCount) {
      return { ...post, commentCount: previousCount + 1 };
    }
    if (action === 'delete' && post.commentCount === previousCount) {
      return { ...post, commentCount: previousCount - 1 };
    }
  }
  return post;
}
