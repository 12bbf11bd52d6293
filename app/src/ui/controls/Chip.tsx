import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable, type Action } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface ChipProps extends Action, Pick<ViewProps, 'onLayout'> {
  isSelected?: boolean;
  trailingIcon?: IconComponent;
  role?: 'button' | 'radio';
  /** Defaults to `label`. */
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  trailingIcon,
  role = 'button',
  'aria-label': accessibleName,
  onLayout,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'onSurface';
  const colorStyle = {
    backgroundColor: isSelected ? colors.primary : colors.surface,
    borderColor: isSelected ? colors.primary : colors.outlineVariant,
  };

  return (
    <Pressable
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      onLayout={onLayout}
      minSize={38}
      style={[styles.chip, colorStyle]}
    >
      <Text variant="secondaryStrong" color={contentColor} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={contentColor} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
