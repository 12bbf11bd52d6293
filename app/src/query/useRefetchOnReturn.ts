import type { Endpoint } from '@tandem/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../device/DeviceContext';
import { useSession } from '../session/SessionContext';
import { invalidateEndpoints } from './invalidateEndpoints';

/**
 * While `isEnabled`, refetches `endpoints` each time the member returns to the screen or to the app, whatever the age
 * of the cache. It is for a status that can change at any time. `endpoints` must be a constant.
 */
export function useRefetchOnReturn(endpoints: Endpoint[], isEnabled: boolean): void {
  const device = useDevice();
  const { queryClient } = useSession();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isEnabled || !isFocused) {
      return undefined;
    }
    void invalidateEndpoints(queryClient, endpoints);
    return device.subscribeToAppState((appState) => {
      if (appState === 'active') {
        void invalidateEndpoints(queryClient, endpoints);
      }
    });
  }, [isEnabled, isFocused, endpoints, device, queryClient]);
}
