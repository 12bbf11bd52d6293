import type { PlanNumbers } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';

/** Needs the owner role, because the plan is not the member's yet. */
export function findPlanByNumbers(
  transaction: DatabaseTransaction,
  numbers: PlanNumbers,
): Promise<{ planId: string; allowsLinkByNumbersOnly: boolean } | undefined> {
  if (numbers.type === 'insurance') {
    return transaction
      .selectFrom('insurancePlans')
      .innerJoin('insuranceContracts', 'insuranceContracts.contractNo', 'insurancePlans.contractNo')
      .select(['planId', 'allowsLinkByNumbersOnly'])
      .where('insurancePlans.contractNo', '=', numbers.contractNo)
      .where('certificateNo', '=', numbers.certificateNo)
      .executeTakeFirst();
  }
  return transaction
    .selectFrom('savingsPlans')
    .innerJoin('savingsGroups', 'savingsGroups.groupNo', 'savingsPlans.groupNo')
    .select(['planId', 'allowsLinkByNumbersOnly'])
    .where('savingsPlans.groupNo', '=', numbers.groupNo)
    .where('memberNo', '=', numbers.memberNo)
    .executeTakeFirst();
}
