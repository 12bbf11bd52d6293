import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROW_STYLE, RowContent } from '../content/RowContent';
import { RowGroup } from '../content/RowGroup';
import { Pressable } from '../primitives/Pressable';
import type { Tone } from '../theme/tones';
import type { ChoiceProps, OptionValue } from './Option';
import { SelectionMark } from './SelectionMark';

interface RadioGroupProps<Value extends OptionValue> extends ChoiceProps<Value> {
  /** The tone of the options' icons. */
  tone?: Tone;
}

/** A card of options that are too long for chips. `label` is for screen readers only. */
export function RadioGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  tone,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.description === undefined ? option.label : `${option.label}, ${option.description}`}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={ROW_STYLE}
          >
            <RowContent title={option.label} subtitle={option.description} icon={option.icon} tone={tone} />
            <SelectionMark shape="circle" isSelected={option.value === value} />
          </Pressable>
        ))}
      </RowGroup>
    </View>
  );
}
