import { getPlanToday } from '../dates';
import type { PlanDeposits } from '../deposits';
import type { InsurancePlan } from '../insurance/insurancePlan';
import type { SavingsPlan } from '../savings/savingsPlan';
import { sortActionItems, type ActionItem } from './ActionItem';
import { listInsuranceActionItems } from './listInsuranceActionItems';
import { listSavingsActionItems } from './listSavingsActionItems';

export interface ActionItemSources {
  insurancePlans: InsurancePlan[];
  savingsPlans: SavingsPlan[];
  mandateNoticeDays: number;
  /** The items about claims that exist only on the phone. */
  draftItems: ActionItem[];
  dismissedIds: string[];
}

function listDepositItems(plan: PlanDeposits & { id: string }): ActionItem[] {
  if (plan.depositAccount !== null || plan.pendingPayoutCents === 0) {
    return [];
  }
  const id = `depositAccountMissing/${plan.id}`;
  return [
    {
      kind: 'depositAccountMissing',
      id,
      planId: plan.id,
      amountCents: plan.pendingPayoutCents,
      deadline: null,
      isRequired: true,
    },
  ];
}

/** Returns what Home lists, most urgent first. */
export function listActionItems(sources: ActionItemSources, now: Date): ActionItem[] {
  const { insurancePlans, savingsPlans, mandateNoticeDays, draftItems, dismissedIds } = sources;
  const items = sortActionItems([
    ...draftItems,
    ...insurancePlans.flatMap((plan) => listInsuranceActionItems(plan, getPlanToday(plan, now), dismissedIds)),
    ...insurancePlans.filter((plan) => plan.features.includes('directDeposit')).flatMap(listDepositItems),
    ...savingsPlans.flatMap((plan) => listSavingsActionItems(plan, getPlanToday(plan, now), mandateNoticeDays)),
    ...savingsPlans.flatMap(listDepositItems),
  ]);
  // Two plans yield the same RRSP item, because the room belongs to the member.
  return items.filter(
    ({ id }, index) => !dismissedIds.includes(id) && items.findIndex((item) => item.id === id) === index,
  );
}
