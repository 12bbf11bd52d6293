import { removePlanLinkEndpoint } from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { removePlanLink } from './removePlanLink';

export function addLinkingBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(removePlanLinkEndpoint, async ({ transaction, params, now }) => {
    await removePlanLink(transaction, params.planId, now);
    return {};
  });
}
