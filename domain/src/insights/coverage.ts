import { calculateSum } from '../math';
import { calculatePercentages } from '../percentages';
import type { AnalyzedWorkout } from './workoutMetrics';
import type { ReportDetails } from '../schemas/insightReport';
import { isEstimated } from '../workout/timeline';
import { sumWorkouts } from '../workout/totals';

type Coverage = ReportDetails['coverage'];

const MIN_MEASURED_FRACTION = 0.7;

/** Divides the time of `workouts` by where its effort came from. */
export function calculateCoverage(workouts: AnalyzedWorkout[]): Coverage {
  const sensorTotals = sumWorkouts(workouts.filter((workout) => !isEstimated(workout)));
  const measuredSec = calculateSum(sensorTotals.zoneSec);
  return {
    measuredSec,
    estimatedSec: sumWorkouts(workouts.filter(isEstimated)).durationSec,
    noSignalSec: sensorTotals.durationSec - measuredSec,
  };
}

export function isSensorCoverageLow({ measuredSec, noSignalSec }: Coverage): boolean {
  return measuredSec < MIN_MEASURED_FRACTION * (measuredSec + noSignalSec);
}

/** Formats as "88% measured · 11% estimated · 1% no signal", without the shares of 0%. */
export function formatCoverage({ measuredSec, estimatedSec, noSignalSec }: Coverage): string {
  const percentages = calculatePercentages([measuredSec, estimatedSec, noSignalSec]);
  return ['measured', 'estimated', 'no signal']
    .flatMap((label, index) => (percentages[index] ? `${percentages[index]}% ${label}` : []))
    .join(' · ');
}
