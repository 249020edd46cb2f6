import { addDays, getWeekStart, listWeekDates, type LocalDate } from './localDate';
import { calculateSum } from './math';
import type { RecentActivity, Workout } from './schemas/workout';
import { calculateStreakDays, getCurrentStreak } from './streak';
import { sumWorkouts, type WorkoutTotals } from './workout/totals';
import { getZone, type Zone } from './zones';

export interface DaySummary {
  localDate: LocalDate;
  effortPoints: number;
  /** The zone of the day's average effort, or null without a workout. */
  zone: Zone | null;
}

export interface ActivitySummary {
  hasWorkouts: boolean;
  currentStreak: number;
  /** The longest streak that reaches into the recent days. An older one can be longer. */
  longestRecentStreak: number;
  todayPoints: number;
  week: WorkoutTotals;
  /** Last week from Monday through the weekday of today. */
  lastWeekToDate: WorkoutTotals;
  /** Monday to Sunday of this week. */
  days: DaySummary[];
}

export function summarizeActivity(
  { workouts, precedingDay }: RecentActivity,
  today: LocalDate,
): ActivitySummary {
  const weekStart = getWeekStart(today);
  const streakDays = calculateStreakDays(
    workouts.map((workout) => workout.localDate),
    precedingDay,
  );
  const lastActiveDay = streakDays.at(-1) ?? precedingDay;
  return {
    hasWorkouts: lastActiveDay !== null,
    currentStreak: getCurrentStreak(lastActiveDay, today),
    longestRecentStreak: Math.max(0, ...streakDays.map((day) => day.streakLength)),
    todayPoints: sumDateRange(workouts, today, today).effortPoints,
    week: sumDateRange(workouts, weekStart, addDays(weekStart, 6)),
    lastWeekToDate: sumDateRange(workouts, addDays(weekStart, -7), addDays(today, -7)),
    days: listWeekDates(weekStart).map((localDate) => summarizeDay(workouts, localDate)),
  };
}

function summarizeDay(workouts: Workout[], localDate: LocalDate): DaySummary {
  const { workoutCount, effortSec, effortPoints, zoneSec } = sumDateRange(
    workouts,
    localDate,
    localDate,
  );
  const zone = workoutCount === 0 ? null : getZone(Math.round(effortSec / calculateSum(zoneSec)));
  return { localDate, effortPoints, zone };
}

function sumDateRange(
  workouts: Workout[],
  startDate: LocalDate,
  endDate: LocalDate,
): WorkoutTotals {
  return sumWorkouts(
    workouts.filter(({ localDate }) => localDate >= startDate && localDate <= endDate),
  );
}
