import { calculateCaloriesPerSecond, estimateCalories } from '../calories';
import { calculateEffortPoints } from '../effort';
import { calculateMean, calculateSum, sumBy } from '../math';
import type { Sample } from '../schemas/timeline';
import type { Workout, WorkoutSummary } from '../schemas/workout';
import { buildZoneValues, getZone } from '../zones';
import { isEstimated } from './timeline';

/** Seconds without effort earn no points, fall in no zone and stay out of the averages. */
export function summarizeWorkout(
  workout: Pick<Workout, 'type' | 'source' | 'profile'>,
  samples: Sample[],
): WorkoutSummary {
  const { type, profile } = workout;
  const efforts = samples.map((sample) => sample.effort).filter((effort) => effort !== null);
  const heartRates = samples.map((sample) => sample.hr).filter((hr) => typeof hr === 'number');
  const zones = efforts.map(getZone);
  const effortSec = calculateSum(efforts);
  const avgEffort = Math.round(calculateMean(efforts) ?? 0);
  const meanHr = calculateMean(heartRates);
  const calories = isEstimated(workout)
    ? estimateCalories({
        type,
        effort: avgEffort,
        durationSec: samples.length,
        weightKg: profile.weightKg,
      })
    : sumBy(samples, (sample) => calculateCaloriesPerSecond(sample.hr ?? null, profile));

  return {
    avgEffort,
    maxEffort: efforts.reduce((max, effort) => Math.max(max, effort), 0),
    avgHr: meanHr === null ? null : Math.round(meanHr),
    effortSec,
    effortPoints: calculateEffortPoints(effortSec),
    zoneSec: buildZoneValues((zone) => zones.filter((sampleZone) => sampleZone === zone).length),
    calories: Math.round(calories),
  };
}
