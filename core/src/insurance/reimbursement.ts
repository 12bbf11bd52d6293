import * as v from 'valibot';
import { applyPercent } from '../money';

export const reimbursementInputsSchema = v.object({
  amountCents: v.number(),
  coveragePct: v.number(),
  eligibleLimitCents: v.nullish(v.number()),
  deductibleRemainingCents: v.optional(v.number()),
  maximumRemainingCents: v.nullish(v.number()),
  otherPlanPaidCents: v.optional(v.number()),
});

export type ReimbursementInputs = v.InferOutput<typeof reimbursementInputsSchema>;

export interface Reimbursement {
  eligibleCents: number;
  deductibleCents: number;
  paidCents: number;
}

/** The deductions, in order of application. With `paidCents` they add up to the billed amount. */
export interface ItemizedReimbursement {
  aboveLimitCents: number;
  deductibleCents: number;
  memberShareCents: number;
  aboveMaximumCents: number;
  otherPlanReductionCents: number;
  paidCents: number;
}

export function itemizeReimbursement(inputs: ReimbursementInputs): ItemizedReimbursement {
  const eligibleCents = Math.min(inputs.amountCents, inputs.eligibleLimitCents ?? Infinity);
  const deductibleCents = Math.min(eligibleCents, inputs.deductibleRemainingCents ?? 0);
  const coveredCents = applyPercent(eligibleCents - deductibleCents, inputs.coveragePct);
  const withinMaximumCents = Math.min(coveredCents, inputs.maximumRemainingCents ?? Infinity);
  const unpaidEligibleCents = Math.max(0, eligibleCents - (inputs.otherPlanPaidCents ?? 0));
  const paidCents = Math.min(withinMaximumCents, unpaidEligibleCents);
  return {
    aboveLimitCents: inputs.amountCents - eligibleCents,
    deductibleCents,
    memberShareCents: eligibleCents - deductibleCents - coveredCents,
    aboveMaximumCents: coveredCents - withinMaximumCents,
    otherPlanReductionCents: withinMaximumCents - paidCents,
    paidCents,
  };
}

export function calculateReimbursement(inputs: ReimbursementInputs): Reimbursement {
  const { aboveLimitCents, deductibleCents, paidCents } = itemizeReimbursement(inputs);
  return { eligibleCents: inputs.amountCents - aboveLimitCents, deductibleCents, paidCents };
}
