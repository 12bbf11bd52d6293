import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';
import { hasErrorCode } from '../../api/ApiError';

/** Shows a refused password as an error on the field `name`. Rethrows any other `error`. */
export function showIncorrectPassword<Values extends FieldValues>(
  error: unknown,
  form: { setError: UseFormSetError<Values> },
  name: Path<Values>,
): void {
  if (!hasErrorCode(error, 'password_incorrect')) {
    throw error;
  }
  form.setError(name, { message: 'password_incorrect' }, { shouldFocus: true });
}
