import type { ErrorCode, ErrorDetails, FieldErrorCode } from '@tandem/core';

/** A refusal that the client receives as `{ code, message, ...details }`. `message` must not contain a secret. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** `path` is the field's dot path within the body, query or params. */
export function createFieldError(path: string, fieldErrorCode: FieldErrorCode, message: string): ApiError {
  return new ApiError('validation_failed', message, { fields: { [path]: fieldErrorCode } });
}
