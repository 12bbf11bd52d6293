import { shiftDate, type IsoDate } from '../dates';
import { applyPercent } from '../money';
import { findRrspDeadline, listContributionAccounts, MIN_CONTRIBUTION_CENTS } from '../savings/contributions';
import { calculatePayrollAmounts } from '../savings/payroll';
import type { SavingsAccount } from '../savings/savingsAccount';
import type { SavingsPlan } from '../savings/savingsPlan';
import type { ActionItem } from './ActionItem';

/** Income Tax Act, subsection 146(1): a year's new RRSP room is 18% of earned income, up to the dollar limit. */
const RRSP_ROOM_PCT = 18;

function listEnrolmentItems(plan: SavingsPlan): ActionItem[] {
  if (plan.enrolled || !plan.features.includes('enrolment')) {
    return [];
  }
  const matchCents = plan.matchFormula && calculatePayrollAmounts(plan, 0)?.unclaimedMatchPerYearCents;
  const id = `unfinishedEnrolment/${plan.id}`;
  return [
    {
      kind: 'unfinishedEnrolment',
      id,
      planId: plan.id,
      amountCents: matchCents ?? null,
      deadline: null,
      isRequired: false,
    },
  ];
}

function listMatchItems(plan: SavingsPlan, today: IsoDate): ActionItem[] {
  const ratePct = plan.matchFormula?.maxRatePct ?? 0;
  if (!plan.enrolled || plan.contributionRatePct >= ratePct) {
    return [];
  }
  const amountCents = calculatePayrollAmounts(plan, plan.contributionRatePct)?.unclaimedMatchPerYearCents ?? null;
  const id = `unclaimedMatch/${plan.id}/${today.slice(0, 4)}`;
  return [{ kind: 'unclaimedMatch', id, planId: plan.id, ratePct, amountCents, deadline: null, isRequired: false }];
}

/** Estimates the part of one year's new room that payroll does not fill; `null` without a salary. */
function estimateUnusedRrspRoomCents(plan: SavingsPlan, account: SavingsAccount): number | null {
  const payroll = calculatePayrollAmounts(plan, plan.contributionRatePct);
  if (plan.annualSalaryCents === null || payroll === null) {
    return null;
  }
  const roomCents = Math.min(
    applyPercent(plan.annualSalaryCents, RRSP_ROOM_PCT),
    account.contributionLimit?.limitCents ?? Infinity,
  );
  const payrollCents =
    plan.payrollAccountType === 'TFSA' ? 0 : payroll.memberPerYearCents + payroll.employerPerYearCents;
  return roomCents - payrollCents;
}

/** Returns the last day to act on `deadline`: a first mandate needs its notice period before any debit. */
function findLastActionDate(
  { mandate }: SavingsPlan,
  deadline: IsoDate,
  mandateNoticeDays: number,
): IsoDate | undefined {
  if (mandate?.status === 'Active') {
    return deadline;
  }
  if (mandate?.status === 'PendingSubmission') {
    return mandate.activatesOn <= deadline ? deadline : undefined;
  }
  return shiftDate(deadline, { days: -mandateNoticeDays });
}

function listRrspDeadlineItems(plan: SavingsPlan, today: IsoDate, mandateNoticeDays: number): ActionItem[] {
  const rrspDeadline = findRrspDeadline(today);
  const account = listContributionAccounts(plan, today).find(({ type }) => type === 'RRSP');
  if (!rrspDeadline || !account || account.hasYearLumpSum) {
    return [];
  }
  const deadline = findLastActionDate(plan, rrspDeadline.deadline, mandateNoticeDays);
  const amountCents = estimateUnusedRrspRoomCents(plan, account);
  if (deadline === undefined || deadline < today || (amountCents !== null && amountCents < MIN_CONTRIBUTION_CENTS)) {
    return [];
  }
  const { taxYear } = rrspDeadline;
  const id = `rrspDeadline/${taxYear}`;
  return [
    {
      kind: 'rrspDeadline',
      id,
      planId: plan.id,
      accountId: account.id,
      taxYear,
      amountCents,
      deadline,
      isRequired: false,
    },
  ];
}

export function listSavingsActionItems(plan: SavingsPlan, today: IsoDate, mandateNoticeDays: number): ActionItem[] {
  if (plan.endsOn !== null && plan.endsOn < today) {
    return [];
  }
  return [
    ...listEnrolmentItems(plan),
    ...listMatchItems(plan, today),
    ...listRrspDeadlineItems(plan, today, mandateNoticeDays),
  ];
}
