import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Pressable, RADIUS, SPACING, Text, useTheme, type Action, type IconComponent } from '../../../ui';

export const TILE_HEIGHT = 88;

/** A button that adds a receipt from one source. */
export function ReceiptSourceTile({ icon, label, onPress }: Action & { icon: IconComponent }): ReactElement {
  const { colors } = useTheme();

  return (
    <Pressable aria-label={label} onPress={onPress} style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Icon icon={icon} size={22} color="primary" />
      <Text
        variant="captionStrong"
        color="primary"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.field,
  },
});
