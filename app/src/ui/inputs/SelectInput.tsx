import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChoiceProps, OptionValue } from '../controls/Option';
import { OptionSheet } from '../overlays/OptionSheet';
import { PickerInput, type PickerAppearance } from './PickerInput';

export type SelectInputProps<Value extends OptionValue> = ChoiceProps<Value> & PickerAppearance;

export function SelectInput<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...appearance
}: SelectInputProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerInput
        placeholder={t('controls.choose')}
        {...appearance}
        valueText={options.find((option) => option.value === value)?.label}
        icon={ChevronDown}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      <OptionSheet
        title={appearance.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
