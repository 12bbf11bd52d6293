import { createContext } from 'react';
import type { Device } from './Device';
import { useRequiredContext } from '../react/useRequiredContext';

export const DeviceContext = createContext<Device | undefined>(undefined);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
