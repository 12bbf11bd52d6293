import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { ColorName } from '../theme/colors';
import { BAR_HEIGHT, RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { useTransitionStyle } from '../theme/useTransitionStyle';

interface ProgressBarProps {
  /** For screen readers only. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** A lighter part that follows `fraction`. */
  pendingFraction?: number;
  /** `accent` is for the green surface. */
  color?: ColorName;
}

/** Converts a fraction to a percent from 0 to 100. `NaN`, the result of 0 / 0, becomes 0. */
function toPct(fraction: number): number {
  return Number.isNaN(fraction) ? 0 : Math.min(1, Math.max(0, fraction)) * 100;
}

export function ProgressBar({
  label,
  fraction,
  pendingFraction = 0,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle('width');
  const fillStyle = [styles.fill, { backgroundColor: colors[color] }, transitionStyle];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toPct(fraction))}
      style={[styles.track, { backgroundColor: color === 'accent' ? colors.brandOverlay : colors.surfaceVariant }]}
    >
      {pendingFraction > 0 && (
        <Animated.View style={[fillStyle, styles.pending, { width: `${toPct(fraction + pendingFraction)}%` }]} />
      )}
      <Animated.View style={[fillStyle, { width: `${toPct(fraction)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { position: 'absolute', left: 0, height: BAR_HEIGHT, borderRadius: RADIUS.full },
  pending: { opacity: 0.35 },
});
