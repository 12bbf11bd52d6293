import { sumCents } from '../money';
import { isActiveClaim, isConfirmedExpense, type ClaimSummary } from './claim';

type ExpenseIdentity = Pick<ClaimSummary, 'patientId' | 'serviceDate' | 'providerName' | 'amountCents'>;

const SPACES_AND_PUNCTUATION = /[\s\p{P}]/gu;

/** Ignores case, accents, spaces and punctuation. */
function isSameProviderName(first: string, second: string): boolean {
  const collator = new Intl.Collator('fr-CA', { sensitivity: 'base' });
  return collator.compare(first.replace(SPACES_AND_PUNCTUATION, ''), second.replace(SPACES_AND_PUNCTUATION, '')) === 0;
}

function isSameExpense(claim: ExpenseIdentity, expense: ExpenseIdentity): boolean {
  return (
    claim.patientId === expense.patientId &&
    claim.serviceDate === expense.serviceDate &&
    claim.amountCents === expense.amountCents &&
    isSameProviderName(claim.providerName, expense.providerName)
  );
}

/** Returns the claims that describe `expense`, and their remainder claims. */
function listExpenseClaims(claims: ClaimSummary[], expense: ExpenseIdentity): ClaimSummary[] {
  const matchingIds = claims.filter((claim) => isSameExpense(claim, expense)).map(({ id }) => id);
  return claims.filter((claim) => matchingIds.some((id) => id === claim.id || id === claim.originalClaimId));
}

/** Returns a claim that has paid `expense` or may still, also through the HSA after a rejection. */
export function findDuplicateClaim(claims: ClaimSummary[], expense: ExpenseIdentity): ClaimSummary | undefined {
  return listExpenseClaims(claims, expense).find(isActiveClaim);
}

function isSubmittedBefore(first: ClaimSummary, second: ClaimSummary): boolean {
  return first.submittedAt === second.submittedAt ? first.id < second.id : first.submittedAt < second.submittedAt;
}

/**
 * Whether `claim` is Rejected and its expense already counts through another of `claims`: one that is paid or open,
 * or an earlier one that was rejected for coverage.
 */
export function isRejectedDuplicate(claim: ClaimSummary, claims: ClaimSummary[]): boolean {
  return (
    claim.status === 'Rejected' &&
    claims
      .filter((other) => other.originalClaimId === null && isSameExpense(other, claim))
      .some((other) => isActiveClaim(other) || (isConfirmedExpense(other) && isSubmittedBefore(other, claim)))
  );
}

/** Returns the remainder claims of `claim` and of the Rejected claims for the same expense. */
export function listRemainderClaims(claims: ClaimSummary[], claim: ClaimSummary): ClaimSummary[] {
  const rejectedClaims = claims.filter((other) => other.status === 'Rejected' && isSameExpense(other, claim));
  return claims.filter(({ originalClaimId }) => [claim, ...rejectedClaims].some(({ id }) => id === originalClaimId));
}

function calculateExpenseBalanceCents(claims: ClaimSummary[], claim: ClaimSummary): number {
  const confirmedClaims = listExpenseClaims(claims, claim).filter(isConfirmedExpense);
  // Each claim for the expense reports the same payment by another plan, or omits it.
  const otherPlanPaidCents = Math.max(...[claim, ...confirmedClaims].map((other) => other.otherPlanPaidCents));
  const paidCents = sumCents(confirmedClaims.map((other) => other.paidCents ?? 0));
  return Math.max(0, claim.amountCents - otherPlanPaidCents - paidCents);
}

/** Returns the most that the open `claim` can be paid, after every payment that `claims` made for its expense. */
export function calculateUnreimbursedCents(claims: ClaimSummary[], claim: ClaimSummary): number {
  const originalClaim = claims.find(({ id }) => id === claim.originalClaimId) ?? claim;
  return Math.min(calculateExpenseBalanceCents(claims, claim), calculateExpenseBalanceCents(claims, originalClaim));
}
