import * as v from 'valibot';
import { maskedBankAccountSchema } from '../bankAccount';

/** Cancelled and Failed are final. */
const MANDATE_STATUSES = ['PendingSubmission', 'Active', 'Cancelled', 'Failed'] as const;

/** A member's pre-authorized debit agreement. It covers contributions to all of their plans. */
export const mandateSchema = v.object({
  id: v.string(),
  status: v.picklist(MANDATE_STATUSES),
  /** The end of the notice period. */
  activatesOn: v.string(),
  bankAccount: maskedBankAccountSchema,
  acceptedAt: v.string(),
});

export type MandateStatus = (typeof MANDATE_STATUSES)[number];
export type Mandate = v.InferOutput<typeof mandateSchema>;

/** A member has at most one open mandate. */
export function isOpenMandate({ status }: { status: MandateStatus }): boolean {
  return status === 'PendingSubmission' || status === 'Active';
}
