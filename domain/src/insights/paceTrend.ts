import { addDays, type LocalDate } from '../localDate';
import { calculateMedian, calculateSum } from '../math';
import { addWeeks, filterByWeeks } from './weeks';
import { hasDistance, type AnalyzedWorkout, type WorkoutWithDistance } from './workoutMetrics';
import type { PaceTrend } from '../schemas/insightReport';
import { isEstimated } from '../workout/timeline';

const TREND_WEEK_COUNT = 12;
const WINDOW_WEEK_COUNT = 4;
const MIN_WINDOW_RUN_COUNT = 3;
const MIN_RUN_SEC = 20 * 60;
const MIN_MEASURED_FRACTION = 0.9;
const MAX_CLIMB_M_PER_KM = 15;
const EFFORT_TOLERANCE = 3;
const MIN_CHANGE_FRACTION = 0.05;

/** Four weeks, from `startDate` through `endDate`, and their median pace. */
interface PaceWindow {
  startDate: LocalDate;
  endDate: LocalDate;
  paceSecPerKm: number;
}

/**
 * Returns null for a user without comparable runs. Runs are selected by effort, because scaling
 * pace by effort would make easier running look faster.
 */
export function calculatePaceTrend(
  workouts: AnalyzedWorkout[],
  weekStart: LocalDate,
): PaceTrend | null {
  const candidates = filterByWeeks(workouts, weekStart, TREND_WEEK_COUNT)
    .filter(hasDistance)
    .filter(isComparableRun);
  const medianEffort = calculateMedian(candidates.map((run) => run.avgEffort));
  if (medianEffort === null) return null;

  const runs = candidates
    .filter((run) => Math.abs(run.avgEffort - medianEffort) <= EFFORT_TOLERANCE)
    .map((run) => ({
      localDate: run.localDate,
      paceSecPerKm: run.durationSec / getDistanceKm(run),
    }));
  const recentRuns = filterByWeeks(runs, weekStart, WINDOW_WEEK_COUNT);
  const priorRuns = filterByWeeks(runs, addWeeks(weekStart, -WINDOW_WEEK_COUNT), WINDOW_WEEK_COUNT);
  return {
    effort: Math.round(medianEffort),
    runs,
    paceSecPerKm: calculateWindowPace(recentRuns),
    priorPaceSecPerKm: calculateWindowPace(priorRuns),
    missingRunCount: Math.max(0, MIN_WINDOW_RUN_COUNT - recentRuns.length),
  };
}

/** Returns the windows that have a pace in the report of `weekStart`, oldest first. */
export function listPaceWindows(trend: PaceTrend, weekStart: LocalDate): PaceWindow[] {
  return [
    buildPaceWindow(addWeeks(weekStart, -WINDOW_WEEK_COUNT), trend.priorPaceSecPerKm),
    buildPaceWindow(weekStart, trend.paceSecPerKm),
  ].filter((paceWindow) => paceWindow !== null);
}

/** Weather and terrain move pace by a few percent, so a smaller change counts as `steady`. */
export function classifyPaceChange(
  paceSecPerKm: number,
  priorPaceSecPerKm: number,
): 'faster' | 'slower' | 'steady' {
  const changeFraction = (paceSecPerKm - priorPaceSecPerKm) / priorPaceSecPerKm;
  if (Math.abs(changeFraction) < MIN_CHANGE_FRACTION) return 'steady';
  return changeFraction < 0 ? 'faster' : 'slower';
}

function buildPaceWindow(lastWeekStart: LocalDate, paceSecPerKm: number | null): PaceWindow | null {
  if (paceSecPerKm === null) return null;
  const startDate = addWeeks(lastWeekStart, 1 - WINDOW_WEEK_COUNT);
  return { startDate, endDate: addDays(lastWeekStart, 6), paceSecPerKm };
}

function calculateWindowPace(runs: PaceTrend['runs']): number | null {
  if (runs.length < MIN_WINDOW_RUN_COUNT) return null;
  return calculateMedian(runs.map((run) => run.paceSecPerKm));
}

function isComparableRun(workout: WorkoutWithDistance): boolean {
  return (
    workout.type === 'run' &&
    !workout.indoor &&
    !isEstimated(workout) &&
    workout.durationSec >= MIN_RUN_SEC &&
    calculateSum(workout.zoneSec) / workout.durationSec >= MIN_MEASURED_FRACTION &&
    (workout.elevGainM ?? 0) / getDistanceKm(workout) < MAX_CLIMB_M_PER_KM
  );
}

function getDistanceKm({ distanceM }: WorkoutWithDistance): number {
  return distanceM / 1000;
}
