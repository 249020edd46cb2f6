import type { LocalDate } from '../localDate';
import { findMaxBy } from '../math';
import { addWeeks, filterByWeeks } from './weeks';
import { PEAK_DURATIONS_SEC, type AnalyzedWorkout } from './workoutMetrics';
import type { PeakEffort } from '../schemas/insightReport';

const COMPARISON_WEEK_COUNT = 12;

/** Returns the week's peak for each duration that it measured, with the preceding weeks' best. */
export function comparePeakEfforts(
  workouts: AnalyzedWorkout[],
  weekStart: LocalDate,
): PeakEffort[] {
  const weekWorkouts = filterByWeeks(workouts, weekStart);
  const earlierWorkouts = filterByWeeks(workouts, addWeeks(weekStart, -1), COMPARISON_WEEK_COUNT);
  return PEAK_DURATIONS_SEC.flatMap((durationSec) => {
    const effort = findBestEffort(weekWorkouts, durationSec);
    if (effort === null) return [];
    return [{ durationSec, effort, priorBestEffort: findBestEffort(earlierWorkouts, durationSec) }];
  });
}

function findBestEffort(workouts: AnalyzedWorkout[], durationSec: number): number | null {
  const peaks = workouts
    .flatMap((workout) => workout.peakEfforts)
    .filter((peak) => peak.durationSec === durationSec);
  return findMaxBy(peaks, (peak) => peak.effort)?.effort ?? null;
}
