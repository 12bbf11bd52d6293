import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../theme/metrics';

// A scroll view clips its children's hitSlop, so it extends this far above and below the chips.
const HIT_SLOP_INSET = 5;

interface ChipScrollViewProps {
  /** The centre of the selected chip, from the left edge of `children`. */
  selectedCenterX: number | undefined;
  children: ReactNode;
}

/** One line of chips that extends to the edges of the screen and centres the selected one. */
export function ChipScrollView({ selectedCenterX, children }: ChipScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (selectedCenterX !== undefined) {
      const x = Math.max(0, SPACING.xl + selectedCenterX - width / 2);
      scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
    }
  }, [selectedCenterX, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.xl, marginVertical: -HIT_SLOP_INSET },
  content: { paddingHorizontal: SPACING.xl, paddingVertical: HIT_SLOP_INSET },
});
