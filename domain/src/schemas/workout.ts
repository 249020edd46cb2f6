import { z } from 'zod';

import { ACTIVITY_TYPES } from '../activity';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  pageQuerySchema,
} from './common';
import { workoutProfileSchema } from './profile';
import { timelineSchema } from './timeline';

export const activityTypeSchema = z.enum(ACTIVITY_TYPES);

/** `sensor` effort is measured. `gps` (recorded live) and `manual` effort is estimated. */
export const workoutSourceSchema = z.enum(['sensor', 'gps', 'manual']);
export type WorkoutSource = z.infer<typeof workoutSourceSchema>;

export const zoneValuesSchema = z.tuple([
  z.number(),
  z.number(),
  z.number(),
  z.number(),
  z.number(),
]);

export const workoutTitleSchema = createTextSchema('A title', 100);
export const workoutNotesSchema = createTextSchema('Notes', 2000);

/** The figures that `summarizeWorkout` derives from samples. */
const workoutSummarySchema = z.object({
  avgEffort: z.int(),
  maxEffort: z.int(),
  avgHr: z.int().nullable(),
  effortSec: z.int().describe('The sum of effort over all seconds.'),
  effortPoints: z.number(),
  zoneSec: zoneValuesSchema,
  calories: z.int(),
});
export type WorkoutSummary = z.infer<typeof workoutSummarySchema>;

export const workoutSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: activityTypeSchema,
  indoor: z.boolean(),
  source: workoutSourceSchema,
  status: z.literal('saved'),
  startedAt: instantSchema,
  endedAt: instantSchema.describe('The wall-clock end, including pauses.'),
  timeZone: z.string(),
  localDate: localDateSchema,
  durationSec: z.int(),
  distanceM: z.number().nullable(),
  steps: z.int().nullable(),
  elevGainM: z.number().nullable(),
  planStepId: idSchema.nullable(),
  title: z.string(),
  notes: z.string().nullable(),
  profile: workoutProfileSchema,
  ...workoutSummarySchema.shape,
});
export type Workout = z.infer<typeof workoutSchema>;

export const workoutDetailSchema = workoutSchema.extend(timelineSchema.shape);
export type WorkoutDetail = z.infer<typeof workoutDetailSchema>;

export const workoutUpdateSchema = z
  .object({
    title: workoutTitleSchema.min(1, 'Enter a title.'),
    notes: workoutNotesSchema.nullable(),
  })
  .partial();
export type WorkoutUpdate = z.infer<typeof workoutUpdateSchema>;

export const workoutListQuerySchema = pageQuerySchema.extend({
  type: activityTypeSchema.optional(),
  startDate: localDateSchema.optional(),
  endDate: localDateSchema.optional().describe('Inclusive.'),
});
export type WorkoutListQuery = z.infer<typeof workoutListQuerySchema>;

/** What the app needs to calculate this week's figures and the streak with unsynced changes. */
export const recentActivitySchema = z.object({
  startDate: localDateSchema.describe('Monday of last week.'),
  workouts: z.array(workoutSchema).describe('Every workout from `startDate` on, newest first.'),
  precedingDay: z
    .object({ localDate: localDateSchema, streakLength: z.int() })
    .nullable()
    .describe('The last date with a workout before `startDate`.'),
});
export type RecentActivity = z.infer<typeof recentActivitySchema>;
