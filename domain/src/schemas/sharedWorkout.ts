import { z } from 'zod';

import { sampleSchema, timelineSchema, type Sample } from './timeline';
import { workoutSchema } from './workout';

/** The only workout fields that other users receive. Heart rate and calories reveal the profile. */
export const sharedWorkoutSchema = workoutSchema.pick({
  id: true,
  userId: true,
  type: true,
  indoor: true,
  source: true,
  title: true,
  startedAt: true,
  durationSec: true,
  distanceM: true,
  steps: true,
  elevGainM: true,
  avgEffort: true,
  maxEffort: true,
  effortPoints: true,
  zoneSec: true,
});
export type SharedWorkout = z.infer<typeof sharedWorkoutSchema>;

/** A difference between two measured values, which can exceed the range of either. */
const offsetSchema = z.number().nullish();

/** On a shared route, `speedMps` replaces the cumulative `distanceM`. */
export type SharedSample = Sample & { speedMps?: number };

/** Its samples hold the route's shape centered on 0,0, never real coordinates. */
export const sharedWorkoutDetailSchema = sharedWorkoutSchema.extend({
  ...timelineSchema.shape,
  samples: z.array(
    sampleSchema.omit({ hr: true }).extend({
      lat: offsetSchema,
      lon: offsetSchema,
      altM: offsetSchema,
      speedMps: z.number().optional(),
    }),
  ),
});
export type SharedWorkoutDetail = z.infer<typeof sharedWorkoutDetailSchema>;
