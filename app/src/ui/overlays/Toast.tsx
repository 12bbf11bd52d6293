import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const ICONS = { success: CircleCheck, failure: CircleAlert };
const HEADER_BUTTON_INSET = 56;

export interface ToastProps {
  message: string;
  outcome: keyof typeof ICONS;
}

/**
 * Above a bar of height `bottomOffset`. Without one, it covers the header's title, which keeps it clear of the header's
 * buttons, the main figure, the keyboard and a footer. Touches pass through.
 */
export function Toast({ message, outcome, bottomOffset }: ToastProps & { bottomOffset?: number }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const position =
    bottomOffset === undefined
      ? { top: insets.top, left: HEADER_BUTTON_INSET, right: HEADER_BUTTON_INSET }
      : { bottom: bottomOffset + SPACING.md, left: SPACING.xl, right: SPACING.xl };
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={[styles.toast, position, { backgroundColor: colors.onSurface }]}
    >
      <Icon icon={ICONS[outcome]} color="background" />
      <Text variant="secondaryStrong" color="background" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
