import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.65 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  isCentered?: boolean;
}

/** A placeholder for a line of text or, with a greater `height`, for a card. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = RADIUS.card,
  isCentered = false,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceVariant },
        isCentered && { alignSelf: 'center' },
        !isMotionReduced && PULSE,
      ]}
    />
  );
}
