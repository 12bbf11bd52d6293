import { describe, expect, it } from 'vitest';
import { buildClaim, buildHsaClaim } from '../../test/insuranceFixtures';
import type { ClaimSummary } from './claim';
import { calculateUnreimbursedCents, findDuplicateClaim, findPaidDuplicate } from './duplicateClaims';

const REJECTED_CLAIM = buildClaim({ status: 'Rejected', rejectionReason: 'notCovered' });
const PAID_CLAIM = buildClaim({ status: 'Paid', paidCents: 8000 });

function buildPaidHsaClaim(amountCents: number, originalClaimId: string | null) {
  return buildHsaClaim({ status: 'Paid', amountCents, paidCents: amountCents, originalClaimId });
}

describe('findDuplicateClaim', () => {
  it.each([
    'clinique riviere ',
    'Clinique  Rivière',
    'Clinique\u00a0Rivie\u0300re',
    'Clinique-Rivière.',
    'CLINIQUERIVIERE',
  ])('matches the provider %j', (providerName) => {
    const claims = [buildClaim({ id: 'first', providerName: 'Clinique Rivière' })];

    expect(findDuplicateClaim(claims, buildClaim({ providerName }))?.id).toBe('first');
  });

  it.each<Partial<ClaimSummary>>([
    { status: 'Withdrawn' },
    { patientId: 'dependant' },
    { serviceDate: '2026-06-14' },
    { providerName: 'Clinique Rivard' },
    { amountCents: 10_001 },
  ])('does not match a claim with %j', (difference) => {
    expect(findDuplicateClaim([buildClaim(difference)], buildClaim())).toBeUndefined();
  });

  it('matches the remainder claim of a rejected claim', () => {
    const claims = [REJECTED_CLAIM, buildPaidHsaClaim(4000, 'claim')];

    expect(findDuplicateClaim(claims, buildClaim())?.id).toBe('hsaClaim');
  });
});

describe('findPaidDuplicate', () => {
  const remainderClaim = buildHsaClaim({ id: 'remainder', originalClaimId: 'claim', amountCents: 2000 });

  it.each<[string, ClaimSummary, ClaimSummary]>([
    ['a claim repeats a Paid one', buildClaim({ id: 'resubmission' }), PAID_CLAIM],
    ['a claim repeats one that was Paid $0', buildClaim({ id: 'resubmission' }), { ...PAID_CLAIM, paidCents: 0 }],
    ['a claim repeats an HSA claim', buildClaim(), buildPaidHsaClaim(10_000, null)],
    ['a remainder repeats an HSA claim', remainderClaim, buildPaidHsaClaim(2000, null)],
    ['an HSA claim repeats a remainder', buildHsaClaim({ amountCents: 2000 }), buildPaidHsaClaim(2000, 'claim')],
  ])('matches when %s', (_case, claim, paidClaim) => {
    expect(findPaidDuplicate([paidClaim], claim)).toBe(paidClaim);
  });

  it.each<[string, ClaimSummary, ClaimSummary]>([
    ['an open claim', buildClaim({ id: 'resubmission' }), buildClaim()],
    ['the remainders of two expenses', remainderClaim, buildPaidHsaClaim(2000, 'secondVisit')],
    ['a claim and an equal remainder', buildClaim({ amountCents: 2000 }), buildPaidHsaClaim(2000, 'claim')],
  ])('does not match %s', (_case, claim, otherClaim) => {
    expect(findPaidDuplicate([otherClaim], claim)).toBeUndefined();
  });
});

describe('calculateUnreimbursedCents of a $100 claim', () => {
  it.each<[string, ClaimSummary[], number]>([
    ['an open duplicate', [buildClaim()], 10_000],
    ['a rejection and a remainder of $40', [REJECTED_CLAIM, buildPaidHsaClaim(4000, 'claim')], 6000],
    ['a rejection with $15 from another plan', [{ ...REJECTED_CLAIM, otherPlanPaidCents: 1500 }], 8500],
  ])('after %s', (_history, claims, expectedCents) => {
    expect(calculateUnreimbursedCents(claims, buildClaim({ id: 'resubmission' }))).toBe(expectedCents);
  });
});

describe('calculateUnreimbursedCents of a remainder claim', () => {
  const remainderClaim = buildHsaClaim({ originalClaimId: 'claim', amountCents: 4000 });
  const separateClaim = { ...PAID_CLAIM, id: 'secondVisit', isSeparateExpense: true };

  it.each<[string, ClaimSummary[], number]>([
    ['a rejection and a payment of $80', [REJECTED_CLAIM, { ...PAID_CLAIM, id: 'resubmission' }], 2000],
    ['a rejection and a separate expense', [REJECTED_CLAIM, separateClaim], 10_000],
    ['a payment of $80 and a separate expense', [PAID_CLAIM, separateClaim], 2000],
  ])('after %s', (_history, claims, expectedCents) => {
    expect(calculateUnreimbursedCents(claims, remainderClaim)).toBe(expectedCents);
  });
});
