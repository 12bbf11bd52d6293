import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { useTransitionStyle } from '../theme/useTransitionStyle';

export const SWITCH_HEIGHT = 28;
const SWITCH_WIDTH = 46;
const THUMB_INSET = 3;

/** The drawing of a switch. The control around it handles presses. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle('transform');
  const thumbStyle = {
    backgroundColor: isOn ? colors.onPrimary : colors.surface,
    transform: [{ translateX: isOn ? SWITCH_WIDTH - SWITCH_HEIGHT : 0 }],
  };

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View style={[styles.thumb, thumbStyle, transitionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: SWITCH_WIDTH, height: SWITCH_HEIGHT, padding: THUMB_INSET, borderRadius: RADIUS.full },
  thumb: { width: SWITCH_HEIGHT - 2 * THUMB_INSET, height: SWITCH_HEIGHT - 2 * THUMB_INSET, borderRadius: RADIUS.full },
});
