import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import {
  beneficiaryListSchema,
  findChangedLockedBeneficiary,
  isRevocableByDefault,
  type Beneficiary,
} from './beneficiaries';

const SPOUSE: Beneficiary = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Alex',
  relation: 'marriedSpouse',
  sharePct: 60,
  revocable: false,
};
const CHILD: Beneficiary = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Léo',
  relation: 'child',
  sharePct: 40,
  revocable: true,
};

describe('beneficiaryListSchema', () => {
  it('refuses shares of 60% and 30%', () => {
    const result = v.safeParse(beneficiaryListSchema, [SPOUSE, { ...CHILD, sharePct: 30 }]);

    expect(result.issues?.[0].message).toBe('shares_total_invalid');
  });

  it('accepts an empty list, which means the estate', () => {
    expect(v.parse(beneficiaryListSchema, [])).toEqual([]);
  });
});

describe('isRevocableByDefault', () => {
  it.each([
    ['marriedSpouse', 'QC', false],
    ['civilUnionSpouse', 'QC', false],
    ['commonLawPartner', 'QC', true],
    ['marriedSpouse', 'ON', true],
  ] as const)('for a %s in %s is %s', (relation, province, isRevocable) => {
    expect(isRevocableByDefault(relation, province)).toBe(isRevocable);
  });
});

describe('findChangedLockedBeneficiary', () => {
  const savedBeneficiaries = [
    { ...SPOUSE, isLocked: true },
    { ...CHILD, isLocked: false },
  ];

  it.each<[string, Beneficiary[]]>([
    ['removal', [CHILD]],
    ['new share', [{ ...SPOUSE, sharePct: 50 }]],
    ['new name', [{ ...SPOUSE, name: 'Sam' }]],
    ['change to revocable', [{ ...SPOUSE, revocable: true }]],
  ])('finds the %s of a locked beneficiary', (_change, beneficiaries) => {
    expect(findChangedLockedBeneficiary(savedBeneficiaries, beneficiaries)?.name).toBe('Alex');
  });

  it('allows changes to the others', () => {
    expect(findChangedLockedBeneficiary(savedBeneficiaries, [SPOUSE, { ...CHILD, name: 'Emma' }])).toBeUndefined();
  });
});
