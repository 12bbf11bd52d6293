import { removePlanLinkEndpoint } from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { clearDepositAccount } from '../deposits/clearDepositAccount';
import { findPlanMemberId } from '../plans/findPlanMemberId';
import { lockPlan } from '../plans/lockPlan';
import { unlinkPlan } from './unlinkPlan';

export function addLinkingBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(removePlanLinkEndpoint, async ({ transaction, params: { planId }, now }) => {
    await lockPlan(transaction, planId);
    const memberId = await findPlanMemberId(transaction, planId);
    if (memberId !== null) {
      await unlinkPlan(transaction, { planId, memberId }, now);
    }
    // The link may have been an impostor's, who could have entered their own bank account.
    await clearDepositAccount(transaction, planId);
    return {};
  });
}
