import { getWeekStart, type LocalDate } from '../localDate';
import { roundTo, sumBy } from '../math';
import { addWeeks, filterByWeeks, listWeekStarts } from './weeks';
import type { AnalyzedWorkout } from './workoutMetrics';
import type { LoadStatus, LoadWeek, ReportSummary } from '../schemas/insightReport';
import { sumWorkouts } from '../workout/totals';

export const USUAL_LOAD_RATIO = { min: 0.8, max: 1.3 };

const SPIKE_LOAD_RATIO = 1.5;
/** Keeps a beginner's one extra walk from counting as a spike. */
const MIN_SPIKE_POINTS = 20;
const BASELINE_WEEK_COUNT = 4;
const MIN_ACTIVE_WEEK_COUNT = 2;
const CHART_WEEK_COUNT = 12;

interface ActiveWeekMeans {
  weekCount: number;
  trainingLoad: number;
  effortPoints: number;
}

export type WeekLoad = Pick<
  ReportSummary,
  'trainingLoad' | 'baselineLoad' | 'loadRatio' | 'loadStatus'
>;

/** Averages the weeks with a workout among the four that end with `lastWeekStart`. */
export function averageActiveWeeks(
  workouts: AnalyzedWorkout[],
  lastWeekStart: LocalDate,
): ActiveWeekMeans | null {
  const periodWorkouts = filterByWeeks(workouts, lastWeekStart, BASELINE_WEEK_COUNT);
  const weekCount = countActiveWeeks(periodWorkouts);
  if (weekCount === 0) return null;
  return {
    weekCount,
    trainingLoad: sumTrainingLoad(periodWorkouts) / weekCount,
    effortPoints: sumWorkouts(periodWorkouts).effortPoints / weekCount,
  };
}

export function calculateWeekLoad(workouts: AnalyzedWorkout[], weekStart: LocalDate): WeekLoad {
  const weekWorkouts = filterByWeeks(workouts, weekStart);
  const trainingLoad = sumTrainingLoad(weekWorkouts);
  const baseline = averageActiveWeeks(workouts, addWeeks(weekStart, -1));
  if (!baseline || baseline.weekCount < MIN_ACTIVE_WEEK_COUNT || baseline.trainingLoad === 0) {
    return { trainingLoad, baselineLoad: null, loadRatio: null, loadStatus: null };
  }

  // Thresholds apply to the rounded ratio, so that a status never contradicts the figure shown.
  const loadRatio = roundTo(trainingLoad / baseline.trainingLoad, 2);
  const extraPoints = sumWorkouts(weekWorkouts).effortPoints - baseline.effortPoints;
  const isSpike = loadRatio > SPIKE_LOAD_RATIO && extraPoints >= MIN_SPIKE_POINTS;
  return {
    trainingLoad,
    baselineLoad: baseline.trainingLoad,
    loadRatio,
    loadStatus: isSpike ? 'spike' : classifyLoadRatio(loadRatio),
  };
}

export function classifyLoadRatio(loadRatio: number): Exclude<LoadStatus, 'spike'> {
  if (loadRatio < USUAL_LOAD_RATIO.min) return 'below';
  return loadRatio > USUAL_LOAD_RATIO.max ? 'above' : 'within';
}

export function isAboveUsualRange(loadStatus: LoadStatus | null): boolean {
  return loadStatus === 'above' || loadStatus === 'spike';
}

/** Returns how many more active weeks must follow `weekStart` until a report has a load ratio. */
export function countMissingBaselineWeeks(
  workouts: AnalyzedWorkout[],
  weekStart: LocalDate,
): number {
  for (let addedWeekCount = 0; addedWeekCount < MIN_ACTIVE_WEEK_COUNT; addedWeekCount += 1) {
    // Each added week replaces the oldest week of the baseline.
    const keptWorkouts = filterByWeeks(workouts, weekStart, BASELINE_WEEK_COUNT - addedWeekCount);
    if (countActiveWeeks(keptWorkouts) + addedWeekCount >= MIN_ACTIVE_WEEK_COUNT) {
      return addedWeekCount + 1;
    }
  }
  return MIN_ACTIVE_WEEK_COUNT + 1;
}

/** Returns the bars of the load chart, which ends with `lastWeekStart`. */
export function listLoadWeeks(summaries: ReportSummary[], lastWeekStart: LocalDate): LoadWeek[] {
  const firstWeekStart = addWeeks(lastWeekStart, 1 - CHART_WEEK_COUNT);
  return listWeekStarts(firstWeekStart, lastWeekStart).map((weekStart) => {
    const summary = summaries.find((candidate) => candidate.weekStart === weekStart);
    return {
      weekStart,
      hasReport: summary !== undefined,
      trainingLoad: summary?.trainingLoad ?? 0,
      baselineLoad: summary?.baselineLoad ?? null,
      loadRatio: summary?.loadRatio ?? null,
      loadStatus: summary?.loadStatus ?? null,
    };
  });
}

function countActiveWeeks(workouts: AnalyzedWorkout[]): number {
  return new Set(workouts.map(({ localDate }) => getWeekStart(localDate))).size;
}

function sumTrainingLoad(workouts: AnalyzedWorkout[]): number {
  return sumBy(workouts, (workout) => workout.trainingLoad);
}
