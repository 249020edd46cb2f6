import type { Workout } from '../schemas/workout';

export function isComparable(workout: Workout, otherWorkout: Workout): boolean {
  return workout.type === otherWorkout.type && workout.id !== otherWorkout.id;
}

/** Returns the previous workout of the same type, or else the next. `workouts` is newest first. */
export function findComparableWorkout(workout: Workout, workouts: Workout[]): Workout | undefined {
  const candidates = workouts.filter((candidate) => isComparable(workout, candidate));
  const startTime = Date.parse(workout.startedAt);
  return candidates.find(({ startedAt }) => Date.parse(startedAt) < startTime) ?? candidates.at(-1);
}

/** Returns the newest workout that has another of its type, or else the newest. */
export function selectWorkoutToCompare(workouts: Workout[]): Workout | undefined {
  return workouts.find((workout) => findComparableWorkout(workout, workouts)) ?? workouts[0];
}
