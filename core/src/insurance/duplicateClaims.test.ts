import { describe, expect, it } from 'vitest';
import { buildClaim, buildHsaClaim } from '../../test/insuranceFixtures';
import type { ClaimSummary } from './claim';
import { calculateUnreimbursedCents, findDuplicateClaim } from './duplicateClaims';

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

describe('calculateUnreimbursedCents of a $100 claim', () => {
  it.each<[string, ClaimSummary[], number]>([
    ['an open duplicate', [buildClaim()], 10_000],
    ['a payment of $80', [PAID_CLAIM], 2000],
    ['a payment of $80 and its remainder', [PAID_CLAIM, buildPaidHsaClaim(2000, 'claim')], 0],
    ['a rejection and a remainder of $40', [REJECTED_CLAIM, buildPaidHsaClaim(4000, 'claim')], 6000],
    ['a payment of $80 and $15 from another plan', [{ ...PAID_CLAIM, otherPlanPaidCents: 1500 }], 500],
    ['an HSA claim for the whole expense', [buildPaidHsaClaim(10_000, null)], 0],
  ])('after %s', (_history, claims, expectedCents) => {
    expect(calculateUnreimbursedCents(claims, buildClaim({ id: 'resubmission' }))).toBe(expectedCents);
  });
});

describe('calculateUnreimbursedCents of a remainder claim', () => {
  it('subtracts the payment of a resubmission of its original claim', () => {
    const claims = [REJECTED_CLAIM, { ...PAID_CLAIM, id: 'resubmission' }];

    expect(calculateUnreimbursedCents(claims, buildHsaClaim({ originalClaimId: 'claim', amountCents: 4000 }))).toBe(
      2000,
    );
  });

  it('subtracts an HSA claim that the member submitted for the same amount', () => {
    const claims = [PAID_CLAIM, buildPaidHsaClaim(2000, null)];
    const remainderClaim = buildHsaClaim({ id: 'remainder', originalClaimId: 'claim', amountCents: 2000 });

    expect(calculateUnreimbursedCents(claims, remainderClaim)).toBe(0);
  });
});
