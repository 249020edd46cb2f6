import { errorSchema, type Page } from '@exerta/domain/schemas/common';
import type { NewContentReport } from '@exerta/domain/schemas/contentReport';
import { PHOTO_UNAVAILABLE_CODE, uploadedPhotoSchema } from '@exerta/domain/schemas/photo';
import {
  postSchema,
  type NewPost,
  type Post,
  type PostListQuery,
} from '@exerta/domain/schemas/post';
import { isAxiosError } from 'axios';

import { postUpload, type ApiClient } from './client';

export const POST_KEYS = {
  all: ['posts'],
  lists: ['posts', 'list'],
  details: ['posts', 'detail'],
  getList: (authorId?: string) => ['posts', 'list', authorId ?? 'feed'],
  getDetail: (postId: string) => ['posts', 'detail', postId],
  getComments: (postId: string) => ['posts', 'comments', postId],
} as const;

export async function fetchPosts(
  api: ApiClient,
  params: Partial<PostListQuery>,
): Promise<Page<Post>> {
  return (await api.get<Page<Post>>('/posts', { params })).data;
}

export async function fetchPost(api: ApiClient, postId: string): Promise<Post> {
  return (await api.get<Post>(`/posts/${postId}`)).data;
}

export async function createPost(api: ApiClient, post: NewPost): Promise<Post> {
  // The phone's copy is deleted after this, so a 200 from a proxy must not pass for the server's.
  return postSchema.parse((await api.post('/posts', post)).data);
}

export async function deletePost(api: ApiClient, postId: string): Promise<void> {
  await api.delete(`/posts/${postId}`);
}

export async function setLike(api: ApiClient, postId: string, isLiked: boolean): Promise<void> {
  const url = `/posts/${postId}/likes`;
  await (isLiked ? api.post(url, {}) : api.delete(url));
}

/** Returns the photo's URL, which expires unless a post uses it. */
export async function uploadPhoto(api: ApiClient, form: FormData): Promise<string> {
  return uploadedPhotoSchema.parse(await postUpload(api, '/media', form)).url;
}

export function isPhotoUnavailableError(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  return errorSchema.safeParse(error.response?.data).data?.code === PHOTO_UNAVAILABLE_CODE;
}

export async function reportContent(api: ApiClient, report: NewContentReport): Promise<void> {
  await api.post('/reports', report);
}
