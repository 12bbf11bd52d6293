import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { HeroAmount } from '../../ui';
import { formatTransactionAmount, getTransactionBadge, getTransactionType } from './transactionLabels';
import type { ListedTransaction } from './useQueuedContributions';

export function TransactionHero({ transaction }: { transaction: ListedTransaction }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const typeName = t(`transactions.types.${getTransactionType(transaction)}`);

  return (
    <HeroAmount
      badge={getTransactionBadge(t, transaction)}
      amount={formatTransactionAmount(format, transaction)}
      captionBelow={`${typeName} · ${t(`savings.accountNames.${transaction.accountType}`)}`}
    />
  );
}
