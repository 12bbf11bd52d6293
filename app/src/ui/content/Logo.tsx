import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

const VIEW_BOX_WIDTH = 34;
const VIEW_BOX_HEIGHT = 30;

interface LogoProps {
  width: number;
  /** `onBrand` and `watermark` are for the green surface; `onBackground` is for a screen or a plain card. */
  variant?: 'onBackground' | 'onBrand' | 'watermark';
}

export function Logo({ width, variant = 'onBackground' }: LogoProps): ReactElement {
  const { colors, dark } = useTheme();
  const isOnLightSurface = variant === 'onBackground' && !dark;
  const isWatermark = variant === 'watermark';

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Path
          d="M0 6A16 16 0 0 1 16 22V30A16 16 0 0 1 0 14Z"
          fill={isOnLightSurface ? colors.primary : colors.onBrand}
          fillOpacity={isWatermark ? 0.07 : 1}
        />
        <Path
          d="M34 0A16 16 0 0 0 18 16V30A16 16 0 0 0 34 14Z"
          fill={colors.accent}
          fillOpacity={isWatermark ? 0.16 : 1}
        />
      </Svg>
    </View>
  );
}
