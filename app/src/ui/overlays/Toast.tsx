import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { ANIMATION_DURATION_MS, HEADER_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const ICONS = { success: CircleCheck, failure: CircleAlert };

export interface ToastProps {
  message: string;
  outcome: keyof typeof ICONS;
}

/** Below the header, clear of the back button, the keyboard and a footer. Touches pass through. */
export function Toast({ message, outcome }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={[styles.toast, { top: insets.top + HEADER_HEIGHT + SPACING.xs, backgroundColor: colors.onSurface }]}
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
    left: SPACING.xl,
    right: SPACING.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: RADIUS.field,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
