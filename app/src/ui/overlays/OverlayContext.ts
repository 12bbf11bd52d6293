import { createContext } from 'react';
import { useRequiredContext } from '../../react/useRequiredContext';

interface Overlays {
  /** In the order in which the sheets opened. */
  openSheetIds: string[];
  /** Returns the function that removes the sheet. */
  addSheet: (sheetId: string) => () => void;
  showToast: (message: string) => void;
}

export const OverlayContext = createContext<Overlays | undefined>(undefined);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
