import { useEffect, useId } from 'react';
import { useAndroidBackButton } from '../primitives/useAndroidBackButton';
import { useOverlays } from './OverlayContext';

/** Registers an open sheet with its host and with Android's back button. */
export function useSheetRegistration(onClose: () => void): { isCovered: boolean } {
  const sheetId = useId();
  const { openSheetIds, addSheet } = useOverlays();

  useEffect(() => addSheet(sheetId), [addSheet, sheetId]);
  useAndroidBackButton(onClose);

  return { isCovered: openSheetIds.slice(0, -1).includes(sheetId) };
}
