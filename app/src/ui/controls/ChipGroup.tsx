import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FieldFrame } from '../inputs/FieldFrame';
import { SPACING } from '../theme/metrics';
import { Chip } from './Chip';
import type { ChoiceProps, OptionValue } from './Option';

export interface ChipGroupProps<Value extends OptionValue> extends ChoiceProps<Value> {
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** One line that scrolls to the edges of the screen, instead of wrapping. */
  isScrollable?: boolean;
  hint?: string;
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
  hint,
  errorText,
  leading,
}: ChipGroupProps<Value>): ReactElement {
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
        />
      ))}
    </View>
  );

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} errorText={errorText}>
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

// A scroll view clips its children's hitSlop, so it extends this far above and below the chips.
const HIT_SLOP_INSET = 5;

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.xl, marginVertical: -HIT_SLOP_INSET },
  scrollContent: { paddingHorizontal: SPACING.xl, paddingVertical: HIT_SLOP_INSET },
});
