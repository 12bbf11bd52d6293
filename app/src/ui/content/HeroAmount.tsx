import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { StatusBadge, type StatusBadgeProps } from './StatusBadge';

interface HeroAmountProps {
  /** Already formatted. */
  amount: string;
  captionAbove?: string;
  captionBelow?: string;
  /** Shows `captionBelow` in bold in this colour, as for growth. */
  captionBelowColor?: ColorName;
  badge?: StatusBadgeProps;
  align?: 'center' | 'left';
}

/** The one large figure of a screen. */
export function HeroAmount({
  amount,
  captionAbove,
  captionBelow,
  captionBelowColor,
  badge,
  align = 'center',
}: HeroAmountProps): ReactElement {
  return (
    <View accessible style={align === 'center' && styles.centered}>
      {badge && (
        <View style={styles.badge}>
          <StatusBadge {...badge} />
        </View>
      )}
      {captionAbove !== undefined && (
        <Text variant="secondary" align={align}>
          {captionAbove}
        </Text>
      )}
      <Text variant="display" align={align} numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
      {captionBelow !== undefined && (
        <Text variant={captionBelowColor ? 'secondaryStrong' : 'secondary'} color={captionBelowColor} align={align}>
          {captionBelow}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm },
  badge: { marginBottom: SPACING.sm },
});
