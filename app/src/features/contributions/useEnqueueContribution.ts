import { createContributionEndpoint, ERROR_STATUSES, type ContributionRequest } from '@tandem/core';
import { ApiError } from '../../api/ApiError';
import { useSession } from '../../session/SessionContext';
import { LEDGER_ENDPOINTS } from '../transactions/ledgerEndpoints';

/**
 * Returns a function that resolves once the contribution is sent or waiting. A refusal of the first attempt rejects and
 * leaves no entry, because the form still holds the input.
 */
export function useEnqueueContribution(): (request: ContributionRequest) => Promise<void> {
  const { outbox } = useSession();

  return async (request) => {
    const entry = await outbox.enqueue({
      id: request.id,
      resourceKey: `contributions/${request.id}`,
      endpoint: createContributionEndpoint,
      input: { body: request },
      invalidatedEndpoints: LEDGER_ENDPOINTS,
    });
    if (entry?.refusal) {
      await outbox.discard(entry.id);
      throw new ApiError(ERROR_STATUSES.validation_failed, entry.refusal);
    }
  };
}
