import {
  formatDistance,
  formatElapsedTime,
  formatElevation,
  formatNumber,
  formatPaceOrSpeed,
  formatPoints,
} from '@exerta/domain/format';
import type { SharedWorkout } from '@exerta/domain/schemas/sharedWorkout';
import type { Sample } from '@exerta/domain/schemas/timeline';
import type { Workout } from '@exerta/domain/schemas/workout';
import type { Units } from '@exerta/domain/units';
import { calculateAverageSpeed } from '@exerta/domain/workout/distances';
import { findExtent } from '@exerta/domain/workout/series';
import { isEstimated } from '@exerta/domain/workout/timeline';

import type { StatProps } from '@/components/ui/Stat';

/** From here a second decimal would not fit a column. */
const LONG_DISTANCE_M = 100_000;

/** The user's own workout, or another user's without its private fields. */
export type ReviewedWorkout = SharedWorkout & Partial<Workout>;

export type StatName =
  | 'effortPoints'
  | 'avgEffort'
  | 'time'
  | 'distance'
  | 'speed'
  | 'calories'
  | 'maxEffort'
  | 'avgHr'
  | 'maxHr'
  | 'elevGain'
  | 'steps';

/** Returns a workout's figures, most important first. A figure that is unknown is null. */
export function buildWorkoutStats(
  workout: ReviewedWorkout,
  units: Units,
  samples: Sample[] = [],
): Record<StatName, StatProps | null> {
  const { type, distanceM, elevGainM } = workout;
  const maxHr = findExtent(samples.map((sample) => sample.hr ?? null)).max;
  return {
    effortPoints: { label: 'Effort points', value: formatPoints(workout.effortPoints) },
    avgEffort: { label: 'Avg effort', value: formatNumber(workout.avgEffort) },
    time: { label: 'Time', value: formatElapsedTime(workout.durationSec) },
    distance: distanceM
      ? {
          label: 'Distance',
          ...formatDistance(distanceM, units, distanceM < LONG_DISTANCE_M ? 2 : 1),
        }
      : null,
    speed: distanceM ? formatPaceOrSpeed(type, calculateAverageSpeed(workout), units) : null,
    calories: buildPositiveStat('Calories', workout.calories),
    maxEffort: buildPositiveStat('Max effort', isEstimated(workout) ? null : workout.maxEffort),
    avgHr: buildPositiveStat('Avg heart rate', workout.avgHr, 'bpm'),
    maxHr: buildPositiveStat('Max heart rate', maxHr, 'bpm'),
    elevGain: elevGainM === null ? null : { label: 'Climb', ...formatElevation(elevGainM, units) },
    steps: buildPositiveStat('Steps', workout.steps),
  };
}

function buildPositiveStat(label: string, value?: number | null, unit?: string): StatProps | null {
  return value && value > 0 ? { label, value: formatNumber(value), unit } : null;
}
