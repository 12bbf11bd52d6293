import { createContext } from 'react';
import { useRequiredContext } from '../../react/useRequiredContext';
import type { ToastProps } from './Toast';

/** `outcome` defaults to `success`. */
export type ShowToast = (message: string, outcome?: ToastProps['outcome']) => void;

interface Overlays {
  /** In the order in which the sheets opened. */
  openSheetIds: string[];
  /** Returns the function that removes the sheet. */
  addSheet: (sheetId: string) => () => void;
  showToast: ShowToast;
  setToastOffset: (bottomOffset: number | undefined) => void;
}

export const OverlayContext = createContext<Overlays | undefined>(undefined);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
