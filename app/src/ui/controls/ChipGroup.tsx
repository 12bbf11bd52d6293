import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { FieldFrame } from '../inputs/FieldFrame';
import { SPACING } from '../theme/metrics';
import { Chip } from './Chip';
import { ChipScrollView } from './ChipScrollView';
import type { ChoiceProps, OptionValue } from './Option';

export interface ChipGroupProps<Value extends OptionValue> extends ChoiceProps<Value> {
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** One line that scrolls to the edges of the screen, instead of wrapping. */
  isScrollable?: boolean;
  errorText?: string;
  /** Precedes the chips, such as a `DropdownChip`. */
  leading?: ReactNode;
}

export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  isLabelHidden = false,
  isScrollable = false,
  errorText,
  leading,
}: ChipGroupProps<Value>): ReactElement {
  const [centerXByValue, setCenterXByValue] = useState<Record<string, number>>({});

  function saveChipCenter(chipValue: Value, { x, width }: LayoutRectangle): void {
    setCenterXByValue((centers) => ({ ...centers, [String(chipValue)]: x + width / 2 }));
  }

  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, !isScrollable && styles.wrapping]}>
      {leading}
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={isScrollable ? (event) => saveChipCenter(option.value, event.nativeEvent.layout) : undefined}
        />
      ))}
    </View>
  );

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} errorText={errorText}>
      {isScrollable ? <ChipScrollView selectedCenterX={centerXByValue[String(value)]}>{chips}</ChipScrollView> : chips}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
});
