import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '../inputs/FieldFrame';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/metrics';
import { SelectionMark } from './SelectionMark';
import type { ToggleProps } from './Switch';

interface CheckboxRowProps extends ToggleProps {
  errorText?: string;
}

export function CheckboxRow({ label, value, onChange, isDisabled, errorText }: CheckboxRowProps): ReactElement {
  return (
    <FieldFrame errorText={errorText}>
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <SelectionMark shape="square" isSelected={value} />
        <Text color={isDisabled ? 'onSurfaceVariant' : 'onSurface'} style={styles.label}>
          {label}
        </Text>
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 11 },
  label: { flex: 1 },
});
