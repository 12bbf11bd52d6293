import {
  claimAmountSchema,
  findClaimViolation,
  parseAmountCents,
  type ClaimViolation,
  type Expense,
} from '@tandem/core';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useFormat } from '../../../i18n/useFormat';
import { usePlanToday } from '../../plans/queries';
import type { ClaimFieldProps } from './claimFormSchema';

interface ExpenseCheck {
  isAmountOutOfRange: boolean;
  isOtherPlanAmountTooLarge: boolean;
  violation: ClaimViolation | undefined;
  /** Set once the form describes an expense that can be claimed. */
  expense: Expense | undefined;
}

/** Applies the plan's rules to the form as the member types. */
export function useExpenseCheck({ form, plan }: ClaimFieldProps): ExpenseCheck {
  const { locale } = useFormat();
  const today = usePlanToday(plan);
  const [type, benefitCode, patientId, serviceDate, amount, otherPlanPaid] = useWatch({
    control: form.control,
    name: ['type', 'benefitCode', 'patientId', 'serviceDate', 'amount', 'otherPlanPaid'],
  });
  const amountCents = parseAmountCents(amount, locale);
  const otherPlanPaidCents = parseAmountCents(otherPlanPaid, locale) ?? 0;
  const isAmountValid = v.is(claimAmountSchema, amountCents);
  const expense = {
    type,
    benefitCode,
    patientId,
    serviceDate,
    amountCents: isAmountValid ? amountCents : 0,
    otherPlanPaidCents,
  };
  const violation = findClaimViolation(plan, expense, today);
  // A benefit that is not chosen yet is reported by its own field.
  const isBenefitMissing = violation?.code === 'benefit_not_covered' && benefitCode === null;

  return {
    isAmountOutOfRange: amountCents !== null && !isAmountValid,
    isOtherPlanAmountTooLarge: isAmountValid && otherPlanPaidCents >= amountCents,
    violation: isBenefitMissing ? undefined : violation,
    expense: !violation && otherPlanPaidCents < expense.amountCents ? expense : undefined,
  };
}
