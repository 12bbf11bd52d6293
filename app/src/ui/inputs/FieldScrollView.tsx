import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SPACING } from '../theme/metrics';
import { FieldScopeContext, type InputRef } from './FieldScopeContext';

/** A scroll view that keeps the focused field, with its label and error, above the keyboard. */
export function FieldScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [inputRefs, setInputRefs] = useState<InputRef[]>([]);

  function revealFocusedField(): void {
    viewportRef.current?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
      focusedFieldRef.current?.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
        const hiddenHeight = fieldY + fieldHeight + SPACING.md - (viewportY + viewportHeight);
        const distance = Math.min(Math.max(0, hiddenHeight), fieldY - viewportY);
        if (distance !== 0) {
          scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current + distance });
        }
      });
    });
  }

  function revealAboveKeyboard(): void {
    if (Keyboard.isVisible()) {
      revealFocusedField();
    }
  }

  function setFocusedField(frame: View | null): void {
    focusedFieldRef.current = frame;
    revealAboveKeyboard();
  }

  // Created once, because each input's effect depends on it.
  const [addInput] = useState(() => (inputRef: InputRef) => {
    setInputRefs((refs) => [...refs, inputRef]);
    return () => setInputRefs((refs) => refs.filter((ref) => ref !== inputRef));
  });

  return (
    <FieldScopeContext value={{ inputRefs, addInput, setFocusedField }}>
      <View ref={viewportRef} onLayout={revealFocusedField} style={styles.viewport}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
          scrollEventThrottle={16}
          onScroll={(event) => {
            scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
          }}
          onContentSizeChange={revealAboveKeyboard}
          {...props}
        >
          {children}
        </ScrollView>
      </View>
    </FieldScopeContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, flexShrink: 1 },
});
