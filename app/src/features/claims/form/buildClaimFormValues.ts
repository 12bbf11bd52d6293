import { CLAIM_TYPE_BY_BENEFIT, findBenefit, type InsurancePlan, type IsoDate } from '@tandem/core';
import type { Format } from '../../../i18n/useFormat';
import type { ClaimPrefill } from '../../../navigation/routes';
import { findOnlyBenefitCode, listClaimableDependants, listClaimTypes } from './claimChoices';
import type { ClaimFormValues } from './claimFormSchema';

/** Ignores a prefilled type, benefit or patient that `plan` no longer offers. */
export function buildClaimFormValues(
  plan: InsurancePlan,
  prefill: ClaimPrefill,
  today: IsoDate,
  { formatAmountText }: Format,
): ClaimFormValues {
  const benefit = findBenefit(plan, prefill.benefitCode ?? null);
  const types = listClaimTypes(plan);
  const requestedType = benefit ? CLAIM_TYPE_BY_BENEFIT[benefit.code] : prefill.type;
  const type = types.find((candidate) => candidate === requestedType) ?? types[0] ?? 'health';
  return {
    receipts: prefill.receipts ?? [],
    type,
    benefitCode: benefit?.code ?? findOnlyBenefitCode(plan, type),
    patientId: listClaimableDependants(plan, today).find(({ id }) => id === prefill.patientId)?.id ?? null,
    providerName: prefill.providerName ?? '',
    serviceDate: prefill.serviceDate ?? today,
    amount: prefill.amountCents ? formatAmountText(prefill.amountCents) : '',
    otherPlanPaid: prefill.otherPlanPaidCents ? formatAmountText(prefill.otherPlanPaidCents) : '',
  };
}
