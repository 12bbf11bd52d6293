import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../ui';
import type { ClaimFieldProps } from './claimFormSchema';
import { useExpenseCheck } from './useExpenseCheck';

/** Shows an amount outside its limits at once, without waiting for blur. */
export function ClaimAmountField(props: ClaimFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isAmountOutOfRange, violation } = useExpenseCheck(props);

  return (
    <AmountField
      control={props.form.control}
      name="amount"
      label={t('claimForm.amount')}
      errorText={isAmountOutOfRange ? t('fieldErrors.claim_amount_out_of_range') : undefined}
      isInvalid={violation?.code === 'hsa_balance_exceeded'}
    />
  );
}
