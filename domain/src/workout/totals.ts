import { calculateEffortPoints } from '../effort';
import { sumBy } from '../math';
import type { Workout } from '../schemas/workout';
import { buildZoneValues, getZoneValue, type ZoneValues } from '../zones';

export interface WorkoutTotals {
  workoutCount: number;
  durationSec: number;
  distanceM: number;
  calories: number;
  effortSec: number;
  effortPoints: number;
  zoneSec: ZoneValues;
}

type WorkoutFigures = Pick<
  Workout,
  'durationSec' | 'distanceM' | 'calories' | 'effortSec' | 'zoneSec'
>;

export function sumWorkouts(workouts: WorkoutFigures[]): WorkoutTotals {
  const effortSec = sumBy(workouts, (workout) => workout.effortSec);
  return {
    workoutCount: workouts.length,
    durationSec: sumBy(workouts, (workout) => workout.durationSec),
    distanceM: sumBy(workouts, (workout) => workout.distanceM ?? 0),
    calories: sumBy(workouts, (workout) => workout.calories),
    effortSec,
    effortPoints: calculateEffortPoints(effortSec),
    zoneSec: buildZoneValues((zone) =>
      sumBy(workouts, (workout) => getZoneValue(workout.zoneSec, zone)),
    ),
  };
}
