import { KILOBYTE, MEGABYTE } from '@exerta/domain/byteSize';
import type { ErrorBody } from '@exerta/domain/schemas/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './errors';

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } = convertToApiError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.status(statusCode).send({ code, message, details } satisfies ErrorBody);
}

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = formatByteCount(request.routeOptions.bodyLimit);
    return new ApiError(413, 'too_large', `This is too large to send. The limit is ${limit}.`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(
      error.statusCode,
      'invalid_request',
      'Exerta could not read this request.',
      [{ path: '', message: error.message }],
    );
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}

function formatByteCount(byteCount: number): string {
  return byteCount >= MEGABYTE ? `${byteCount / MEGABYTE} MB` : `${byteCount / KILOBYTE} KB`;
}
