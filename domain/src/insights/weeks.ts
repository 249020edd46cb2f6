import { addDays, countDaysBetween, type LocalDate } from '../localDate';

/** The local hour on Monday at which the report of the week before appears. */
export const REPORT_HOUR = 6;

export function addWeeks(date: LocalDate, weekCount: number): LocalDate {
  return addDays(date, 7 * weekCount);
}

/** Returns the Mondays from `firstWeekStart` through `lastWeekStart`. */
export function listWeekStarts(firstWeekStart: LocalDate, lastWeekStart: LocalDate): LocalDate[] {
  const weekCount = Math.max(0, countDaysBetween(firstWeekStart, lastWeekStart) / 7 + 1);
  return Array.from({ length: weekCount }, (_, index) => addWeeks(firstWeekStart, index));
}

/** Returns the `items` of the `weekCount` weeks that end with the week of `lastWeekStart`. */
export function filterByWeeks<Item extends { localDate: LocalDate }>(
  items: Item[],
  lastWeekStart: LocalDate,
  weekCount = 1,
): Item[] {
  const startDate = addWeeks(lastWeekStart, 1 - weekCount);
  const endDate = addDays(lastWeekStart, 6);
  return items.filter(({ localDate }) => localDate >= startDate && localDate <= endDate);
}
