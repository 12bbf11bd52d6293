import type { Transaction } from '@tandem/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useRefetchOnReturn } from '../../query/useRefetchOnReturn';
import { AmountRow, Banner, Card } from '../../ui';
import { LEDGER_ENDPOINTS } from './ledgerEndpoints';
import { TradeList } from './TradeList';
import { TransactionHero } from './TransactionHero';
import { isFailedDebit, isReversedByInsurer } from './transactionLabels';
import { WithholdingCard } from './WithholdingCard';

export function TransactionDetail({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatLongDate } = useFormat();
  const { kind, status, bankAccountLast4, shortfallCents, withholding, trades } = transaction;
  const isWithdrawal = kind === 'Withdrawal';
  useRefetchOnReturn(LEDGER_ENDPOINTS, status === 'Pending');

  return (
    <>
      <TransactionHero transaction={transaction} />
      {status === 'Pending' && (
        <Banner
          tone="info"
          icon={Clock}
          message={t(isWithdrawal ? 'transactions.withdrawalPending' : 'transactions.contributionPending')}
        />
      )}
      {isFailedDebit(transaction) && <Banner tone="error" message={t('transactions.contributionFailed')} />}
      {isReversedByInsurer(transaction) && <Banner tone="info" message={t('transactions.reversedByInsurer')} />}
      {shortfallCents > 0 && (
        <Banner tone="warning" message={t('transactions.shortfall', { amount: formatAmount(shortfallCents) })} />
      )}
      <Card>
        <AmountRow label={t('transactions.date')} value={formatLongDate(transaction.occurredAt)} />
        {bankAccountLast4 !== null && (
          <AmountRow
            label={t(isWithdrawal ? 'transactions.paidTo' : 'transactions.debitedFrom')}
            value={t('transactions.maskedAccount', { last4: bankAccountLast4 })}
          />
        )}
      </Card>
      {withholding && <WithholdingCard withholding={withholding} />}
      {trades.length > 0 && <TradeList trades={trades} />}
    </>
  );
}
