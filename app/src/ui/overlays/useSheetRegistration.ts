import { useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useOverlays } from './OverlayContext';

/** Registers an open sheet with its host and with Android's back button. */
export function useSheetRegistration(onClose: () => void): { isCovered: boolean } {
  const sheetId = useId();
  const { openSheetIds, addSheet } = useOverlays();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => addSheet(sheetId), [addSheet, sheetId]);

  // Subscribes once: Android calls the latest subscriber first, which must be the top sheet.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return { isCovered: openSheetIds.slice(0, -1).includes(sheetId) };
}
