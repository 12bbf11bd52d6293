import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../../ui';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // From the centre, in unscaled points, so that zooming keeps the same point in the middle.
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset(x: number, y: number, targetScale: number): { x: number; y: number } {
    'worklet';
    const hiddenFraction = (1 - 1 / targetScale) / 2;
    const maxX = size.get().width * hiddenFraction;
    const maxY = size.get().height * hiddenFraction;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    offset.set(limitOffset(offset.get().x, offset.get().y, scale.get()));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { x, y } = offset.get();
    offset.set(limitOffset(x + changeX / scale.get(), y + changeY / scale.get(), scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      offset.set(withTiming(limitOffset(size.get().width / 2 - x, size.get().height / 2 - y, targetScale)));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }, { translateX: offset.get().x }, { translateY: offset.get().y }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)} style={styles.viewport}>
        <Animated.Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise downsample the photo to the unzoomed size.
          resizeMethod="none"
          onError={onError}
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
