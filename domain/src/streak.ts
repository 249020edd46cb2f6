import { countDaysBetween, type LocalDate } from './localDate';

/** A date with a workout, and the number of consecutive such dates that end on it. */
export interface StreakDay {
  localDate: LocalDate;
  streakLength: number;
}

/**
 * Returns one entry, oldest first, per distinct date of `activeDates` after `precedingDay`.
 * `precedingDay` stands for all earlier history, so the cost does not grow with it.
 */
export function calculateStreakDays(
  activeDates: LocalDate[],
  precedingDay: StreakDay | null,
): StreakDay[] {
  const streakDays: StreakDay[] = [];
  let previousDay = precedingDay;
  for (const localDate of [...activeDates].sort()) {
    if (previousDay && localDate <= previousDay.localDate) continue;
    previousDay = { localDate, streakLength: getCurrentStreak(previousDay, localDate) + 1 };
    streakDays.push(previousDay);
  }
  return streakDays;
}

/** A streak lasts until a whole day has passed without a workout. */
export function getCurrentStreak(lastActiveDay: StreakDay | null, today: LocalDate): number {
  if (!lastActiveDay || countDaysBetween(lastActiveDay.localDate, today) > 1) return 0;
  return lastActiveDay.streakLength;
}
