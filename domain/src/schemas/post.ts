import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema, pageQuerySchema } from './common';
import { publicUserSchema } from './publicUser';
import { sharedWorkoutSchema } from './sharedWorkout';
import { routeShapeSchema } from '../workout/routeShape';

export const MAX_POST_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 4;
export const TOO_MANY_PHOTOS_MESSAGE = `A post can have at most ${MAX_PHOTO_COUNT} photos.`;

const postKindSchema = z.enum(['workout', 'photo', 'status', 'question']);
export type PostKind = z.infer<typeof postKindSchema>;

export const postTextSchema = createTextSchema('A post', MAX_POST_LENGTH);

interface PostContent {
  text: string;
  photos: unknown[];
  workoutId: string | null;
}

export function selectPostKind({
  isQuestion,
  photos,
  workoutId,
}: PostContent & { isQuestion: boolean }): PostKind {
  if (isQuestion) return 'question';
  if (workoutId !== null) return 'workout';
  return photos.length > 0 ? 'photo' : 'status';
}

/** Returns the message for a post that lacks what its `kind` needs, or null for a complete one. */
export function describeMissingContent(
  kind: PostKind,
  { text, photos, workoutId }: PostContent,
): string | null {
  switch (kind) {
    case 'workout':
      return workoutId === null ? 'Choose a workout to share.' : null;
    case 'photo':
      return photos.length === 0 ? 'Add a photo to share.' : null;
    case 'question':
      return text === '' ? 'Write your question.' : null;
    case 'status':
      return text === '' ? 'Write something, or add a photo or a workout.' : null;
  }
}

export const newPostSchema = z
  .object({
    id: idSchema,
    kind: postKindSchema,
    text: postTextSchema.default(''),
    photoUrls: z.array(z.string()).max(MAX_PHOTO_COUNT, TOO_MANY_PHOTOS_MESSAGE).default([]),
    workoutId: idSchema.nullable().default(null),
  })
  .superRefine(({ kind, text, photoUrls, workoutId }, context) => {
    const message = describeMissingContent(kind, { text, photos: photoUrls, workoutId });
    if (message !== null) context.addIssue(message);
  });
export type NewPost = z.infer<typeof newPostSchema>;

export const postSchema = z.object({
  id: idSchema,
  userId: idSchema,
  author: publicUserSchema,
  kind: postKindSchema,
  text: z.string(),
  photoUrls: z.array(z.string()),
  firstPhotoAspectRatio: z.number().nullable().describe('Width divided by height.'),
  workoutId: idSchema.nullable(),
  workout: sharedWorkoutSchema.nullable(),
  routeShape: routeShapeSchema.nullable(),
  createdAt: instantSchema,
  likeCount: z.int(),
  isLiked: z.boolean().describe('Whether the caller likes the post.'),
  commentCount: z.int().describe('Counts the comments that the caller can see.'),
});
export type Post = z.infer<typeof postSchema>;

export const postListQuerySchema = pageQuerySchema.extend({
  authorId: idSchema.optional().describe('Lists the posts of one person instead of the feed.'),
});
export type PostListQuery = z.infer<typeof postListQuerySchema>;
