import { linkPlanEndpoint } from '@tandem/core';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { linkPlan } from './linkPlan';

export function addLinkingRoutes(router: Router, dependencies: Dependencies): void {
  router.addMemberRoute(linkPlanEndpoint, ({ session, body, now }) =>
    linkPlan(dependencies, session.memberId, body, now),
  );
}
