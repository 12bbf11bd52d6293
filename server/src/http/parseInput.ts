import { toFieldErrorCode, type FieldErrorCode } from '@tandem/core';
import * as v from 'valibot';
import { ApiError } from './ApiError';

/** Validates `input`, or throws `validation_failed` with the first error of each field. `name` labels the message. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  name: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (result.success) {
    return result.output;
  }
  const fields: Record<string, FieldErrorCode> = {};
  for (const issue of result.issues) {
    fields[v.getDotPath(issue) ?? name] ??= issue.input === undefined ? 'required' : toFieldErrorCode(issue.message);
  }
  throw new ApiError('validation_failed', `${name} has invalid fields: ${Object.keys(fields).join(', ')}`, { fields });
}
