import * as v from 'valibot';

export const SAVINGS_ACCOUNT_TYPES = ['RRSP', 'TFSA', 'DPSP', 'pension'] as const;

/** The types that a member can contribute to and withdraw from. */
export const PERSONAL_ACCOUNT_TYPES = ['RRSP', 'TFSA'] as const;

const holdingSchema = v.object({
  fundId: v.string(),
  /** A decimal with six fraction digits. */
  units: v.string(),
  valueCents: v.number(),
});

export const savingsAccountSchema = v.object({
  id: v.string(),
  type: v.picklist(SAVINGS_ACCOUNT_TYPES),
  /** The sum of `holdings`. A pending withdrawal has already left it; a pending contribution has not entered it. */
  balanceCents: v.number(),
  /** What the member can withdraw now: `balanceCents`, or 0 when withdrawals are not allowed or are blocked. */
  availableCents: v.number(),
  pendingContributionCents: v.number(),
  holdings: v.array(holdingSchema),
  /** Pending and settled contributions of this calendar year, from every source. */
  yearContributionCents: v.number(),
  /** Whether one of those contributions came from the member's bank account. */
  hasYearLumpSum: v.boolean(),
  /** The federal dollar limit of this year, or of the latest year on record. `null` for a DPSP or pension. */
  contributionLimit: v.nullable(v.object({ year: v.number(), limitCents: v.number() })),
});

export type SavingsAccountType = (typeof SAVINGS_ACCOUNT_TYPES)[number];
export type PersonalAccountType = (typeof PERSONAL_ACCOUNT_TYPES)[number];
export type Holding = v.InferOutput<typeof holdingSchema>;
export type SavingsAccount = v.InferOutput<typeof savingsAccountSchema>;

export function isPersonalAccountType(type: SavingsAccountType): type is PersonalAccountType {
  return PERSONAL_ACCOUNT_TYPES.some((personalType) => personalType === type);
}
