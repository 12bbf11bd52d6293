import { createContributionEndpoint, type ContributionRequest } from '@tandem/core';
import type { Mutation } from '../../outbox/createOutbox';
import { LEDGER_ENDPOINTS } from '../transactions/ledgerEndpoints';

export function buildContributionMutation(request: ContributionRequest): Mutation<typeof createContributionEndpoint> {
  return {
    id: request.id,
    resourceKey: `contributions/${request.id}`,
    endpoint: createContributionEndpoint,
    input: { body: request },
    invalidatedEndpoints: LEDGER_ENDPOINTS,
  };
}
