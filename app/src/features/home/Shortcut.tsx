import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconTile, SPACING, Text, useHasLargeText, type IconAction, type Tone } from '../../ui';

interface ShortcutProps extends IconAction {
  tone?: Tone;
  isPrimary?: boolean;
}

export function Shortcut({ icon, label, onPress, tone, isPrimary }: ShortcutProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <Card aria-label={label} onPress={onPress} padding="md" style={hasLargeText ? styles.row : styles.tile}>
      <IconTile icon={icon} tone={tone} isRound isSolid={isPrimary} />
      <Text variant="secondaryStrong">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center' },
});
