import type { EndpointResponse, linkPlanEndpoint, PlanNumbers } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import { limitFailedAttempts, type AttemptLimit } from '../../security/attemptLimits';
import { getInsurancePlanWithCard } from '../insurance/getInsurancePlanWithCard';
import { getPlanTerms } from '../savings/getPlanTerms';
import { findPlanByNumbers } from './findPlanByNumbers';

const LINK_LIMIT: AttemptLimit = {
  name: 'link',
  maxAttemptCount: 5,
  windowMinutes: 60,
  lockMinutes: 30,
  errorCode: 'linking_locked',
};

async function assignPlan(
  transaction: DatabaseTransaction,
  memberId: string,
  numbers: PlanNumbers,
  now: Date,
): Promise<string> {
  const match = await findPlanByNumbers(transaction, numbers);
  if (!match) {
    throw new ApiError('plan_not_found', `no ${numbers.type} plan has these numbers`);
  }
  const plan = await transaction
    .selectFrom('plans')
    .select(['id', 'memberId', 'holderEmail', 'province'])
    .where('id', '=', match.planId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (plan.memberId === memberId) {
    return plan.id;
  }
  if (plan.memberId !== null) {
    throw new ApiError('plan_already_linked', 'the plan is linked to another member');
  }
  const member = await transaction
    .selectFrom('members')
    .select(['email', 'province'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const areNumbersSufficient =
    plan.holderEmail === null ? match.allowsLinkByNumbersOnly : plan.holderEmail === member.email;
  if (!areNumbersSufficient) {
    throw new ApiError('plan_not_found', `no ${numbers.type} plan has these numbers`);
  }
  await transaction.updateTable('plans').set({ memberId, linkedAt: now }).where('id', '=', plan.id).execute();
  if (member.province === null) {
    await transaction.updateTable('members').set({ province: plan.province }).where('id', '=', memberId).execute();
  }
  return plan.id;
}

/** Linking a plan that the member already holds succeeds, so a lost response can be retried. */
export function linkPlan(
  { database, config }: Dependencies,
  memberId: string,
  numbers: PlanNumbers,
  now: Date,
): Promise<EndpointResponse<typeof linkPlanEndpoint>> {
  return limitFailedAttempts(database, LINK_LIMIT, memberId, now, () =>
    runOwnerTransaction(database, async (transaction) => {
      const planId = await assignPlan(transaction, memberId, numbers, now);
      if (numbers.type === 'savings') {
        const { features } = await getPlanTerms(transaction, planId, now);
        return { planId, features, card: null };
      }
      const { features, card } = await getInsurancePlanWithCard(transaction, planId, config.insurer.name, now);
      return { planId, features, card };
    }),
  );
}
