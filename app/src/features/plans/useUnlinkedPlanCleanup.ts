import { getHomeEndpoint, type Home } from '@tandem/core';
import { useEffect } from 'react';
import * as v from 'valibot';
import { deleteCacheExcept } from '../../query/createCachedRequest';
import { useSession } from '../../session/SessionContext';
import { createStoredValue } from '../../storage/createStoredValue';

/** When `home` no longer lists a plan, deletes the rest of the cache: a response does not always name its plan. */
export function useUnlinkedPlanCleanup(home: Home | undefined): void {
  const session = useSession();

  useEffect(() => {
    if (!home) {
      return;
    }
    const storedPlanIds = createStoredValue(session.cacheStorage, 'planIds', v.array(v.string()));
    const planIds = [...home.insurancePlans, ...home.savingsPlans].map(({ id }) => id);
    if (storedPlanIds.get()?.some((planId) => !planIds.includes(planId))) {
      void deleteCacheExcept(session, getHomeEndpoint);
    }
    storedPlanIds.set(planIds);
  }, [session, home]);
}
