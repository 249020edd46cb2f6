import { errorSchema } from '@exerta/domain/schemas/common';
import { isAxiosError } from 'axios';

/** A failure on the phone whose `message` is written for the user. */
export class UserFacingError extends Error {}

/** True when no response arrived, which includes a timeout. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

export function getStatusCode(error: unknown): number | null {
  return isAxiosError(error) ? (error.response?.status ?? null) : null;
}

/** True when the same request may succeed later. */
export function isRetryableError(error: unknown): boolean {
  const statusCode = getStatusCode(error);
  if (statusCode === null) return isNetworkError(error);
  return statusCode === 408 || statusCode === 429 || statusCode >= 500;
}

/** Returns the text to show to the user for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isNetworkError(error)) return 'Exerta can’t be reached. Check your connection and try again.';
  const body = errorSchema.safeParse(isAxiosError(error) ? error.response?.data : undefined);
  return body.data?.message ?? 'Something went wrong. Please try again.';
}

/** A `catch` handler for a request whose goal is also met when the entity no longer exists. */
export function ignoreNotFound(error: unknown): void {
  if (getStatusCode(error) !== 404) throw error;
}
