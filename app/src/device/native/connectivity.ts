import NetInfo from '@react-native-community/netinfo';

// By default the library polls a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` with the current state, then on every network change. An unknown state counts as connected. */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected ?? true));
}
