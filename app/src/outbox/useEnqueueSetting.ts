import type { Endpoint, EndpointInput } from '@tandem/core';
import { useDevice } from '../device/DeviceContext';
import { useSession } from '../session/SessionContext';

/** Marks the entries that hold no typed input, so that signing out does not warn about them. */
export const SETTINGS_RESOURCE_KEY = 'settings';

type EnqueueSetting = <E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  invalidatedEndpoints: Endpoint[],
) => void;

/** Returns a function that sends a change in the background, after the app has applied it. */
export function useEnqueueSetting(): EnqueueSetting {
  const device = useDevice();
  const { outbox } = useSession();
  return (endpoint, input, invalidatedEndpoints) => {
    const id = device.createUuid();
    void outbox.enqueue({ id, resourceKey: SETTINGS_RESOURCE_KEY, endpoint, input, invalidatedEndpoints });
  };
}
