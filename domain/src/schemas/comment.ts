import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from './common';
import { publicUserSchema } from './publicUser';

export const commentTextSchema = createTextSchema('A comment', 500).min(1, 'Write a comment.');

export const newCommentSchema = z.object({ id: idSchema, text: commentTextSchema });
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  userId: idSchema,
  author: publicUserSchema,
  text: z.string(),
  createdAt: instantSchema,
});
export type Comment = z.infer<typeof commentSchema>;
