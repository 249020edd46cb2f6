import { z } from 'zod';

import { idSchema, instantSchema } from './common';
import { publicUserSchema } from './publicUser';

const reportReasonSchema = z.enum(['spam', 'harassment', 'inappropriate', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const newContentReportSchema = z.object({
  postId: idSchema,
  commentId: idSchema.nullable().default(null).describe('Reports a comment instead of its post.'),
  reason: reportReasonSchema,
});
export type NewContentReport = z.infer<typeof newContentReportSchema>;

/** A report with the post or comment that it is about, as a moderator sees it. */
export const contentReportSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  reason: reportReasonSchema,
  createdAt: instantSchema,
  postId: idSchema,
  commentId: idSchema.nullable(),
  author: publicUserSchema,
  text: z.string(),
  photoUrls: z.array(z.string()),
});
export type ContentReport = z.infer<typeof contentReportSchema>;
