import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { subscribeToKeyboard } from './subscribeToKeyboard';

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
