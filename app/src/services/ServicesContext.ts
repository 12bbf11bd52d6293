import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../react/useRequiredContext';
import type { Services } from './createServices';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useIsOffline(): boolean {
  return useStore(useServices().reachability, (state) => !state.isReachable);
}
