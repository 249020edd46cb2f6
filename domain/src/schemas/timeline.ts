import { z } from 'zod';

import { VALID_HEART_RATE } from '../effort';

export const MIN_WORKOUT_SEC = 60;
export const MAX_WORKOUT_SEC = 24 * 3600;
export const MAX_LAP_COUNT = 1000;
export const MAX_DISTANCE_M = 5_000_000;
export const MAX_STEP_COUNT = 1_000_000;

export const effortSchema = z.int().min(0).max(100);
export const distanceMSchema = z.number().min(0).max(MAX_DISTANCE_M);
export const stepCountSchema = z.int().min(0).max(MAX_STEP_COUNT);

/** Active seconds since the start of a workout; pauses do not count. */
const activeSecondSchema = z.int().min(0).max(MAX_WORKOUT_SEC);

/** One active second. `steps` and `distanceM` are cumulative through the end of that second. */
export const sampleSchema = z.object({
  t: activeSecondSchema,
  hr: z.int().min(VALID_HEART_RATE.min).max(VALID_HEART_RATE.max).nullish(),
  effort: effortSchema.nullable(),
  lat: z.number().min(-90).max(90).nullish(),
  lon: z.number().min(-180).max(180).nullish(),
  altM: z.number().min(-100_000).max(100_000).nullish(),
  steps: stepCountSchema.nullish(),
  distanceM: distanceMSchema.nullish(),
});
export type Sample = z.infer<typeof sampleSchema>;

/** Covers the samples with `startT` ≤ `t` < `endT`. `index` starts at 0. */
const lapSchema = z.object({
  index: z.int().min(0).max(MAX_LAP_COUNT),
  startT: activeSecondSchema,
  endT: activeSecondSchema,
});
export type Lap = z.infer<typeof lapSchema>;

/** Wall-clock seconds that passed between the samples `t` − 1 and `t`. */
const pauseSchema = z.object({ t: activeSecondSchema, durationSec: z.number().min(0) });
export type Pause = z.infer<typeof pauseSchema>;

/** The inclusive effort range to hold for the samples with `startT` ≤ `t` < `endT`. */
const targetIntervalSchema = z.object({
  startT: activeSecondSchema,
  endT: activeSecondSchema,
  targetLow: effortSchema,
  targetHigh: effortSchema,
});
export type TargetInterval = z.infer<typeof targetIntervalSchema>;

/** Everything in a workout that varies over time. */
export const timelineSchema = z.object({
  samples: z.array(sampleSchema).max(MAX_WORKOUT_SEC),
  laps: z.array(lapSchema).max(MAX_LAP_COUNT, 'A workout can have at most 1,000 laps.'),
  pauses: z.array(pauseSchema).max(MAX_WORKOUT_SEC),
  targets: z.array(targetIntervalSchema).max(MAX_LAP_COUNT),
});
export type Timeline = z.infer<typeof timelineSchema>;
