import { calculateSum } from '../math';
import type { Sample } from '../schemas/timeline';
import type { Workout } from '../schemas/workout';
import { isEstimated } from '../workout/timeline';
import { buildZoneValues, getZone, type ZoneValues } from '../zones';

export const PEAK_DURATIONS_SEC = [60, 300, 1200];
export const MAX_HR_EXCESS_SEC = 30;

const MIN_MODERATE_EFFORT = { measured: 40, estimated: 30 };
const MIN_VIGOROUS_EFFORT = 60;

/** Everything that a report needs from a workout's samples. */
export interface WorkoutMetrics {
  trainingLoad: number;
  /** The workout's `effortSec`, divided by zone. */
  zoneEffortSec: ZoneValues;
  moderateSec: number;
  vigorousSec: number;
  /** One entry for each of `PEAK_DURATIONS_SEC` that was measured without a gap. */
  peakEfforts: { durationSec: number; effort: number }[];
  /** The highest heart rate above `profile.maxHr` that was held for `MAX_HR_EXCESS_SEC`. */
  excessHr: number | null;
}

export type AnalyzedWorkout = WorkoutMetrics &
  Pick<
    Workout,
    | 'id'
    | 'type'
    | 'indoor'
    | 'source'
    | 'localDate'
    | 'durationSec'
    | 'distanceM'
    | 'elevGainM'
    | 'profile'
    | 'avgEffort'
    | 'effortSec'
    | 'zoneSec'
    | 'calories'
  >;

export type WorkoutWithDistance = AnalyzedWorkout & { distanceM: number };

/** A shorter distance is GPS drift, and would read as 0.0. */
const MIN_DISTANCE_M = 100;

export function hasDistance(workout: AnalyzedWorkout): workout is WorkoutWithDistance {
  return workout.distanceM !== null && workout.distanceM >= MIN_DISTANCE_M;
}

export function calculateWorkoutMetrics(
  workout: Pick<Workout, 'source' | 'profile'>,
  samples: Sample[],
): WorkoutMetrics {
  const efforts = samples.map((sample) => sample.effort).filter((effort) => effort !== null);
  const minModerateEffort = MIN_MODERATE_EFFORT[isEstimated(workout) ? 'estimated' : 'measured'];
  const activeSec = efforts.filter((effort) => effort >= minModerateEffort).length;
  const vigorousSec = efforts.filter((effort) => effort >= MIN_VIGOROUS_EFFORT).length;
  return {
    trainingLoad: calculateSum(efforts.map(calculateImpulsePerSecond)),
    zoneEffortSec: buildZoneValues((zone) =>
      calculateSum(efforts.filter((effort) => getZone(effort) === zone)),
    ),
    moderateSec: activeSec - vigorousSec,
    vigorousSec,
    peakEfforts: isEstimated(workout) ? [] : listPeakEfforts(samples),
    excessHr: findExcessHr(samples, workout.profile.maxHr),
  };
}

/** Banister's training impulse. Users see only ratios of it, so one curve serves both sexes. */
function calculateImpulsePerSecond(effort: number): number {
  const reserveFraction = effort / 100;
  return (reserveFraction * 0.64 * Math.exp(1.92 * reserveFraction)) / 60;
}

function listPeakEfforts(samples: Sample[]): WorkoutMetrics['peakEfforts'] {
  return PEAK_DURATIONS_SEC.flatMap((durationSec) => {
    const effort = findPeakEffort(samples, durationSec);
    return effort === null ? [] : [{ durationSec, effort }];
  });
}

/** Returns the highest mean effort over `windowSec` consecutive measured seconds. */
function findPeakEffort(samples: Sample[], windowSec: number): number | null {
  let peakSum: number | null = null;
  let windowSum = 0;
  let measuredSec = 0;
  for (const [index, { effort }] of samples.entries()) {
    windowSum += (effort ?? 0) - (samples[index - windowSec]?.effort ?? 0);
    measuredSec = effort === null ? 0 : measuredSec + 1;
    if (measuredSec >= windowSec) peakSum = Math.max(peakSum ?? 0, windowSum);
  }
  return peakSum === null ? null : Math.round(peakSum / windowSec);
}

function findExcessHr(samples: Sample[], maxHr: number): number | null {
  const heartRates = samples.map((sample) => sample.hr ?? 0);
  let excessHr: number | null = null;
  let excessSec = 0;
  for (const [index, hr] of heartRates.entries()) {
    excessSec = hr > maxHr ? excessSec + 1 : 0;
    if (excessSec < MAX_HR_EXCESS_SEC) continue;
    const heldHr = Math.min(...heartRates.slice(index + 1 - MAX_HR_EXCESS_SEC, index + 1));
    excessHr = Math.max(excessHr ?? 0, heldHr);
  }
  return excessHr;
}
