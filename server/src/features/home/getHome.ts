import type { Home, PlanType } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import type { Config } from '../../Dependencies';
import { getInsurancePlanWithCard } from '../insurance/getInsurancePlanWithCard';
import { countUnreadNotifications } from '../notifications/inbox';
import { getSavingsPlan } from '../savings/getSavingsPlan';

/** `transaction` is a member transaction: row-level security selects the member and their plans. */
export async function getHome(
  transaction: DatabaseTransaction,
  { insurer, mandateNoticeDays }: Config,
  now: Date,
): Promise<Home> {
  const [member, plans, unreadNotificationCount] = await Promise.all([
    transaction
      .selectFrom('members')
      .select(['id', 'email', 'language', 'province', 'termsVersion'])
      .executeTakeFirstOrThrow(),
    transaction
      .selectFrom('plans')
      .select(['id', 'type', 'holderFirstName'])
      .orderBy('linkedAt')
      .orderBy('id')
      .execute(),
    countUnreadNotifications(transaction),
  ]);
  const listPlanIds = (planType: PlanType): string[] =>
    plans.filter(({ type }) => type === planType).map(({ id }) => id);
  const [insurancePlans, savingsPlans] = await Promise.all([
    Promise.all(listPlanIds('insurance').map((id) => getInsurancePlanWithCard(transaction, id, insurer.name, now))),
    Promise.all(listPlanIds('savings').map((id) => getSavingsPlan(transaction, id, now))),
  ]);

  return {
    member: { ...member, firstName: plans[0]?.holderFirstName ?? null },
    insurer,
    mandateNoticeDays,
    unreadNotificationCount,
    insurancePlans,
    savingsPlans,
  };
}
