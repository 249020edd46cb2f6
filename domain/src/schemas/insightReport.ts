import { z } from 'zod';

import { idSchema, localDateSchema } from './common';
import { activityTypeSchema, workoutSchema, zoneValuesSchema } from './workout';

// The three parts of a weekly report. They are stored as JSON and parsed on every read, so a new
// field needs a `.default()`, and an existing field keeps its name and type.

const loadStatusSchema = z.enum(['below', 'within', 'above', 'spike']);
export type LoadStatus = z.infer<typeof loadStatusSchema>;

/** What the list of reports and the text of a tip need. */
export const reportSummarySchema = z.object({
  weekStart: localDateSchema,
  workouts: z.int(),
  minutes: z.int(),
  effortPoints: z.number(),
  priorEffortPoints: z.number(),
  deltaPct: z.number().nullable().describe('Null when the prior week has no points.'),
  zoneSec: zoneValuesSchema,
  trainingLoad: z.number(),
  baselineLoad: z.number().nullable(),
  loadRatio: z.number().nullable(),
  loadStatus: loadStatusSchema.nullable(),
  target: z.int().nullable().describe('The points that the prior report set for this week.'),
  nextTarget: z.int().nullable(),
  tipCode: z.string(),
  tipParams: z.unknown(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

const totalsSchema = z.object({
  workoutCount: z.int(),
  durationSec: z.int(),
  distanceM: z.number(),
  calories: z.int(),
  effortSec: z.int(),
  effortPoints: z.number(),
  zoneSec: zoneValuesSchema,
});

export const reportWorkoutSchema = workoutSchema.pick({
  id: true,
  type: true,
  source: true,
  localDate: true,
  durationSec: true,
  distanceM: true,
  avgEffort: true,
  effortPoints: true,
  zoneSec: true,
});

const reportDaySchema = z.object({
  localDate: localDateSchema,
  workoutCount: z.int(),
  effortPoints: z.number(),
  zonePoints: zoneValuesSchema,
  isHard: z.boolean(),
});
export type ReportDay = z.infer<typeof reportDaySchema>;

const loadWeekSchema = reportSummarySchema
  .pick({
    weekStart: true,
    trainingLoad: true,
    baselineLoad: true,
    loadRatio: true,
    loadStatus: true,
  })
  .extend({ hasReport: z.boolean() });
export type LoadWeek = z.infer<typeof loadWeekSchema>;

const paceTrendSchema = z.object({
  effort: z.int(),
  runs: z.array(z.object({ localDate: localDateSchema, paceSecPerKm: z.number() })),
  paceSecPerKm: z.number().nullable(),
  priorPaceSecPerKm: z.number().nullable(),
  missingRunCount: z.int().describe('The runs that the last four weeks lack for `paceSecPerKm`.'),
});
export type PaceTrend = z.infer<typeof paceTrendSchema>;

const peakEffortSchema = z.object({
  durationSec: z.int(),
  effort: z.int(),
  priorBestEffort: z.int().nullable(),
});
export type PeakEffort = z.infer<typeof peakEffortSchema>;

const guidelineProgressSchema = z.object({
  kind: z.enum(['activeMinutes', 'youthActiveMinutes', 'strengthDays']),
  value: z.int(),
  goal: z.int(),
});
export type GuidelineProgress = z.infer<typeof guidelineProgressSchema>;

export const personalRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('week'), points: z.int(), priorBestPoints: z.int() }),
  z.object({
    kind: z.literal('distance'),
    workoutId: idSchema,
    type: activityTypeSchema,
    localDate: localDateSchema,
    distanceM: z.number(),
    priorBestDistanceM: z.number(),
  }),
]);
export type PersonalRecord = z.infer<typeof personalRecordSchema>;

const followUpSchema = z.object({ tipCode: z.string(), isCleared: z.boolean() });
export type FollowUp = z.infer<typeof followUpSchema>;

/** What the report's cards show. */
export const reportDetailsSchema = z.object({
  followUp: followUpSchema.nullable(),
  totals: totalsSchema,
  priorTotals: totalsSchema,
  activityTotals: z.array(totalsSchema.extend({ type: activityTypeSchema })),
  days: z.array(reportDaySchema),
  weekWorkouts: z.array(reportWorkoutSchema),
  loadWeeks: z.array(loadWeekSchema),
  missingBaselineWeekCount: z.int(),
  paceTrend: paceTrendSchema.nullable(),
  peakEfforts: z.array(peakEffortSchema),
  guideline: guidelineProgressSchema.nullable(),
  records: z.array(personalRecordSchema),
  coverage: z.object({ measuredSec: z.int(), estimatedSec: z.int(), noSignalSec: z.int() }),
});
export type ReportDetails = z.infer<typeof reportDetailsSchema>;

/** All-time figures through the end of the week, so that no report reads the whole history. */
export const cumulativeStatsSchema = z.object({
  lastWorkoutDate: localDateSchema.nullable(),
  bestWeekPoints: z.int(),
  bestDistancesM: z.partialRecord(activityTypeSchema, z.number()),
  activeWeekStreak: z.int(),
  targetStreak: z.int(),
});
export type CumulativeStats = z.infer<typeof cumulativeStatsSchema>;

export interface WeeklyReport {
  summary: ReportSummary;
  details: ReportDetails;
  cumulativeStats: CumulativeStats;
}
