import { linkPlanEndpoint, unlinkPlanEndpoint, verifyLinkEndpoint } from '@tandem/core';
import { runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { linkPlan, verifyLink } from './linkPlan';
import { unlinkPlan } from './unlinkPlan';

export function addLinkingRoutes(router: Router, dependencies: Dependencies): void {
  router.addMemberRoute(linkPlanEndpoint, ({ session, body, now }) =>
    linkPlan(dependencies, session.memberId, body, now),
  );

  router.addMemberRoute(verifyLinkEndpoint, ({ session, body, now }) =>
    verifyLink(dependencies, session.memberId, body, now),
  );

  router.addMemberRoute(unlinkPlanEndpoint, async ({ session, params, now }) => {
    const link = { planId: params.planId, memberId: session.memberId };
    await runOwnerTransaction(dependencies.database, (transaction) => unlinkPlan(transaction, link, now));
    return {};
  });
}
