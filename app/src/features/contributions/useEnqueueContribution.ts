import { getHomeEndpoint, type ContributionRequest } from '@tandem/core';
import { enqueueFormMutation } from '../../outbox/enqueueFormMutation';
import { invalidateEndpoints } from '../../query/invalidateEndpoints';
import { useSession } from '../../session/SessionContext';
import { buildContributionMutation } from './buildContributionMutation';

/** Returns a function that resolves once the contribution is sent or waiting, and rejects when it is refused at once. */
export function useEnqueueContribution(): (request: ContributionRequest) => Promise<void> {
  const { outbox, queryClient } = useSession();

  return async (request) => {
    try {
      await enqueueFormMutation(outbox, buildContributionMutation(request));
    } catch (error) {
      // The cached plan allowed what the server refused, as when the mandate was cancelled elsewhere.
      await invalidateEndpoints(queryClient, [getHomeEndpoint]);
      throw error;
    }
  };
}
