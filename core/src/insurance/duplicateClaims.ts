import { sumCents } from '../money';
import { isActiveClaim, isConfirmedExpense, type ClaimSummary } from './claim';

type ExpenseIdentity = Pick<ClaimSummary, 'patientId' | 'serviceDate' | 'providerName' | 'amountCents'>;

const SPACES_AND_PUNCTUATION = /[\s\p{P}]/gu;

/** Ignores case, accents, spaces and punctuation. */
function isSameProviderName(first: string, second: string): boolean {
  const collator = new Intl.Collator('fr-CA', { sensitivity: 'base' });
  return collator.compare(first.replace(SPACES_AND_PUNCTUATION, ''), second.replace(SPACES_AND_PUNCTUATION, '')) === 0;
}

function hasSameIdentity(claim: ExpenseIdentity, expense: ExpenseIdentity): boolean {
  return (
    claim.patientId === expense.patientId &&
    claim.serviceDate === expense.serviceDate &&
    claim.amountCents === expense.amountCents &&
    isSameProviderName(claim.providerName, expense.providerName)
  );
}

function isRemainderClaim({ originalClaimId }: ClaimSummary): boolean {
  return originalClaimId !== null;
}

/** Returns the remainder claims of `originalClaims`. */
function listRemainders(claims: ClaimSummary[], originalClaims: ClaimSummary[]): ClaimSummary[] {
  return claims.filter(({ originalClaimId }) => originalClaims.some(({ id }) => id === originalClaimId));
}

/** Returns a claim that has paid `expense` or may still, also through the HSA after a rejection. */
export function findDuplicateClaim(claims: ClaimSummary[], expense: ExpenseIdentity): ClaimSummary | undefined {
  const identicalClaims = claims.filter((claim) => hasSameIdentity(claim, expense));
  return [...identicalClaims, ...listRemainders(claims, identicalClaims)].find(isActiveClaim);
}

/** A remainder's amount is no billed amount, so only an HSA claim that the member filled in can repeat it. */
function canBeDuplicates(first: ClaimSummary, second: ClaimSummary): boolean {
  const remainderCount = [first, second].filter(isRemainderClaim).length;
  return remainderCount === 0 || (remainderCount === 1 && first.type === 'hsa' && second.type === 'hsa');
}

/** Returns a Paid claim that the open `claim` repeats. */
export function findPaidDuplicate(claims: ClaimSummary[], claim: ClaimSummary): ClaimSummary | undefined {
  return claims.find(
    (other) => other.status === 'Paid' && canBeDuplicates(other, claim) && hasSameIdentity(other, claim),
  );
}

/** Returns the other submissions of the expense of `claim`: a Rejected claim and an identical one share an expense. */
function listResubmissions(claims: ClaimSummary[], claim: ClaimSummary): ClaimSummary[] {
  return claims.filter(
    (other) =>
      (claim.status === 'Rejected' || other.status === 'Rejected') &&
      !claim.isSeparateExpense &&
      !other.isSeparateExpense &&
      other.id !== claim.id &&
      !isRemainderClaim(other) &&
      hasSameIdentity(other, claim),
  );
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
    listResubmissions(claims, claim).some(
      (other) => isActiveClaim(other) || (isConfirmedExpense(other) && isSubmittedBefore(other, claim)),
    )
  );
}

/** Returns the remainder claims of `claim` and of the other submissions of its expense. */
export function listRemainderClaims(claims: ClaimSummary[], claim: ClaimSummary): ClaimSummary[] {
  return listRemainders(claims, [claim, ...listResubmissions(claims, claim)]);
}

/** Returns the most that the open `claim` can be paid, after every payment that `claims` made for its expense. */
export function calculateUnreimbursedCents(claims: ClaimSummary[], claim: ClaimSummary): number {
  const originalClaim = claims.find(({ id }) => id === claim.originalClaimId) ?? claim;
  const submissions = [originalClaim, ...listResubmissions(claims, originalClaim).filter(isConfirmedExpense)];
  // Each submission reports the same payment by another plan, or omits it.
  const otherPlanPaidCents = Math.max(...submissions.map((submission) => submission.otherPlanPaidCents));
  const paidCents = sumCents(
    [...submissions, ...listRemainders(claims, submissions)].map((other) => other.paidCents ?? 0),
  );
  return Math.max(0, originalClaim.amountCents - otherPlanPaidCents - paidCents);
}
