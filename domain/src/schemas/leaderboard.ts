import { z } from 'zod';

import { localDateSchema, pageQuerySchema } from './common';
import { publicUserSchema } from './publicUser';

export const leaderboardQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['friends', 'global']).default('friends'),
});
export type LeaderboardScope = z.infer<typeof leaderboardQuerySchema>['scope'];

const standingSchema = z.object({
  rank: z.int().nullable().describe('Null without points. Ties share a rank.'),
  effortPoints: z.number().describe('Estimated workouts count half.'),
});
export type Standing = z.infer<typeof standingSchema>;

const leaderboardEntrySchema = standingSchema.extend({ user: publicUserSchema });
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

export const leaderboardSchema = z.object({
  localDate: localDateSchema.describe('The caller’s current date.'),
  currentUser: standingSchema,
  followingCount: z.int().describe('How many people the caller follows.'),
  items: z.array(leaderboardEntrySchema),
  nextCursor: z.string().nullable(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
