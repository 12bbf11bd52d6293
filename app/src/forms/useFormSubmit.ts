import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { hasErrorCode } from '../api/ApiError';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Validates and submits `form`. The server's field errors go to their fields; any other failure is the action's `error`. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  submit: (values: Output) => Promise<unknown>,
): AsyncAction {
  function isFieldName(name: string): name is Path<Input> {
    return name in form.getValues();
  }

  function showFieldErrors(error: unknown): void {
    const fields = hasErrorCode(error, 'validation_failed') ? (error.response.fields ?? {}) : {};
    const fieldNames = Object.keys(fields).filter(isFieldName);
    if (fieldNames.length === 0) {
      // The keyboard would cover the banner that explains the failure.
      Keyboard.dismiss();
      throw error;
    }
    fieldNames.forEach((name) => form.setError(name, { message: fields[name] }, { shouldFocus: true }));
  }

  return useAsyncAction(() => form.handleSubmit((values) => submit(values).catch(showFieldErrors))());
}
