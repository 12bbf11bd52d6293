import { MAX_ATTACHMENT_COUNT, type ClaimSummary } from '@tandem/core';
import type { ClaimPrefill } from '../../../navigation/routes';
import { listDraftReceipts, toReceipt, type Receipt } from '../receipts/Receipt';
import type { ClaimDetail } from './useClaimDetailQuery';

export function listClaimReceipts({ claim, record }: ClaimDetail): Receipt[] {
  if (claim.isDraft && claim.outboxEntry && claim.originalClaimId === null) {
    return listDraftReceipts(claim.outboxEntry);
  }
  return record?.attachments.map(toReceipt) ?? [];
}

/** Everything but the date and the receipts. */
export function buildRepeatPrefill(claim: ClaimSummary): ClaimPrefill {
  const { type, benefitCode, patientId, providerName, amountCents, otherPlanPaidCents, shouldClaimRemainder } = claim;
  return { type, benefitCode, patientId, providerName, amountCents, otherPlanPaidCents, shouldClaimRemainder };
}

/** Requested documents can bring a claim above the number of receipts that a new claim accepts. */
export function buildCorrectionPrefill(claim: ClaimSummary, receipts: Receipt[]): ClaimPrefill {
  return {
    ...buildRepeatPrefill(claim),
    serviceDate: claim.serviceDate,
    receipts: receipts.slice(0, MAX_ATTACHMENT_COUNT),
  };
}
