import { errorResponseSchema, httpRequestSchema, type Endpoint } from '@tandem/core';
import * as v from 'valibot';

const uploadSchema = v.object({
  storageKey: v.string(),
  /** Relative to the app's private directory. The outbox deletes the file together with its entry. */
  path: v.string(),
  mime: v.string(),
});

/** The stored format. Entries outlive app updates: a change needs a new `schemaVersion` and a migration. */
export const outboxEntrySchema = v.object({
  schemaVersion: v.literal(1),
  id: v.string(),
  /** Ascending in order of creation. */
  sequence: v.number(),
  /** Entries with the same key are sent in order, such as `claims/{id}`. */
  resourceKey: v.string(),
  endpointKey: v.string(),
  uploads: v.array(uploadSchema),
  request: httpRequestSchema,
  invalidatedQueryKeys: v.array(v.array(v.string())),
  /** Whether `request` has left the phone, in which case the server may have committed it. */
  wasSent: v.boolean(),
  refusal: v.nullable(errorResponseSchema),
});

export type OutboxEntry = v.InferOutput<typeof outboxEntrySchema>;
export type OutboxUpload = v.InferOutput<typeof uploadSchema>;

export function getEndpointKey({ method, path }: Endpoint): string {
  return `${method} ${path}`;
}

/** Whether the server is known not to hold the entry's request, so that it can be edited or discarded. */
export function isEntryEditable(entry: OutboxEntry): boolean {
  return !entry.wasSent || entry.refusal !== null;
}
