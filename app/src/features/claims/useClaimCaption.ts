import type { Expense, InsurancePlan } from '@tandem/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { getPatientName, getServiceName } from './claimLabels';

/** `Dental · Noor · Jan 9`. The patient is left out when it is the member. */
export function useClaimCaption(plan: InsurancePlan, expense: Expense): string {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const dependantName = expense.patientId && getPatientName(plan, expense.patientId);
  return [getServiceName(t, expense), dependantName, formatShortDate(expense.serviceDate)].filter(Boolean).join(' · ');
}
