import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const INPUT_PADDING = 15;

interface InputBoxProps {
  isFocused: boolean;
  isInvalid: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The outlined box of every input. */
export function InputBox({ isFocused, isInvalid, style, children }: InputBoxProps): ReactElement {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.primary : colors.outline;
  const borderStyle = {
    borderColor: isInvalid ? colors.error : validColor,
    borderWidth: isFocused || isInvalid ? 2 : 1,
  };

  // The border is a layer of its own, so that a change of its width does not move the content.
  return (
    <View style={[styles.box, { backgroundColor: colors.surface }, style]}>
      <View style={[StyleSheet.absoluteFill, styles.border, borderStyle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: INPUT_PADDING,
    borderRadius: RADIUS.field,
  },
  border: { borderRadius: RADIUS.field, pointerEvents: 'none' },
});
