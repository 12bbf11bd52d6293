import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_TARGET } from '../theme/metrics';

/** May be asynchronous. It handles its own failures: the result is ignored. */
export type PressHandler = () => unknown;

export interface Action {
  label: string;
  onPress: PressHandler;
}

interface PressableProps extends AccessibilityProps, Pick<ViewProps, 'onLayout'> {
  onPress: PressHandler;
  isDisabled?: boolean;
  /** The smallest drawn width and height. `hitSlop` makes up the rest of the touch target. */
  minSize?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a full touch target and feedback on touch. */
export function Pressable({
  onPress,
  isDisabled = false,
  minSize = MIN_TOUCH_TARGET,
  role = 'button',
  style,
  ...props
}: PressableProps): ReactElement {
  return (
    <NativePressable
      role={role}
      disabled={isDisabled}
      hitSlop={Math.max(0, (MIN_TOUCH_TARGET - minSize) / 2)}
      onPress={() => void onPress()}
      style={({ pressed }) => [{ minWidth: minSize, minHeight: minSize }, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
