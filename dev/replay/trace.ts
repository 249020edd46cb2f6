import { workoutProfileSchema } from '@exerta/domain/schemas/profile';
import { activityTypeSchema } from '@exerta/domain/schemas/workout';
import { z } from 'zod';

const timedEventSchema = z.object({ elapsedSec: z.number() });
const optionalNumberSchema = z.number().nullable().default(null);

const traceEventSchema = z.discriminatedUnion('kind', [
  timedEventSchema.extend({ kind: z.literal('heartRate'), bpm: z.number() }),
  timedEventSchema.extend({
    kind: z.literal('location'),
    lat: z.number(),
    lon: z.number(),
    accuracyM: z.number(),
    speedMps: optionalNumberSchema,
    altitudeM: optionalNumberSchema,
  }),
  timedEventSchema.extend({ kind: z.literal('barometer'), altitudeM: z.number() }),
  timedEventSchema.extend({ kind: z.literal('steps'), stepCount: z.number() }),
  timedEventSchema.extend({ kind: z.enum(['pause', 'resume', 'lap', 'finish']) }),
]);
export type TraceEvent = z.infer<typeof traceEventSchema>;

/** The events that a phone received during one workout, in order of arrival. */
export const traceSchema = z.object({
  type: activityTypeSchema,
  indoor: z.boolean(),
  profile: workoutProfileSchema,
  events: z.array(traceEventSchema),
});
export type Trace = z.infer<typeof traceSchema>;
