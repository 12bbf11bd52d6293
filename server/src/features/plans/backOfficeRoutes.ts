import { endCoverageEndpoint, listPlansEndpoint } from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { endCoverage } from './endCoverage';
import { listPlans } from './listPlans';

export function addPlanBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(listPlansEndpoint, ({ transaction, query }) => listPlans(transaction, query));

  router.addBackOfficeRoute(endCoverageEndpoint, async ({ transaction, params, body }) => {
    await endCoverage(transaction, params.planId, body.endsOn);
    return {};
  });
}
