import {
  BENEFIT_CODES,
  CLAIM_TYPES,
  claimAmountSchema,
  createAmountTextSchema,
  dateSchema,
  nameSchema,
  type InsurancePlan,
  type Locale,
} from '@tandem/core';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { receiptSchema } from '../receipts/Receipt';

/** What the member has entered so far, valid or not. */
export const claimFormValuesSchema = v.object({
  receipts: v.array(receiptSchema),
  type: v.picklist(CLAIM_TYPES),
  benefitCode: v.nullable(v.picklist(BENEFIT_CODES)),
  patientId: v.nullable(v.string()),
  providerName: v.string(),
  serviceDate: v.string(),
  amount: v.string(),
  otherPlanPaid: v.string(),
});

export type ClaimFormValues = v.InferOutput<typeof claimFormValuesSchema>;

/** The amounts are in cents. */
export type ValidClaimForm = Omit<ClaimFormValues, 'amount' | 'otherPlanPaid'> & {
  amount: number;
  otherPlanPaid: number;
};

export type ClaimForm = UseFormReturn<ClaimFormValues, unknown, ValidClaimForm>;

export interface ClaimFieldProps {
  form: ClaimForm;
  plan: InsurancePlan;
}

export function createClaimFormSchema(locale: Locale): v.GenericSchema<ClaimFormValues, ValidClaimForm> {
  const amountTextSchema = createAmountTextSchema(locale);
  const entries = {
    ...claimFormValuesSchema.entries,
    receipts: v.pipe(v.array(receiptSchema), v.minLength(1, 'attachment_count_out_of_range')),
    providerName: nameSchema,
    serviceDate: dateSchema,
    amount: v.pipe(amountTextSchema, claimAmountSchema),
    otherPlanPaid: v.pipe(
      v.string(),
      v.transform((text) => text.trim() || '0'),
      amountTextSchema,
    ),
  };
  const requiredBenefitSchema = v.pipe(
    entries.benefitCode,
    v.check((code) => code !== null, 'required'),
  );

  return v.pipe(
    v.variant('type', [
      v.object({ ...entries, type: v.literal('hsa') }),
      v.object({ ...entries, benefitCode: requiredBenefitSchema }),
    ]),
    v.forward(
      v.check(({ amount, otherPlanPaid }) => otherPlanPaid < amount, 'other_plan_amount_too_large'),
      ['otherPlanPaid'],
    ),
  );
}
