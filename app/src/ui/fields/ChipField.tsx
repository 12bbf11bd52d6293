import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipGroup, type ChipGroupProps } from '../controls/ChipGroup';
import type { OptionValue } from '../controls/Option';
import { useChoiceField, type ChoiceFieldProps } from './useChoiceField';

export function ChipField<Values extends FieldValues, Output, Value extends OptionValue>(
  props: ChoiceFieldProps<Values, Output, Value> & Omit<ChipGroupProps<Value>, 'value' | 'onChange'>,
): ReactElement {
  const choice = useChoiceField(props);

  return <ChipGroup {...props} {...choice} />;
}
