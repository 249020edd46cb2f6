import { ACTIVITY_TYPES } from '../activity';
import { calculateEffortPoints } from '../effort';
import type { LocalDate } from '../localDate';
import { calculateDeltaPct } from './changes';
import { calculateCoverage } from './coverage';
import { calculateGuidelineProgress } from './guideline';
import { comparePeakEfforts } from './peakEfforts';
import { calculateNextTarget } from './target';
import type { TipInput } from './tips/tipRule';
import { checkFollowUp, selectTip } from './tips/tips';
import { averageActiveWeeks, countMissingBaselineWeeks, listLoadWeeks } from './trainingLoad';
import { analyzeWeek, LOOKBACK_WEEK_COUNT, type EarlierReport } from './weekAnalysis';
import type { AnalyzedWorkout } from './workoutMetrics';
import {
  reportWorkoutSchema,
  type ReportDetails,
  type ReportSummary,
  type WeeklyReport,
} from '../schemas/insightReport';
import { sumWorkouts } from '../workout/totals';

/**
 * Returns the report of each of `weekStarts`. `workouts` and `earlierReports` reach back
 * `LOOKBACK_WEEK_COUNT` weeks and reports before the first one. Every list is oldest first.
 */
export function buildReports(
  weekStarts: LocalDate[],
  workouts: AnalyzedWorkout[],
  earlierReports: EarlierReport[],
): WeeklyReport[] {
  const reports: WeeklyReport[] = [];
  for (const weekStart of weekStarts) {
    const recentReports = [...earlierReports, ...reports].slice(-LOOKBACK_WEEK_COUNT);
    reports.push(buildReport(weekStart, workouts, recentReports));
  }
  return reports;
}

function buildReport(
  weekStart: LocalDate,
  workouts: AnalyzedWorkout[],
  earlierReports: EarlierReport[],
): WeeklyReport {
  const analysis = analyzeWeek(weekStart, workouts, earlierReports.at(-1));
  const week = { ...analysis, followUp: checkFollowUp(analysis) };
  const earlierSummaries = earlierReports.map((report) => report.summary);
  const summary = buildSummary(week, earlierSummaries);
  return {
    summary,
    details: buildDetails(week, [...earlierSummaries, summary]),
    cumulativeStats: week.cumulativeStats,
  };
}

function buildSummary(week: TipInput, earlierSummaries: ReportSummary[]): ReportSummary {
  const { weekStart, totals, target } = week;
  const { effortPoints } = totals;
  const priorTotals = sumWorkouts(week.priorWeekWorkouts);
  const earlierTipCodes = earlierSummaries.map((summary) => summary.tipCode);
  const { rule, params } = selectTip(week, earlierTipCodes);
  return {
    weekStart,
    workouts: totals.workoutCount,
    minutes: Math.round(totals.durationSec / 60),
    effortPoints,
    priorEffortPoints: priorTotals.effortPoints,
    deltaPct: calculateDeltaPct(totals.effortSec, priorTotals.effortSec),
    zoneSec: totals.zoneSec,
    ...week.load,
    target,
    nextTarget: calculateNextTarget({
      effortPoints,
      target,
      meanPoints: averageActiveWeeks(week.recentWorkouts, weekStart)?.effortPoints ?? null,
      hasCautionTip: rule.caution !== undefined,
      isCappedAtWeekPoints: rule.caution?.capsTargetAtWeekPoints ?? false,
    }),
    tipCode: rule.code,
    tipParams: params,
  };
}

function buildDetails(week: TipInput, summaries: ReportSummary[]): ReportDetails {
  const { weekStart, workouts, recentWorkouts } = week;
  return {
    followUp: week.followUp,
    totals: week.totals,
    priorTotals: sumWorkouts(week.priorWeekWorkouts),
    activityTotals: sumByActivity(workouts),
    days: week.days,
    weekWorkouts: workouts.map((workout) =>
      reportWorkoutSchema.parse({
        ...workout,
        effortPoints: calculateEffortPoints(workout.effortSec),
      }),
    ),
    loadWeeks: listLoadWeeks(summaries, weekStart),
    missingBaselineWeekCount:
      week.load.loadRatio === null ? countMissingBaselineWeeks(recentWorkouts, weekStart) : 0,
    paceTrend: week.paceTrend,
    peakEfforts: comparePeakEfforts(recentWorkouts, weekStart),
    guideline: calculateGuidelineProgress(workouts),
    records: week.records,
    coverage: calculateCoverage(workouts),
  };
}

/** Returns the totals of each activity type in `workouts`, longest time first. */
function sumByActivity(workouts: AnalyzedWorkout[]): ReportDetails['activityTotals'] {
  return ACTIVITY_TYPES.map((type) => ({
    type,
    ...sumWorkouts(workouts.filter((workout) => workout.type === type)),
  }))
    .filter((totals) => totals.workoutCount > 0)
    .sort((first, second) => second.durationSec - first.durationSec);
}
