import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while the component is mounted. Without `onPress`, the press passes through. */
export function useAndroidBackButton(onPress: (() => void) | undefined): void {
  const handlePress = useEffectEvent(() => {
    onPress?.();
    return onPress !== undefined;
  });

  // Subscribes once: Android calls the latest subscriber first, which must be the top component.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
