import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const DISMISS_DISTANCE = 64;

interface SheetHandleProps {
  /** Receives the distance dragged downward, and 0 when the drag ends. */
  onDrag: (offset: number) => void;
  onDismiss: () => void;
}

export function SheetHandle({ onDrag, onDismiss }: SheetHandleProps): ReactElement {
  const { colors } = useTheme();
  const startYRef = useRef(0);

  function getOffset(event: GestureResponderEvent): number {
    return Math.max(0, event.nativeEvent.pageY - startYRef.current);
  }

  function endDrag(event: GestureResponderEvent): void {
    onDrag(0);
    if (getOffset(event) > DISMISS_DISTANCE) {
      onDismiss();
    }
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        startYRef.current = event.nativeEvent.pageY;
      }}
      onResponderMove={(event) => onDrag(getOffset(event))}
      onResponderRelease={endDrag}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => onDrag(0)}
      style={styles.area}
    >
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: 30, alignItems: 'center', paddingTop: 10, userSelect: 'none' },
  handle: { width: 36, height: 4, borderRadius: RADIUS.full },
});
