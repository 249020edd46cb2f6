import type { ErrorBody } from '@exerta/domain/schemas/common';

/** A refusal that becomes the response. `message` is shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorBody['details'],
  ) {
    super(message);
  }
}

export function createValidationError(path: string, message: string): ApiError {
  return new ApiError(400, 'invalid_input', message, [{ path, message }]);
}

/** Also answers for an entity that exists but that the caller may not see. */
export function createNotFoundError(entityLabel: string): ApiError {
  return new ApiError(404, 'not_found', `This ${entityLabel} is no longer available.`);
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Please sign in again.');
}

/** Answers a create whose client-generated ID belongs to another user. */
export function createIdConflictError(): ApiError {
  return new ApiError(409, 'id_conflict', 'This was already saved by another account.');
}
