import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from '../inputs/TextInput';
import { useField, type FieldProps } from './useField';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextInputProps, 'value' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  errorText: customErrorText,
  ...input
}: TextFieldProps<Values, Output>): ReactElement {
  const { text, errorText, onChange, onBlur, handleRef } = useField({ control, name, errorText: customErrorText });

  return (
    <TextInput
      {...input}
      ref={handleRef}
      value={text}
      errorText={errorText}
      onChangeText={(newText) => {
        onChange(newText);
        input.onChangeText?.(newText);
      }}
      onBlur={() => {
        onBlur();
        input.onBlur?.();
      }}
    />
  );
}
