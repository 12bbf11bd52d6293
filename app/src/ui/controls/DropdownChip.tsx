import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../overlays/OptionSheet';
import { Chip } from './Chip';
import type { ChoiceProps, OptionValue } from './Option';

/** A chip that shows the chosen option and opens the others in a sheet titled `label`. */
export function DropdownChip<Value extends OptionValue>({ label, ...choice }: ChoiceProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = choice.options.find((option) => option.value === choice.value)?.label;

  return (
    <>
      <Chip
        label={valueLabel ?? label}
        aria-label={valueLabel ? `${label}, ${valueLabel}` : label}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...choice} />
    </>
  );
}
