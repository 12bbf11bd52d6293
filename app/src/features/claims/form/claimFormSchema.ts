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
  return v.pipe(
    v.object({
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
    }),
    v.forward(
      v.partialCheck(
        [['type'], ['benefitCode']],
        ({ type, benefitCode }) => type === 'hsa' || benefitCode !== null,
        'required',
      ),
      ['benefitCode'],
    ),
    v.forward(
      v.partialCheck(
        [['amount'], ['otherPlanPaid']],
        ({ amount, otherPlanPaid }) => otherPlanPaid === 0 || otherPlanPaid < amount,
        'other_plan_amount_too_large',
      ),
      ['otherPlanPaid'],
    ),
  );
}
