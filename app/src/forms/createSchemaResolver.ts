import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Reports the first issue of each field. Metro resolves `@hookform/resolvers/valibot` to its CommonJS build, which
 * would add a second copy of valibot and of react-hook-form to the bundle.
 */
export function createSchemaResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) {
      return { values: result.output, errors: {} };
    }
    const errorsByPath: Record<string, FieldError> = {};
    for (const issue of result.issues) {
      errorsByPath[v.getDotPath(issue) ?? ''] ??= { type: issue.type, message: issue.message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
