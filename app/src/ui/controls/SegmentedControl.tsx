import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import type { ChoiceProps, OptionValue } from './Option';

/** `label` is for screen readers only. */
export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            minSize={34}
            style={[styles.segment, isSelected && { backgroundColor: colors.surface }]}
          >
            <Text
              variant="secondaryStrong"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADIUS.card },
  segment: { flex: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADIUS.card - TRACK_PADDING },
});
