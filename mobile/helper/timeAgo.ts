import { DAY_MS, HOUR_MS, MINUTE_MS } from '@exerta/domain/clock';

import { formatRelativeDate, getDeviceDate } from './dates';

/** Formats as "Just now", "5 min ago", "2 h ago" or, after 24 hours, as a date. */
export function formatTimeAgo(instant: string, now: number): string {
  const ageMs = now - Date.parse(instant);
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return formatRelativeDate(getDeviceDate(instant), getDeviceDate(now));
}
