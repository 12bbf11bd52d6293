import type { Home } from '@tandem/core';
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
  const member = await transaction
    .selectFrom('members')
    .select(['id', 'email', 'language', 'province', 'termsVersion'])
    .executeTakeFirstOrThrow();
  const plans = await transaction
    .selectFrom('plans')
    .select(['id', 'type', 'holderFirstName'])
    .orderBy('linkedAt')
    .orderBy('id')
    .execute();

  const home: Home = {
    member: { ...member, firstName: plans[0]?.holderFirstName ?? null },
    insurer,
    mandateNoticeDays,
    unreadNotificationCount: await countUnreadNotifications(transaction),
    insurancePlans: [],
    savingsPlans: [],
  };
  for (const { id, type } of plans) {
    if (type === 'insurance') {
      home.insurancePlans.push(await getInsurancePlanWithCard(transaction, id, insurer.name, now));
    } else {
      home.savingsPlans.push(await getSavingsPlan(transaction, id, now));
    }
  }
  return home;
}
