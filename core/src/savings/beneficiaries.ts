import * as v from 'valibot';
import { nameSchema, uuidSchema } from '../fields';
import type { Province } from '../provinces';

export const MAX_BENEFICIARY_COUNT = 10;
export const BENEFICIARY_RELATIONS = [
  'marriedSpouse',
  'civilUnionSpouse',
  'commonLawPartner',
  'child',
  'parent',
  'sibling',
  'other',
] as const;

export const beneficiarySchema = v.object({
  id: uuidSchema,
  name: nameSchema,
  relation: v.picklist(BENEFICIARY_RELATIONS, 'required'),
  sharePct: v.pipe(
    v.number('share_invalid'),
    v.integer('share_invalid'),
    v.minValue(1, 'share_invalid'),
    v.maxValue(100, 'share_invalid'),
  ),
  revocable: v.boolean(),
});

export function sumSharePct(beneficiaries: { sharePct: number }[]): number {
  return beneficiaries.reduce((totalPct, { sharePct }) => totalPct + sharePct, 0);
}

/** An empty list leaves the savings to the estate. */
export const beneficiaryListSchema = v.pipe(
  v.array(beneficiarySchema),
  v.maxLength(MAX_BENEFICIARY_COUNT),
  v.check((beneficiaries) => new Set(beneficiaries.map(({ id }) => id)).size === beneficiaries.length, 'invalid'),
  v.check((beneficiaries) => beneficiaries.length === 0 || sumSharePct(beneficiaries) === 100, 'shares_total_invalid'),
);

export const savedBeneficiarySchema = v.object({
  ...beneficiarySchema.entries,
  /** Irrevocable, with no consent on record. It blocks changes to this designation, and withdrawals. */
  isLocked: v.boolean(),
});

export type BeneficiaryRelation = (typeof BENEFICIARY_RELATIONS)[number];
export type Beneficiary = v.InferOutput<typeof beneficiarySchema>;
export type SavedBeneficiary = v.InferOutput<typeof savedBeneficiarySchema>;

/** Civil Code of Québec, article 2449: designating a married or civil-union spouse is irrevocable unless stated. */
export function isRevocableByDefault(relation: BeneficiaryRelation, province: Province): boolean {
  return !(province === 'QC' && (relation === 'marriedSpouse' || relation === 'civilUnionSpouse'));
}

export function isSameDesignation(first: Beneficiary, second: Beneficiary): boolean {
  return (
    first.id === second.id &&
    first.name === second.name &&
    first.relation === second.relation &&
    first.sharePct === second.sharePct &&
    first.revocable === second.revocable
  );
}

/** Returns a locked beneficiary that `newBeneficiaries` removes or changes. */
export function findChangedLockedBeneficiary(
  savedBeneficiaries: SavedBeneficiary[],
  newBeneficiaries: Beneficiary[],
): SavedBeneficiary | undefined {
  return savedBeneficiaries.find(
    (saved) => saved.isLocked && !newBeneficiaries.some((beneficiary) => isSameDesignation(saved, beneficiary)),
  );
}
