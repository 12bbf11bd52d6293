import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from './metrics';

/** Returns the style that animates changes to an `Animated.View`, unless the member reduces motion. */
export function useTransitionStyle(property: 'width' | 'transform'): CSSTransitionProperties {
  const isMotionReduced = useReducedMotion();
  return { transitionProperty: property, transitionDuration: isMotionReduced ? 0 : ANIMATION_DURATION_MS };
}
