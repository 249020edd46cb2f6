import { z } from 'zod';

import { idSchema, instantSchema, timeZoneSchema } from './common';
import { workoutProfileSchema } from './profile';
import {
  distanceMSchema,
  effortSchema,
  MAX_WORKOUT_SEC,
  MIN_WORKOUT_SEC,
  stepCountSchema,
  timelineSchema,
} from './timeline';
import {
  activityTypeSchema,
  workoutNotesSchema,
  workoutSourceSchema,
  workoutTitleSchema,
} from './workout';

export const EARLIEST_START_MS = Date.UTC(2000, 0, 1);

export const WORKOUT_TOO_SHORT_MESSAGE =
  'This workout is too short to save. Workouts need at least a minute.';

export const workoutDurationSchema = z
  .int()
  .min(MIN_WORKOUT_SEC, WORKOUT_TOO_SHORT_MESSAGE)
  .max(MAX_WORKOUT_SEC, 'This workout is too long to save. Workouts can last at most 24 hours.');

export const workoutStartSchema = instantSchema.refine(
  (startedAt) => Date.parse(startedAt) >= EARLIEST_START_MS,
  'A workout must start in the year 2000 or later.',
);

const uploadFieldsSchema = z.object({
  id: idSchema,
  type: activityTypeSchema,
  indoor: z.boolean(),
  source: workoutSourceSchema,
  startedAt: workoutStartSchema,
  timeZone: timeZoneSchema,
  durationSec: workoutDurationSchema,
  profile: workoutProfileSchema,
  title: workoutTitleSchema.nullish(),
  notes: workoutNotesSchema.nullish(),
  planStepId: idSchema.nullish(),
  estimatedEffort: effortSchema.nullish(),
  distanceM: distanceMSchema.nullish(),
  steps: stepCountSchema.nullish(),
  elevGainM: distanceMSchema.nullish(),
  ...timelineSchema.partial().shape,
});

/** The body of `POST /workouts`. */
export type WorkoutUpload = z.infer<typeof uploadFieldsSchema>;

export const workoutUploadSchema = uploadFieldsSchema
  .refine(hasEffort, 'This workout has no effort. Record a heart rate or choose an estimate.')
  .refine(hasOneSamplePerSecond, {
    path: ['samples'],
    error: 'This recording does not have one reading for each second of the workout.',
  })
  .refine(hasIntervalsWithinDuration, 'A lap, pause or target lies outside this workout.');

function hasEffort({ source, samples = [], estimatedEffort }: WorkoutUpload): boolean {
  return source === 'sensor'
    ? samples.some((sample) => sample.effort !== null)
    : typeof estimatedEffort === 'number';
}

function hasOneSamplePerSecond({ samples = [], durationSec }: WorkoutUpload): boolean {
  if (samples.length === 0) return true;
  return samples.length === durationSec && samples.every((sample, index) => sample.t === index);
}

function hasIntervalsWithinDuration(upload: WorkoutUpload): boolean {
  const { laps = [], targets = [], pauses = [], durationSec } = upload;
  return (
    [...laps, ...targets].every(({ startT, endT }) => startT <= endT && endT <= durationSec) &&
    pauses.every(({ t }) => t <= durationSec)
  );
}
