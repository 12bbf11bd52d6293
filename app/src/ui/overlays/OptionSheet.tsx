import type { ReactElement } from 'react';
import type { ChoiceProps, OptionValue } from '../controls/Option';
import { RadioGroup } from '../controls/RadioGroup';
import type { Tone } from '../theme/tones';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

interface OptionSheetProps<Value extends OptionValue>
  extends Omit<BottomSheetProps, 'children'>, Pick<ChoiceProps<Value>, 'options' | 'onChange'> {
  value?: Value;
  /** The tone of the options' icons. */
  tone?: Tone;
}

/** Choosing an option calls `onChange`, then `onClose`. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  tone,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  function chooseOption(chosenValue: Value): void {
    onChange(chosenValue);
    sheet.onClose();
  }

  return (
    <BottomSheet {...sheet}>
      <RadioGroup label={sheet.title} options={options} value={value} onChange={chooseOption} tone={tone} />
    </BottomSheet>
  );
}
