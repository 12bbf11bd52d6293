import { ERROR_STATUSES, type Endpoint } from '@tandem/core';
import { ApiError } from '../api/ApiError';
import type { Mutation, Outbox } from './createOutbox';

/**
 * Resolves once the mutation is accepted or waiting. A refusal of the first attempt rejects and leaves no entry,
 * because the form still holds the input.
 */
export async function enqueueFormMutation<E extends Endpoint>(
  outbox: Outbox,
  mutation: Mutation<E>,
): Promise<'accepted' | 'waiting'> {
  const entry = await outbox.enqueue(mutation);
  if (entry?.refusal) {
    await outbox.discard(entry.id);
    throw new ApiError(ERROR_STATUSES.validation_failed, entry.refusal);
  }
  return entry ? 'waiting' : 'accepted';
}
