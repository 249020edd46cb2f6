import { tzOffset } from '@date-fns/tz';
import { MINUTE_MS } from '@exerta/domain/clock';
import type { LocalDate } from '@exerta/domain/localDate';

import { createValidationError } from './http/errors';

export function assertTimeZone(timeZone: string): void {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw createValidationError('timeZone', 'Exerta does not know your phone’s time zone.');
  }
}

export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  return getWallClock(timeMs, timeZone).toISOString().slice(0, 10);
}

export function getLocalHour(timeMs: number, timeZone: string): number {
  return getWallClock(timeMs, timeZone).getUTCHours();
}

/** Returns a date whose UTC fields are the wall-clock time in `timeZone` at `timeMs`. */
function getWallClock(timeMs: number, timeZone: string): Date {
  return new Date(timeMs + tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS);
}
