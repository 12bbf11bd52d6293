import type { ErrorCode, LineError } from '@tandem/core';
import { ApiError } from '../http/ApiError';

/** The refusal of a file, with its errors in the order of their lines. */
export function createFileError(lineErrors: LineError[], code: ErrorCode = 'validation_failed'): ApiError {
  const lines = lineErrors.toSorted((first, second) => first.line - second.line);
  const lineCount = new Set(lines.map(({ line }) => line)).size;
  return new ApiError(code, `invalid line count is ${lineCount}; nothing was imported`, { lines });
}
