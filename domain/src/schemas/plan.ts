import { z } from 'zod';

import { emailSchema } from './auth';
import { createTextSchema, idSchema, instantSchema } from './common';
import { effortSchema, MAX_WORKOUT_SEC } from './timeline';

/** A step with `durationSec` ends by itself; any other ends when the user says so. */
const planStepSchema = z.object({
  id: idSchema,
  name: z.string(),
  durationSec: z.int().nullable(),
  reps: z.int().nullable(),
  targetLow: effortSchema,
  targetHigh: effortSchema,
});
export type PlanStep = z.infer<typeof planStepSchema>;

export const planSchema = z.object({
  id: idSchema,
  title: z.string(),
  steps: z.array(planStepSchema),
});
export type Plan = z.infer<typeof planSchema>;

const planStepInputSchema = planStepSchema
  .extend({
    id: idSchema.optional(),
    name: createTextSchema('A step’s name', 100).min(1, 'A step needs a name.'),
    durationSec: z
      .int('A timed step lasts 1 second to 24 hours, in whole seconds.')
      .min(1)
      .max(MAX_WORKOUT_SEC)
      .nullable()
      .default(null),
    reps: z.int('A step has 1 to 1,000 reps.').min(1).max(1000).nullable().default(null),
  })
  .refine((step) => step.targetLow <= step.targetHigh, {
    path: ['targetLow'],
    error: 'A target range cannot start above its end.',
  });
export type PlanStepInput = z.infer<typeof planStepInputSchema>;

export const planInputSchema = z.object({
  title: createTextSchema('The title', 100).min(1, 'A plan needs a title.'),
  steps: z
    .array(planStepInputSchema, 'A plan has 1 to 200 steps.')
    .min(1)
    .max(200)
    .refine(hasUniqueIds, 'Two steps cannot have the same ID.'),
});
export type PlanInput = z.infer<typeof planInputSchema>;

export const planGrantInputSchema = z.object({ email: emailSchema });

export const planGrantSchema = z.object({
  planId: idSchema,
  email: z.string(),
  grantedAt: instantSchema,
});
export type PlanGrant = z.infer<typeof planGrantSchema>;

function hasUniqueIds(steps: PlanStepInput[]): boolean {
  const ids = steps.flatMap((step) => step.id ?? []);
  return new Set(ids).size === ids.length;
}
