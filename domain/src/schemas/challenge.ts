import { z } from 'zod';

import { DAY_MS, MINUTE_MS } from '../clock';
import { createTextSchema, idSchema, instantSchema, pageQuerySchema } from './common';
import { publicUserSchema } from './publicUser';
import { effortSchema } from './timeline';

const MAX_DAY_COUNT = 31;

/** The time from `startsAt` up to, and not including, `endsAt`. */
export interface ChallengeWindow {
  startsAt: string;
  endsAt: string;
}

/** What a participant has to do. */
export interface ChallengeGoal extends ChallengeWindow {
  minEffort: number;
  targetMinutes: number;
}

export const challengeCreateSchema = z
  .object({
    id: idSchema,
    title: createTextSchema('A title', 100).min(1, 'Enter a title.'),
    minEffort: effortSchema,
    targetMinutes: z
      .int('Enter the minutes in digits only, such as 60.')
      .min(1, 'A challenge needs at least 1 minute.'),
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .refine((challenge) => getWindowDurationMs(challenge) > 0, {
    path: ['endsAt'],
    error: 'A challenge must end after it starts.',
  })
  .refine((challenge) => getWindowDurationMs(challenge) <= MAX_DAY_COUNT * DAY_MS, {
    path: ['endsAt'],
    error: `A challenge can last at most ${MAX_DAY_COUNT} days.`,
  })
  .refine((challenge) => challenge.targetMinutes * MINUTE_MS <= getWindowDurationMs(challenge), {
    path: ['targetMinutes'],
    error: 'That is more minutes than the challenge lasts.',
  });
export type ChallengeCreate = z.infer<typeof challengeCreateSchema>;

export const challengeEntrySchema = z.object({
  challengeId: idSchema,
  userId: idSchema,
  progressSec: z.int(),
  progressMin: z.number().describe('`progressSec` / 60, not rounded.'),
  completedAt: instantSchema.nullable().describe('The end of the workout that reached the target.'),
});
export type ChallengeEntry = z.infer<typeof challengeEntrySchema>;

export const challengeSchema = z.object({
  id: idSchema,
  title: z.string(),
  minEffort: z.int(),
  targetMinutes: z.int(),
  startsAt: instantSchema,
  endsAt: instantSchema.describe('Exclusive.'),
  isPublic: z.boolean(),
  creator: publicUserSchema
    .nullable()
    .describe('Null for a public challenge, and for a creator who is blocked or deleted.'),
  entry: challengeEntrySchema.nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;

export const participantSchema = challengeEntrySchema.extend({ user: publicUserSchema });
export type Participant = z.infer<typeof participantSchema>;

const challengeStatusSchema = z.enum(['current', 'completed', 'expired']);
export type ChallengeStatus = z.infer<typeof challengeStatusSchema>;

export const challengeListQuerySchema = pageQuerySchema.extend({
  status: challengeStatusSchema
    .optional()
    .describe('`current` has not ended. `expired` ended while the caller’s entry was incomplete.'),
});
export type ChallengeListQuery = z.infer<typeof challengeListQuerySchema>;

function getWindowDurationMs({ startsAt, endsAt }: ChallengeWindow): number {
  return Date.parse(endsAt) - Date.parse(startsAt);
}
