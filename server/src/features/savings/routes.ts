import {
  deleteGoalEndpoint,
  saveAllocationEndpoint,
  saveBeneficiariesEndpoint,
  saveContributionRateEndpoint,
  saveGoalEndpoint,
} from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Session } from '../../http/authentication';
import type { Router } from '../../http/Router';
import { saveBeneficiaries } from './beneficiaries';
import { assertEnrolled, assertFeature, getPlanTermsForUpdate, type PlanTerms } from './getPlanTerms';
import { deleteGoal, saveGoal } from './goals';
import { saveAllocation } from './saveAllocation';
import { saveContributionRate } from './saveContributionRate';
import { transferBalance } from './transferBalance';

interface PlanRequest {
  session: Session;
  params: { planId: string };
  now: Date;
}

export function addSavingsRoutes(router: Router, { database }: Dependencies): void {
  /** Runs `update` on the request's plan, locked and enrolled. */
  function updatePlan(
    { session, params, now }: PlanRequest,
    update: (transaction: DatabaseTransaction, plan: PlanTerms) => Promise<void>,
  ): Promise<object> {
    return runMemberTransaction(database, session.memberId, async (transaction) => {
      const plan = await getPlanTermsForUpdate(transaction, params.planId, now);
      assertEnrolled(plan);
      await update(transaction, plan);
      return {};
    });
  }

  router.addMemberRoute(saveContributionRateEndpoint, (request) =>
    updatePlan(request, (transaction, plan) =>
      saveContributionRate(transaction, plan, request.body.contributionRatePct, request.now),
    ),
  );

  router.addMemberRoute(saveGoalEndpoint, (request) =>
    updatePlan(request, (transaction, plan) => {
      assertFeature(plan, 'goals');
      return saveGoal(transaction, plan, { id: request.params.goalId, ...request.body });
    }),
  );

  router.addMemberRoute(deleteGoalEndpoint, (request) =>
    updatePlan(request, (transaction, plan) => {
      assertFeature(plan, 'goals');
      return deleteGoal(transaction, plan.id, request.params.goalId);
    }),
  );

  router.addMemberRoute(saveBeneficiariesEndpoint, (request) =>
    updatePlan(request, (transaction, plan) => {
      assertFeature(plan, 'beneficiaries');
      return saveBeneficiaries(transaction, plan.id, request.body.beneficiaries, request.now);
    }),
  );

  router.addMemberRoute(saveAllocationEndpoint, (request) =>
    updatePlan(request, (transaction, plan) => {
      assertFeature(plan, 'investments');
      const { transferId, allocation } = request.body;
      return transferId === null
        ? saveAllocation(transaction, plan, allocation)
        : transferBalance(transaction, plan, { transferId, allocation }, request.now);
    }),
  );
}
