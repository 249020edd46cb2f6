import { getWeekStart, type LocalDate } from '../localDate';
import { sumWorkouts, type WorkoutTotals } from './totals';
import type { Workout } from '../schemas/workout';

export interface HistoryWeek {
  weekStart: LocalDate;
  workouts: Workout[];
  /** Null while some of the week's workouts may not be loaded. */
  totals: WorkoutTotals | null;
}

/**
 * Returns the weeks of `workouts`, newest first. Workouts dated `cursorDate` or earlier may be
 * missing from `workouts`; null means that none is.
 */
export function groupWorkoutsByWeek(
  workouts: Workout[],
  cursorDate: LocalDate | null,
): HistoryWeek[] {
  const workoutsByWeek = new Map<LocalDate, Workout[]>();
  for (const workout of workouts) {
    const weekStart = getWeekStart(workout.localDate);
    workoutsByWeek.set(weekStart, [...(workoutsByWeek.get(weekStart) ?? []), workout]);
  }
  return [...workoutsByWeek]
    .map(([weekStart, weekWorkouts]) => ({
      weekStart,
      workouts: weekWorkouts,
      totals: cursorDate === null || cursorDate < weekStart ? sumWorkouts(weekWorkouts) : null,
    }))
    .sort((first, second) => Date.parse(second.weekStart) - Date.parse(first.weekStart));
}
