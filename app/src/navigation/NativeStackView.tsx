import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';
import type { StackViewProps } from './StackViewProps';

const HIDDEN_HEADER = { hidden: true };

export function NativeStackView({ items, backgroundColor }: StackViewProps): ReactElement {
  // The system adapts only its default transition to the reduced motion setting.
  const modalAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';

  return (
    <ScreenStack style={styles.stack}>
      {items.map((item, index) => (
        <ScreenStackItem
          key={item.key}
          screenId={item.key}
          activityState={2}
          style={StyleSheet.absoluteFill}
          contentStyle={{ backgroundColor }}
          aria-hidden={index < items.length - 1}
          headerConfig={HIDDEN_HEADER}
          // A native modal would draw above the lock and the bottom sheets, so a modal is a push with another animation.
          stackPresentation="push"
          stackAnimation={item.presentation === 'modal' ? modalAnimation : 'default'}
          replaceAnimation="push"
          // On Android, React Navigation handles the back gesture.
          gestureEnabled={Platform.OS === 'ios'}
          // From iOS 26 a swipe anywhere would go back, which competes with scrubbing a chart.
          fullScreenSwipeEnabled={false}
          hideKeyboardOnSwipe
          nativeBackButtonDismissalEnabled={false}
          preventNativeDismiss={item.isRemovalPrevented}
          onDismissed={(event) => item.onDismiss(event.nativeEvent.dismissCount)}
          onNativeDismissCancelled={(event) => item.onDismiss(event.nativeEvent.dismissCount)}
        >
          {item.element}
        </ScreenStackItem>
      ))}
    </ScreenStack>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1 } });
