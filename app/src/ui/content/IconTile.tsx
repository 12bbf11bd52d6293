import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { RADIUS } from '../theme/metrics';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

export const ICON_TILE_SIZE = 40;

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
  /** Draws a light icon on the tone's strong colour. */
  isSolid?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = ICON_TILE_SIZE,
  isRound = false,
  isSolid = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? RADIUS.full : (RADIUS.field * size) / ICON_TILE_SIZE,
    backgroundColor: colors[isSolid ? foreground : background],
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon icon={icon} size={size / 2} color={isSolid ? 'onPrimary' : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
