import { toFieldErrorCode } from '@tandem/core';
import type { Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InputHandle } from '../inputs/useInputFocus';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Translated text that replaces the form's error, for a message with values in it. */
  errorText?: string;
}

interface Field {
  value: unknown;
  /** `value` when it is a string, and otherwise empty. */
  text: string;
  errorText: string | undefined;
  onChange: (value: unknown) => void;
  onBlur: () => void;
  /** Lets the form focus its first invalid input. */
  handleRef: Ref<InputHandle>;
}

/** Subscribes the calling component to one field of a form, and translates that field's error. */
export function useField<Values extends FieldValues, Output>({
  control,
  name,
  errorText,
}: FieldProps<Values, Output>): Field {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { onChange, onBlur, ref: handleRef } = field;
  const value: unknown = field.value;
  const formErrorText = fieldState.error && t(`fieldErrors.${toFieldErrorCode(fieldState.error.message ?? '')}`);

  return {
    value,
    text: typeof value === 'string' ? value : '',
    errorText: errorText ?? formErrorText,
    onChange,
    onBlur,
    handleRef,
  };
}
