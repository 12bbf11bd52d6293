import type { Transaction } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { SuccessState } from '../../ui';
import { OutcomeScreen } from '../savings/OutcomeScreen';

export function WithdrawalOutcome({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatLongDate } = useFormat();
  const { id, amountCents, accountType, occurredAt, withholding } = transaction;

  return (
    <OutcomeScreen transactionId={id}>
      <SuccessState
        title={t('withdrawals.sentTitle', { amount: formatAmount(withholding?.netCents ?? amountCents) })}
        message={t('withdrawals.sentMessage', {
          amount: formatAmount(amountCents),
          account: t(`savings.accountNames.${accountType}`),
          date: formatLongDate(occurredAt),
        })}
      />
    </OutcomeScreen>
  );
}
