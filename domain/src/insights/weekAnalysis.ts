import type { LocalDate } from '../localDate';
import { listReportDays } from './days';
import { calculatePaceTrend } from './paceTrend';
import { listRecords, updatePersonalBests } from './records';
import { isTargetMet } from './target';
import { calculateWeekLoad, type WeekLoad } from './trainingLoad';
import { addWeeks, filterByWeeks } from './weeks';
import type { AnalyzedWorkout } from './workoutMetrics';
import type {
  CumulativeStats,
  PaceTrend,
  PersonalRecord,
  ReportDay,
  ReportSummary,
  WeeklyReport,
} from '../schemas/insightReport';
import { sumWorkouts, type WorkoutTotals } from '../workout/totals';

/** A report reads the workouts of this many earlier weeks, and at most as many earlier reports. */
export const LOOKBACK_WEEK_COUNT = 12;

const INITIAL_STATS: CumulativeStats = {
  lastWorkoutDate: null,
  bestWeekPoints: 0,
  bestDistancesM: {},
  activeWeekStreak: 0,
  targetStreak: 0,
};

export type EarlierReport = Omit<WeeklyReport, 'details'>;

/** Everything about a week that is known before its tip is chosen. Lists are oldest first. */
export interface WeekAnalysis {
  weekStart: LocalDate;
  workouts: AnalyzedWorkout[];
  priorWeekWorkouts: AnalyzedWorkout[];
  /** The workouts of this week and of the `LOOKBACK_WEEK_COUNT` weeks before it. */
  recentWorkouts: AnalyzedWorkout[];
  /** Null when the prior week has no report, which happens only before sign-up. */
  priorSummary: ReportSummary | null;
  totals: WorkoutTotals;
  load: WeekLoad;
  target: number | null;
  days: ReportDay[];
  paceTrend: PaceTrend | null;
  records: PersonalRecord[];
  /** As of the start of the week. */
  priorStats: CumulativeStats;
  /** As of the end of the week. */
  cumulativeStats: CumulativeStats;
}

export function analyzeWeek(
  weekStart: LocalDate,
  allWorkouts: AnalyzedWorkout[],
  latestReport: EarlierReport | undefined,
): WeekAnalysis {
  const priorWeekStart = addWeeks(weekStart, -1);
  const recentWorkouts = filterByWeeks(allWorkouts, weekStart, LOOKBACK_WEEK_COUNT + 1);
  const workouts = filterByWeeks(recentWorkouts, weekStart);
  const totals = sumWorkouts(workouts);
  const priorStats = latestReport?.cumulativeStats ?? INITIAL_STATS;
  const priorSummary =
    latestReport?.summary.weekStart === priorWeekStart ? latestReport.summary : null;
  const target = priorSummary?.nextTarget ?? null;
  const priorActiveWeekStreak = priorSummary ? priorStats.activeWeekStreak : 0;

  return {
    weekStart,
    workouts,
    priorWeekWorkouts: filterByWeeks(recentWorkouts, priorWeekStart),
    recentWorkouts,
    priorSummary,
    totals,
    load: calculateWeekLoad(recentWorkouts, weekStart),
    target,
    days: listReportDays(workouts, weekStart),
    paceTrend: calculatePaceTrend(recentWorkouts, weekStart),
    records: listRecords(workouts, priorStats),
    priorStats,
    cumulativeStats: {
      ...updatePersonalBests(workouts, priorStats),
      lastWorkoutDate: workouts.at(-1)?.localDate ?? priorStats.lastWorkoutDate,
      activeWeekStreak: workouts.length > 0 ? priorActiveWeekStreak + 1 : 0,
      targetStreak: isTargetMet({ ...totals, target }) ? priorStats.targetStreak + 1 : 0,
    },
  };
}
