import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../react/useRequiredContext';
import type { Services } from './createServices';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useIsServerUnreachable(): boolean {
  return useStore(useServices().reachability, (state) => !state.isReachable);
}

/** `offline` when the phone has no connection, `unreachable` when it has one and the server does not respond. */
export type ConnectionFailure = 'offline' | 'unreachable';

export function useConnectionFailure(): ConnectionFailure | undefined {
  const isConnected = useStore(useServices().connectivity, (state) => state.isConnected);
  const isServerUnreachable = useIsServerUnreachable();
  if (!isServerUnreachable) {
    return undefined;
  }
  return isConnected ? 'unreachable' : 'offline';
}
