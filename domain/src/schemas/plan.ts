import { z } from 'zod';

import { idSchema } from './common';
import { effortSchema } from './timeline';

/** A step with `durationSec` ends by itself; any other ends when the user says so. */
export const planStepSchema = z.object({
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
