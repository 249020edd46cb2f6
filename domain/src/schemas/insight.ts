import { z } from 'zod';

import { achievementsSchema } from './badge';
import { idSchema, localDateSchema } from './common';
import { reportDetailsSchema, reportSummarySchema, reportWorkoutSchema } from './insightReport';

export const insightParamsSchema = z.object({ weekStart: localDateSchema });

export const insightSchema = z.object({
  id: idSchema,
  userId: idSchema,
  ...reportSummarySchema.omit({ tipParams: true }).shape,
  tipTitle: z.string(),
  tip: z.string(),
  isRead: z.boolean(),
  isStale: z.boolean().describe('A workout changed, and the report is about to be regenerated.'),
});
export type Insight = z.infer<typeof insightSchema>;

const titledWorkoutSchema = reportWorkoutSchema.extend({ title: z.string() });
export type TitledWorkout = z.infer<typeof titledWorkoutSchema>;

export const insightDetailSchema = insightSchema.extend({
  ...reportDetailsSchema.shape,
  weekWorkouts: z.array(titledWorkoutSchema),
  followUp: z.object({ isCleared: z.boolean(), text: z.string() }).nullable(),
  achievements: achievementsSchema,
  previousWeekStart: localDateSchema.nullable(),
  nextWeekStart: localDateSchema.nullable(),
});
export type InsightDetail = z.infer<typeof insightDetailSchema>;
