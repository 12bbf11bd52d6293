import type { FieldErrorCode } from '@tandem/core';
import { ApiError } from './ApiError';

/** Why one row of a batch is refused. */
export interface RowError {
  field: string;
  /** A conflict is a row whose key was already recorded with other content. */
  code: FieldErrorCode | 'conflict';
  message: string;
}

const MAX_QUOTED_ERROR_COUNT = 20;

/** Refuses a batch whose rows have errors. `rowErrors` has one element per row, `undefined` for a valid one. */
export function assertNoRowErrors(rowErrors: (RowError | undefined)[]): void {
  const errors = rowErrors.flatMap((error, index) =>
    error ? [{ ...error, path: `rows.${index}.${error.field}` }] : [],
  );
  if (errors.length === 0) {
    return;
  }
  const quotedErrors = errors.slice(0, MAX_QUOTED_ERROR_COUNT).map(({ path, message }) => `${path}: ${message}`);
  throw new ApiError(
    errors.some(({ code }) => code === 'conflict') ? 'id_conflict' : 'validation_failed',
    `invalid row count is ${errors.length}; ${quotedErrors.join('; ')}`,
    { fields: Object.fromEntries(errors.map(({ path, code }) => [path, code])) },
  );
}

/** Returns, for each of `keys`, whether an earlier element has the same value. */
export function flagDuplicates(keys: string[]): boolean[] {
  const seenKeys = new Set<string>();
  return keys.map((key) => {
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}
