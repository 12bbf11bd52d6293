import type { FieldErrorCode } from '@tandem/core';
import { ApiError, createFieldError } from './ApiError';

/** Why one row of a batch is refused. */
export interface RowError {
  field: string;
  /** A conflict is a row whose key was already recorded with other content. */
  code: FieldErrorCode | 'conflict' | 'not_found';
  message: string;
}

type IndexedRowError = RowError & { rowIndex: number };

const MAX_QUOTED_ERROR_COUNT = 20;

function formatPath({ rowIndex, field }: IndexedRowError): string {
  return `rows.${rowIndex}.${field}`;
}

/** The refusal of a batch, with the error of each bad row. */
export class BatchError extends ApiError {
  constructor(readonly rowErrors: IndexedRowError[]) {
    const quotedErrors = rowErrors
      .slice(0, MAX_QUOTED_ERROR_COUNT)
      .map((error) => `${formatPath(error)}: ${error.message}`);
    super(
      rowErrors.some(({ code }) => code === 'conflict') ? 'id_conflict' : 'validation_failed',
      `invalid row count is ${rowErrors.length}; ${quotedErrors.join('; ')}`,
      { fields: Object.fromEntries(rowErrors.map((error) => [formatPath(error), error.code])) },
    );
  }
}

/** Refuses a batch whose rows have errors. `rowErrors` has one element per row, `undefined` for a valid one. */
export function assertNoRowErrors(rowErrors: (RowError | undefined)[]): void {
  const errors = rowErrors.flatMap((error, rowIndex) => (error ? [{ ...error, rowIndex }] : []));
  if (errors.length > 0) {
    throw new BatchError(errors);
  }
}

function isRowError(result: object): result is RowError {
  return 'field' in result;
}

/** Returns `results`, one per row, or refuses the batch if any of them is an error. */
export function getValidRows<Row extends object>(results: (Row | RowError)[]): Row[] {
  assertNoRowErrors(results.map((result) => (isRowError(result) ? result : undefined)));
  return results.filter((result): result is Row => !isRowError(result));
}

/** For an endpoint that passes its one record to a batch operation: the row's error becomes the request's. */
export function rethrowAsRecordError(error: unknown): never {
  const rowError = error instanceof BatchError ? error.rowErrors[0] : undefined;
  if (!rowError || rowError.code === 'conflict') {
    throw error;
  }
  const { field, code, message } = rowError;
  throw code === 'not_found' ? new ApiError(code, message) : createFieldError(field, code, message);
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
