import { AppState as NativeAppState } from 'react-native';
import type { AppState } from '../Device';

export function subscribeToAppState(listener: (state: AppState) => void): () => void {
  const subscription = NativeAppState.addEventListener('change', (state) => {
    if (state !== 'unknown' && state !== 'extension') {
      listener(state);
    }
  });
  return () => subscription.remove();
}
