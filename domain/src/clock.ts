/** The source of the current time for the app and the server. */
export interface Clock {
  /** Returns milliseconds since the Unix epoch, like `Date.now`. */
  now(): number;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns `timeMs` as an ISO 8601 instant in UTC, the form that the API and the tables use. */
export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
