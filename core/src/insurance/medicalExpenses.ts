import { isWithinPeriod, shiftDate, type IsoDate, type Period } from '../dates';
import { sumCents } from '../money';
import { isConfirmedExpense, type ClaimSummary } from './claim';
import { isRejectedDuplicate, listRemainderClaims } from './duplicateClaims';

export interface ExpenseTotals {
  billedCents: number;
  /** By this plan, another plan and the HSA. */
  reimbursedCents: number;
  outOfPocketCents: number;
}

export interface MedicalExpense extends ExpenseTotals {
  patientId: string | null;
  serviceDate: IsoDate;
  providerName: string;
}

/** A remainder claim and a rejected claim that was submitted again both repeat another claim's expense. */
function isDistinctExpense(claim: ClaimSummary, claims: ClaimSummary[]): boolean {
  return claim.originalClaimId === null && isConfirmedExpense(claim) && !isRejectedDuplicate(claim, claims);
}

/** Returns each expense among the decided `claims` once. */
export function listMedicalExpenses(claims: ClaimSummary[]): MedicalExpense[] {
  return claims
    .filter((claim) => isDistinctExpense(claim, claims))
    .map((claim) => {
      const { patientId, serviceDate, providerName, amountCents, otherPlanPaidCents } = claim;
      const relatedClaims = [claim, ...listRemainderClaims(claims, claim)];
      const reimbursedCents = otherPlanPaidCents + sumCents(relatedClaims.map(({ paidCents }) => paidCents ?? 0));
      // A card claim is recorded even when the HSA has paid its expense already.
      const outOfPocketCents = Math.max(0, amountCents - reimbursedCents);
      return { patientId, serviceDate, providerName, billedCents: amountCents, reimbursedCents, outOfPocketCents };
    });
}

export function sumExpenses(expenses: ExpenseTotals[]): ExpenseTotals {
  return {
    billedCents: sumCents(expenses.map(({ billedCents }) => billedCents)),
    reimbursedCents: sumCents(expenses.map(({ reimbursedCents }) => reimbursedCents)),
    outOfPocketCents: sumCents(expenses.map(({ outOfPocketCents }) => outOfPocketCents)),
  };
}

/**
 * Returns the 12-month period ending in `year` with the highest out-of-pocket total, which the medical expense tax
 * credit lets a member choose. Among equal periods, the calendar year comes first.
 */
export function findHighestExpensePeriod(expenses: MedicalExpense[], year: number): Period & ExpenseTotals {
  function sumPeriodExpenses(endsOn: IsoDate): Period & ExpenseTotals {
    const period = { startsOn: shiftDate(shiftDate(endsOn, { months: -12 }), { days: 1 }), endsOn };
    return { ...period, ...sumExpenses(expenses.filter(({ serviceDate }) => isWithinPeriod(serviceDate, period))) };
  }

  // The total rises only on the date of an expense, so a maximum ends on one, or on the first day of the year.
  const expenseDates = expenses.map(({ serviceDate }) => serviceDate).filter((date) => date.startsWith(`${year}-`));
  return [`${year}-01-01`, ...expenseDates]
    .map(sumPeriodExpenses)
    .reduce(
      (best, period) => (period.outOfPocketCents > best.outOfPocketCents ? period : best),
      sumPeriodExpenses(`${year}-12-31`),
    );
}
