import type { Endpoint } from '@tandem/core';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { useSession } from '../session/SessionContext';
import { getEndpointKey, type OutboxEntry } from './OutboxEntry';

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useSession().outbox.state, (state) => state.entries);
}

/** Returns the completed fraction while the entry's files upload. */
export function useUploadProgress(entryId: string): number | undefined {
  return useStore(useSession().outbox.state, ({ upload }) =>
    upload?.entryId === entryId ? upload.progress : undefined,
  );
}

export interface QueuedMutation<Body> {
  entry: OutboxEntry;
  body: Body;
}

/** Returns the waiting and refused requests to `endpoint`, oldest first. */
export function useQueuedMutations<Body>(
  endpoint: Endpoint & { body: v.GenericSchema<unknown, Body> },
): QueuedMutation<Body>[] {
  return useOutboxEntries()
    .filter((entry) => entry.endpointKey === getEndpointKey(endpoint))
    .map((entry) => ({ entry, body: v.parse(endpoint.body, entry.request.body) }));
}

/** Returns the last waiting or refused request to `endpoint` for one resource. */
export function useLatestQueuedMutation<Body>(
  endpoint: Endpoint & { body: v.GenericSchema<unknown, Body> },
  resourceKey: string,
): QueuedMutation<Body> | undefined {
  return useQueuedMutations(endpoint)
    .filter(({ entry }) => entry.resourceKey === resourceKey)
    .at(-1);
}
