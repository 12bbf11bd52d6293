import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable, type Action } from '../primitives/Pressable';
import { Spinner } from '../primitives/Spinner';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

type ButtonVariant = 'primary' | 'tonal' | 'text' | 'destructive' | 'destructiveText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  destructiveText: { foreground: 'error' },
};

const COMPACT_HEIGHT = 48;

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a button among content rather than in a footer. */
  isCompact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? 'onSurfaceVariant' : foreground;
  const filledStyle = background && {
    minHeight: isCompact ? COMPACT_HEIGHT : CONTROL_HEIGHT,
    backgroundColor: colors[isDisabled ? 'surfaceVariant' : background],
  };

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, filledStyle]}
    >
      {isLoading && (
        <View aria-hidden>
          <Spinner color={contentColor} />
        </View>
      )}
      {icon && !isLoading && <Icon icon={icon} color={contentColor} />}
      <Text variant="bodyStrong" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  compact: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
