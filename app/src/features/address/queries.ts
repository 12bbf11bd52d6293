import { getAddressEndpoint, saveAddressEndpoint, type Address } from '@tandem/core';
import { useLatestQueuedMutation, type QueuedMutation } from '../../outbox/useQueuedMutations';
import type { QueryState } from '../../query/QueryState';
import { useApiQuery } from '../../query/useApiQuery';

export const ADDRESS_RESOURCE_KEY = 'address';

export function useAddressQuery(): QueryState<{ address: Address | null }> {
  return useApiQuery(getAddressEndpoint, {});
}

export function useQueuedAddress(): QueuedMutation<Address> | undefined {
  return useLatestQueuedMutation(saveAddressEndpoint, ADDRESS_RESOURCE_KEY);
}
