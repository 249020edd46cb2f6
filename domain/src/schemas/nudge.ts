import { z } from 'zod';

import { idSchema, instantSchema, localDateSchema } from './common';

export const nudgeCreateSchema = z.object({ id: idSchema, toId: idSchema });
export type NudgeCreate = z.infer<typeof nudgeCreateSchema>;

export const nudgeSchema = nudgeCreateSchema.extend({
  fromId: idSchema,
  sentAt: instantSchema,
  localDate: localDateSchema.describe('The sender’s date, to which the daily limit applies.'),
});
export type Nudge = z.infer<typeof nudgeSchema>;

export const todayNudgesSchema = z.object({ nudges: z.array(nudgeSchema) });
export type TodayNudges = z.infer<typeof todayNudgesSchema>;
