import { createContext, type ComponentType } from 'react';
import type { StackViewProps } from '../navigation/StackViewProps';
import { useRequiredContext } from '../react/useRequiredContext';
import type { PdfViewProps } from './PdfViewProps';

/** The native views that the entry point injects. */
export interface DeviceViews {
  StackView: ComponentType<StackViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}

export const DeviceViewsContext = createContext<DeviceViews | undefined>(undefined);

export function useDeviceViews(): DeviceViews {
  return useRequiredContext(DeviceViewsContext, 'DeviceViewsContext');
}
