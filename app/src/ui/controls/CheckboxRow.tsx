import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/metrics';
import { SelectionMark } from './SelectionMark';
import type { ToggleProps } from './Switch';

export function CheckboxRow({ label, value, onChange }: ToggleProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <SelectionMark shape="square" isSelected={value} />
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 11 },
  label: { flex: 1 },
});
