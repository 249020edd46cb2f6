import { addDays, getYear, type LocalDate } from '@exerta/domain/localDate';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Returns the date at `time`, an ISO 8601 instant or epoch milliseconds, on this phone. */
export function getDeviceDate(time: string | number): LocalDate {
  return format(time, 'yyyy-MM-dd');
}

/** Formats `date` with a date-fns `pattern`. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Formats as "Today", "Yesterday", "Tue 12 Jan" or, in another year, "Tue 15 Dec 2026". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  return formatLocalDate(date, getYear(date) === getYear(today) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** Formats as "4 – 10 January" or "28 Dec – 3 Jan", with the year when it is not that of `today`. */
export function formatWeekRange(weekStart: LocalDate, today: LocalDate): string {
  const weekEnd = addDays(weekStart, 6);
  const isSameMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  const start = formatLocalDate(weekStart, isSameMonth ? 'd' : 'd MMM');
  if (getYear(weekEnd) < getYear(today))
    return `${start} – ${formatLocalDate(weekEnd, 'd MMM yyyy')}`;
  return `${start} – ${formatLocalDate(weekEnd, isSameMonth ? 'd MMMM' : 'd MMM')}`;
}

/** Formats as "6:42 PM" or "18:42", following the phone's setting. */
export function formatTimeOfDay(time: string | number): string {
  return format(time, getCalendars()[0].uses24hourClock ? 'HH:mm' : 'h:mm a');
}
