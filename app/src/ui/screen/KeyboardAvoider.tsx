import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { subscribeToKeyboard } from './subscribeToKeyboard';

interface KeyboardAvoiderProps {
  /** The part of the children's bottom padding that the keyboard may cover. */
  bottomInset: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// KeyboardAvoidingView ignores a keyboard that is open when it mounts, and Android sends no event when the focus
// then moves to one of its inputs, as from an amount to the password sheet.
function AndroidKeyboardAvoider({ bottomInset, style, children }: KeyboardAvoiderProps): ReactElement {
  const keyboardTop = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.metrics()?.screenY);
  const [height, setHeight] = useState(0);
  const paddingBottom = keyboardTop === undefined ? 0 : Math.max(0, height - keyboardTop - bottomInset);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.view, style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}

/** Fills the window and shrinks above the keyboard. Android is edge-to-edge, so neither platform resizes the window. */
export function KeyboardAvoider(props: KeyboardAvoiderProps): ReactElement {
  const { bottomInset, style, children } = props;

  return Platform.OS === 'android' ? (
    <AndroidKeyboardAvoider {...props} />
  ) : (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={[styles.view, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
