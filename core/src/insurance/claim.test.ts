import { describe, expect, it } from 'vitest';
import { buildClaim } from '../../test/insuranceFixtures';
import { findDuplicateClaim, type ClaimSummary } from './claim';

describe('findDuplicateClaim', () => {
  it('matches the provider in any case and without accents', () => {
    const claims = [buildClaim({ id: 'first', providerName: 'Clinique Rivière' })];

    expect(findDuplicateClaim(claims, buildClaim({ providerName: 'clinique riviere ' }))?.id).toBe('first');
  });

  it.each<Partial<ClaimSummary>>([
    { status: 'Withdrawn' },
    { patientId: 'dependant' },
    { serviceDate: '2026-06-14' },
    { amountCents: 10_001 },
  ])('does not match a claim with %j', (difference) => {
    expect(findDuplicateClaim([buildClaim(difference)], buildClaim())).toBeUndefined();
  });
});
