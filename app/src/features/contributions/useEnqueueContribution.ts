import { createContributionEndpoint, type ContributionRequest } from '@tandem/core';
import { enqueueFormMutation } from '../../outbox/enqueueFormMutation';
import { useSession } from '../../session/SessionContext';
import { LEDGER_ENDPOINTS } from '../transactions/ledgerEndpoints';

/** Returns a function that resolves once the contribution is sent or waiting, and rejects when it is refused at once. */
export function useEnqueueContribution(): (request: ContributionRequest) => Promise<void> {
  const { outbox } = useSession();

  return async (request) => {
    await enqueueFormMutation(outbox, {
      id: request.id,
      resourceKey: `contributions/${request.id}`,
      endpoint: createContributionEndpoint,
      input: { body: request },
      invalidatedEndpoints: LEDGER_ENDPOINTS,
    });
  };
}
