import type { FieldValues } from 'react-hook-form';
import type { Option, OptionValue } from '../controls/Option';
import { useField, type FieldProps } from './useField';

export interface ChoiceFieldProps<Values extends FieldValues, Output, Value extends OptionValue> extends FieldProps<
  Values,
  Output
> {
  options: readonly Option<Value>[];
  /** Called after the form receives the value, to update the fields that depend on it. */
  onChange?: (value: Value) => void;
}

interface ChoiceField<Value> {
  value: Value | undefined;
  errorText: string | undefined;
  onChange: (value: Value) => void;
}

export function useChoiceField<Values extends FieldValues, Output, Value extends OptionValue>(
  props: ChoiceFieldProps<Values, Output, Value>,
): ChoiceField<Value> {
  const { value, errorText, onChange, onBlur } = useField(props);

  return {
    value: props.options.find((option) => option.value === value)?.value,
    errorText,
    onChange: (chosenValue) => {
      onChange(chosenValue);
      // A choice is complete at once, so it is validated like an input that lost focus.
      onBlur();
      props.onChange?.(chosenValue);
    },
  };
}
