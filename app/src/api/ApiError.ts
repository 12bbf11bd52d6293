import { ERROR_STATUSES, type ErrorCode, type ErrorResponse } from '@tandem/core';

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
export class UnreachableError extends Error {
  constructor(
    message: string,
    /** From a proxy's `Retry-After` header. */
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** For a failure that the app detects itself and handles like the server's. */
export function createApiError(code: ErrorCode, message: string): ApiError {
  return new ApiError(ERROR_STATUSES[code], { code, message });
}

/** Returns how long the server or a proxy asked the app to wait, or 0. */
export function getRetryAfterSeconds(error: unknown): number {
  if (error instanceof ApiError) {
    return error.response.retryAfterSeconds ?? 0;
  }
  return error instanceof UnreachableError ? (error.retryAfterSeconds ?? 0) : 0;
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.response.code === code;
}

/** Whether the server decided against the request, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
