import { DAY_MS } from './clock';

/**
 * A calendar date as `YYYY-MM-DD`, without a time zone. Such strings sort chronologically.
 * `Date.parse` reads them as UTC, where every day has 24 hours.
 */
export type LocalDate = string;

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Monday through 6 for Sunday. */
function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekdayName(date: LocalDate): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)] ?? '';
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

export function listWeekDates(weekStart: LocalDate): LocalDate[] {
  return WEEKDAY_NAMES.map((_, index) => addDays(weekStart, index));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}
