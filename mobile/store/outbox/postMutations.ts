import type { Post } from '@exerta/domain/schemas/post';

import { ignoreNotFound } from '@/api/errors';
import { createPost, deletePost, isPhotoUnavailableError, setLike } from '@/api/posts';
import type { StoredPhoto } from '@/services/photos';

import type { Account } from '../account';
import { applyToCachedPosts, prependListedPost } from './postCache';
import { deleteStoredPhotos, removePhotoUrls, uploadPhotos } from './postPhotos';

const MAX_QUOTE_LENGTH = 40;

export type PostMutation = { resource: 'post'; postId: string } & (
  | { action: 'create'; post: Post; photos: StoredPhoto[] }
  | { action: 'delete' }
  | { action: 'setLike'; isLiked: boolean }
);

export function enqueuePostCreate(
  { outbox }: Account,
  post: Post,
  photos: StoredPhoto[],
): Promise<void> {
  return outbox.enqueueMutation({
    mutation: { resource: 'post', action: 'create', postId: post.id, post, photos },
    description: post.text === '' ? `Your ${post.kind} post` : `Post ${quoteText(post.text)}`,
    entityId: post.id,
    isCreate: true,
    parentIds: post.workoutId === null ? [] : [post.workoutId],
  });
}

export function enqueuePostDelete({ outbox }: Account, postId: string): Promise<void> {
  return outbox.enqueueDelete({
    mutation: { resource: 'post', action: 'delete', postId },
    description: 'Deleting a post',
    entityId: postId,
    parentIds: [],
  });
}

export function enqueueLike({ outbox }: Account, post: Post, isLiked: boolean): Promise<void> {
  return outbox.enqueueMutation({
    mutation: { resource: 'post', action: 'setLike', postId: post.id, isLiked },
    description: `${isLiked ? 'Liking' : 'Unliking'} a post by ${post.author.displayName}`,
    entityId: getLikeEntityId(post.id),
    isCreate: false,
    parentIds: [post.id],
  });
}

/** A like is an entity of its own, so that a waiting like does not mark its post as unsent. */
export function getLikeEntityId(postId: string): string {
  return `${postId}/like`;
}

/** Returns the start of `text` in quotes, for the description of an outbox item. */
export function quoteText(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_QUOTE_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTE_LENGTH).join('')}${ellipsis}”`;
}

export async function sendPostMutation(account: Account, mutation: PostMutation): Promise<void> {
  const { api, queryClient } = account;
  switch (mutation.action) {
    case 'create':
      return sendPost(account, mutation.post, mutation.photos);
    case 'delete':
      await deletePost(api, mutation.postId).catch(ignoreNotFound);
      break;
    case 'setLike':
      await setLike(api, mutation.postId, mutation.isLiked).catch(ignoreNotFound);
      break;
  }
  await applyToCachedPosts(queryClient, mutation);
}

export async function discardPostMutation(account: Account, mutation: PostMutation): Promise<void> {
  if (mutation.action === 'create') await deleteStoredPhotos(account, mutation.photos);
}

async function sendPost(account: Account, post: Post, photos: StoredPhoto[]): Promise<void> {
  const savedPost = await uploadPost(account, post, photos).catch(async (error: unknown) => {
    if (!isPhotoUnavailableError(error)) throw error;
    // The URLs from an earlier attempt have expired.
    await removePhotoUrls(account, photos);
    return uploadPost(account, post, photos);
  });
  await prependListedPost(account.queryClient, savedPost);
  await deleteStoredPhotos(account, photos);
}

async function uploadPost(
  account: Account,
  { id, kind, text, workoutId }: Post,
  photos: StoredPhoto[],
): Promise<Post> {
  const photoUrls = await uploadPhotos(account, photos);
  return createPost(account.api, { id, kind, text, workoutId, photoUrls });
}
