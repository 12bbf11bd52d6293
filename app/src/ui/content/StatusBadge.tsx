import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { RADIUS, SPACING } from '../theme/metrics';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

export interface StatusBadgeProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function StatusBadge({ label, tone, icon }: StatusBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const contentColor = tone === 'neutral' ? 'onSurfaceVariant' : foreground;

  // The outer row keeps the badge at the width of its label in a parent that stretches its children.
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={12} color={contentColor} strokeWidth={2.4} />}
        <Text variant="captionStrong" color={contentColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1 },
});
