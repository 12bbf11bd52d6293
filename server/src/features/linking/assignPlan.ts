import type { EndpointResponse, linkPlanEndpoint } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import type { Config } from '../../Dependencies';
import { clearDepositAccount } from '../deposits/clearDepositAccount';
import { deleteUnconfirmedEnrolment } from '../enrolment/deleteUnconfirmedEnrolment';
import { getInsurancePlanWithCard } from '../insurance/getInsurancePlanWithCard';
import { getPlanTerms } from '../savings/getPlanTerms';
import type { LinkablePlan } from './lockLinkablePlan';

export type Link = EndpointResponse<typeof linkPlanEndpoint>;

/** Assigning a plan that the member already holds changes nothing, so a lost response can be retried. */
export async function assignPlan(
  transaction: DatabaseTransaction,
  config: Config,
  { plan, memberId }: { plan: LinkablePlan; memberId: string },
  now: Date,
): Promise<Link> {
  if (plan.memberId === null) {
    // The last member may have been an impostor: their bank account must not receive this member's payouts.
    if (plan.lastMemberId !== memberId) {
      await clearDepositAccount(transaction, plan.id);
      await deleteUnconfirmedEnrolment(transaction, plan.id);
    }
    await transaction
      .updateTable('plans')
      .set({ memberId, lastMemberId: memberId, linkedAt: now })
      .where('id', '=', plan.id)
      .execute();
    await transaction
      .updateTable('members')
      .set({ province: plan.province })
      .where('id', '=', memberId)
      .where('province', 'is', null)
      .execute();
  }
  if (plan.type === 'savings') {
    const { features } = await getPlanTerms(transaction, plan.id, now);
    return { planId: plan.id, features, card: null };
  }
  const { features, card } = await getInsurancePlanWithCard(transaction, plan.id, config.insurer.name, now);
  return { planId: plan.id, features, card };
}
