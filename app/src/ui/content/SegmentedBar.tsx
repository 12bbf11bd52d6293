import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { ColorName } from '../theme/colors';
import { BAR_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { useTransitionStyle } from '../theme/useTransitionStyle';

interface SegmentedBarProps {
  /** A text summary, for screen readers only. */
  label: string;
  /** Each `fraction` is from 0 to 1. Segments that total more than 1 shrink to fit. */
  segments: { key: string; fraction: number; color: ColorName }[];
}

export function SegmentedBar({ label, segments }: SegmentedBarProps): ReactElement {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle('width');

  return (
    <View accessible role="img" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {segments
        .filter(({ fraction }) => fraction > 0)
        .map(({ key, fraction, color }) => (
          <Animated.View
            key={key}
            style={[styles.segment, { width: `${fraction * 100}%`, backgroundColor: colors[color] }, transitionStyle]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: SPACING.xxs, height: BAR_HEIGHT, borderRadius: RADIUS.full },
  segment: { flexShrink: 1, borderRadius: RADIUS.full },
});
