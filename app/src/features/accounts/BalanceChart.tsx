import type { AccountPerformance } from '@tandem/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { LineChart } from 'react-native-wagmi-charts';
import { RADIUS, useTheme } from '../../ui';
import { BALANCE_STROKE, NET_DEPOSITS_STROKE } from './chartStrokes';

/** The library reserves this much of its height for axis labels, which this chart does not have. */
const AXIS_LABEL_HEIGHT = 40;
/** A shorter touch scrolls the screen. */
const CURSOR_DELAY_MS = 120;
const DOT_SIZE = 16;

interface BalanceChartProps {
  points: AccountPerformance['points'];
  height: number;
  /** Receives -1 when the finger lifts. */
  onCursorIndexChange: (index: number) => void;
}

export function BalanceChart({ points, height, onCursorIndexChange }: BalanceChartProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const size = { width, height: height + AXIS_LABEL_HEIGHT };
  const data = {
    balance: points.map(({ date, balanceCents }) => ({ timestamp: Date.parse(date), value: balanceCents })),
    netDeposits: points.map(({ date, netDepositCents }) => ({ timestamp: Date.parse(date), value: netDepositCents })),
  };

  return (
    <LineChart.Provider data={data} onCurrentIndexChange={onCursorIndexChange}>
      <LineChart.Group style={[styles.group, { height }]}>
        <LineChart id="netDeposits" {...size}>
          <LineChart.Path
            color={colors[NET_DEPOSITS_STROKE.color]}
            width={NET_DEPOSITS_STROKE.width}
            pathProps={{ strokeDasharray: NET_DEPOSITS_STROKE.dashes }}
          />
        </LineChart>
        <LineChart id="balance" {...size}>
          <LineChart.Path
            color={colors[BALANCE_STROKE.color]}
            width={BALANCE_STROKE.width}
            pathProps={{ strokeLinejoin: 'round' }}
          >
            <LineChart.Gradient />
          </LineChart.Path>
          <LineChart.Cursor type="line" minDurationMs={CURSOR_DELAY_MS}>
            <CursorMarker />
          </LineChart.Cursor>
        </LineChart>
      </LineChart.Group>
    </LineChart.Provider>
  );
}

function CursorMarker(): ReactElement {
  const { colors } = useTheme();
  const { currentX, currentY, isActive } = LineChart.useChart();
  const lineStyle = useAnimatedStyle(() => ({
    opacity: isActive.get() ? 1 : 0,
    transform: [{ translateX: currentX.get() }],
  }));
  const dotStyle = useAnimatedStyle(() => ({
    opacity: isActive.get() ? 1 : 0,
    transform: [{ translateX: currentX.get() - DOT_SIZE / 2 }, { translateY: currentY.get() - DOT_SIZE / 2 }],
  }));

  return (
    <>
      <Animated.View style={[styles.line, { backgroundColor: colors.outline }, lineStyle]} />
      <Animated.View
        style={[
          styles.dot,
          { backgroundColor: colors[BALANCE_STROKE.color], borderColor: colors.background },
          dotStyle,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderWidth: 3, borderRadius: RADIUS.full },
});
