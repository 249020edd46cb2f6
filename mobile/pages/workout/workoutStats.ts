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

/**
 * Returns a workout's figures, most important first. A figure that is unknown is null, so an index
 * means the same figure for every workout.
 */
export function listWorkoutStats(
  workout: ReviewedWorkout,
  units: Units,
  samples: Sample[] = [],
): (StatProps | null)[] {
  const { type, distanceM, elevGainM } = workout;
  const maxHr = findExtent(samples.map((sample) => sample.hr ?? null)).max;
  return [
    { label: 'Effort points', value: formatPoints(workout.effortPoints) },
    { label: 'Avg effort', value: formatNumber(workout.avgEffort) },
    { label: 'Time', value: formatElapsedTime(workout.durationSec) },
    distanceM
      ? {
          label: 'Distance',
          ...formatDistance(distanceM, units, distanceM < LONG_DISTANCE_M ? 2 : 1),
        }
      : null,
    distanceM ? formatPaceOrSpeed(type, calculateAverageSpeed(workout), units) : null,
    buildPositiveStat('Calories', workout.calories),
    buildPositiveStat('Max effort', isEstimated(workout) ? null : workout.maxEffort),
    buildPositiveStat('Avg heart rate', workout.avgHr, 'bpm'),
    buildPositiveStat('Max heart rate', maxHr, 'bpm'),
    elevGainM === null ? null : { label: 'Climb', ...formatElevation(elevGainM, units) },
    buildPositiveStat('Steps', workout.steps),
  ];
}

function buildPositiveStat(label: string, value?: number | null, unit?: string): StatProps | null {
  return value && value > 0 ? { label, value: formatNumber(value), unit } : null;
}
