import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable, type Action } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

type IconButtonVariant = 'plain' | 'surface' | 'tonal' | 'neutral';

const BACKGROUNDS: Record<IconButtonVariant, ColorName | undefined> = {
  plain: undefined,
  surface: 'surface',
  tonal: 'primaryContainer',
  neutral: 'surfaceVariant',
};

const MAX_BADGE_COUNT = 9;

export interface IconAction extends Action {
  icon: IconComponent;
  /** Drawn when above zero. `label` states the count for screen readers. */
  badgeCount?: number;
  isDisabled?: boolean;
}

interface IconButtonProps extends IconAction {
  variant?: IconButtonVariant;
  color?: ColorName;
  /** The diameter of the drawing. */
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  isDisabled = false,
  variant = 'plain',
  color,
  size = 44,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const background = BACKGROUNDS[variant];

  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      minSize={size}
      style={[styles.button, background && { backgroundColor: colors[background] }, isDisabled && styles.disabled]}
    >
      <Icon
        icon={icon}
        size={Math.round(size * (background ? 0.5 : 0.55))}
        color={color ?? (variant === 'tonal' ? 'primary' : 'onSurface')}
      />
      {badgeCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.error }]}>
          <Text variant="captionStrong" color="surface" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
