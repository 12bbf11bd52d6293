import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

interface KeyboardAvoiderProps {
  /** The part of the children's bottom padding that the keyboard may cover. */
  bottomInset: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fills the window and shrinks above the keyboard. Android is edge-to-edge, so neither platform resizes the window. */
export function KeyboardAvoider({ bottomInset, style, children }: KeyboardAvoiderProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={[styles.view, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
