import { z } from 'zod';

import { BADGE_CODES } from '../badges';
import { idSchema, instantSchema } from './common';

export const badgeCodeSchema = z.enum(BADGE_CODES);

export const badgeSchema = z.object({
  code: badgeCodeSchema,
  name: z.string(),
  rule: z.string(),
  earnedAt: instantSchema.nullable().describe('The end of the workout that earned the badge.'),
  progress: z
    .object({ fraction: z.number(), text: z.string() })
    .nullable()
    .describe('Null once the badge is earned.'),
});
export type Badge = z.infer<typeof badgeSchema>;

/** The badges earned and the challenges completed in a period, each oldest first. */
export const achievementsSchema = z.object({
  badges: z.array(badgeSchema.pick({ code: true, name: true })),
  challenges: z.array(z.object({ id: idSchema, title: z.string() })),
});
export type Achievements = z.infer<typeof achievementsSchema>;
