import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { CONTROL_HEIGHT, SPACING } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { useHasLargeText } from '../theme/useHasLargeText';
import { IconTile } from './IconTile';
import { StatusBadge, type StatusBadgeProps } from './StatusBadge';

export const ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  minHeight: CONTROL_HEIGHT,
  paddingVertical: 11,
};

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** The tone of the icon's tile. */
  tone?: Tone;
  value?: string;
  valueColor?: ColorName;
  badge?: StatusBadgeProps;
  isDestructive?: boolean;
  /** Goes below the subtitle. */
  children?: ReactNode;
}

/** The icon, text, value and badge that every kind of row lays out in `ROW_STYLE`. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  value,
  valueColor,
  badge,
  isDestructive = false,
  children,
}: RowContentProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const summary = (value !== undefined || badge) && (
    <View style={hasLargeText ? styles.summaryBelow : styles.summaryBeside}>
      {value !== undefined && (
        <Text variant="bodyStrong" color={valueColor} align={hasLargeText ? 'left' : 'right'} isTabular>
          {value}
        </Text>
      )}
      {badge && <StatusBadge {...badge} />}
    </View>
  );

  return (
    <>
      {icon && !hasLargeText && <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
        {children}
        {hasLargeText && summary}
      </View>
      {!hasLargeText && summary}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1, minHeight: 42, justifyContent: 'center' },
  summaryBeside: { alignItems: 'flex-end', maxWidth: '50%' },
  summaryBelow: { alignItems: 'flex-start', gap: SPACING.xxs },
});
