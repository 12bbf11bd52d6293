import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import { useTheme } from '../../ui';

/** The minimum. The line stretches to the space that is left in its row. */
const WIDTH = 100;
const HEIGHT = 52;
const STROKE_WIDTH = 2;
/** Leaves room for the fill below the lowest value. */
const LINE_HEIGHT = 38;

/** A decorative trend line for two or more `values`. It uses plain SVG, so Home does not load the chart library. */
export function Sparkline({ values }: { values: number[] }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const maxValue = Math.max(...values);
  const valueRange = maxValue - Math.min(...values);
  const stepWidth = (WIDTH - 2 * STROKE_WIDTH) / (values.length - 1);
  const points = values
    .map((value, index) => {
      const depth = valueRange === 0 ? 0.5 : (maxValue - value) / valueRange;
      return `${STROKE_WIDTH + index * stepWidth},${STROKE_WIDTH + depth * LINE_HEIGHT}`;
    })
    .join(' ');

  return (
    <View aria-hidden style={styles.sparkline}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.savings} stopOpacity={0.24} />
            <Stop offset="1" stopColor={colors.savings} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={`${STROKE_WIDTH},${HEIGHT} ${points} ${WIDTH - STROKE_WIDTH},${HEIGHT}`}
          fill={`url(#${gradientId})`}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={colors.savings}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { width: WIDTH, flexGrow: 1 },
});
