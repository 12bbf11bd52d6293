import type { Endpoint, EndpointInput, EndpointResponse } from '@tandem/core';
import { useSession } from '../session/SessionContext';
import { invalidateEndpoints } from './invalidateEndpoints';

/** Returns a function for a write that needs the server's response. Every other write goes through the outbox. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  invalidatedEndpoints: Endpoint[],
): (input: EndpointInput<E>) => Promise<EndpointResponse<E>> {
  const { api, queryClient } = useSession();
  return async (input) => {
    const response = await api.callEndpoint(endpoint, input);
    await invalidateEndpoints(queryClient, invalidatedEndpoints);
    return response;
  };
}
