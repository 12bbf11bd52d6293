import { ERROR_STATUSES, type ErrorResponse } from '@tandem/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', 'request body exceeds the size limit');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    // A parser's own message can quote the request body.
    return new ApiError('malformed_request', `request cannot be parsed (${error.code})`);
  }
  return new ApiError('internal_error', 'unexpected server error');
}

export function handleError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = toApiError(error);
  if (code === 'internal_error') {
    request.log.error({ err: error }, 'request failed');
  }
  if (details.retryAfterSeconds !== undefined) {
    void reply.header('retry-after', details.retryAfterSeconds);
  }
  void reply.status(ERROR_STATUSES[code]).send({ code, message, ...details } satisfies ErrorResponse);
}
