import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { OptionValue } from '../controls/Option';
import type { PickerAppearance } from '../inputs/PickerInput';
import { SelectInput } from '../inputs/SelectInput';
import { useChoiceField, type ChoiceFieldProps } from './useChoiceField';

export function SelectField<Values extends FieldValues, Output, Value extends OptionValue>(
  props: ChoiceFieldProps<Values, Output, Value> & PickerAppearance,
): ReactElement {
  const choice = useChoiceField(props);

  return <SelectInput {...props} {...choice} />;
}
