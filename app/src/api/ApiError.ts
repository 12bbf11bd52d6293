import type { ErrorCode, ErrorResponse } from '@tandem/core';

/** The server responded with one of its own errors. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly response: ErrorResponse,
  ) {
    super(`${response.code} (HTTP ${status}): ${response.message}`);
  }
}

/** No response came from the server itself, so the request may or may not have taken effect. */
export class UnreachableError extends Error {}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.response.code === code;
}

/** Whether the server decided against the request, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
