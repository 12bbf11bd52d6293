import { parseAmountCents } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { AmountField } from '../../../ui';
import type { ClaimFieldProps } from './claimFormSchema';
import { useExpenseCheck } from './useExpenseCheck';

/** Shows an amount outside its limits at once, without waiting for blur. */
export function ClaimAmountField({ form, plan }: ClaimFieldProps): ReactElement {
  const { t } = useTranslation();
  const { locale, formatAmountText } = useFormat();
  const { isAmountOutOfRange, violation } = useExpenseCheck({ form, plan });

  function normalizeAmountText(): void {
    const amountCents = parseAmountCents(form.getValues('amount'), locale);
    if (amountCents !== null) {
      form.setValue('amount', formatAmountText(amountCents));
    }
  }

  return (
    <AmountField
      control={form.control}
      name="amount"
      label={t('claimForm.amount')}
      errorText={isAmountOutOfRange ? t('fieldErrors.claim_amount_out_of_range') : undefined}
      isInvalid={violation?.code === 'hsa_balance_exceeded'}
      onBlur={normalizeAmountText}
    />
  );
}
