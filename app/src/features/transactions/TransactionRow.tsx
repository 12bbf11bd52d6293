import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../device/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';
import {
  formatTransactionAmount,
  getTransactionBadge,
  getTransactionType,
  TRANSACTION_ICONS,
} from './transactionLabels';
import type { ListedTransaction } from './useQueuedContributions';

interface TransactionRowProps {
  transaction: ListedTransaction;
  /** Pass `false` in a list of one account. */
  hasAccountType?: boolean;
}

/** Opens its transaction. A Settled one has no badge. */
export function TransactionRow({ transaction, hasAccountType = true }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const navigation = useStackNavigation();
  const type = getTransactionType(transaction);
  const shortDate = format.formatShortDate(transaction.occurredAt);
  const dateText = shortDate === format.formatShortDate(now.getTime()) ? t('common.today') : shortDate;

  return (
    <ListRow
      icon={TRANSACTION_ICONS[type]}
      tone="savings"
      title={t(`transactions.types.${type}`)}
      subtitle={hasAccountType ? `${t(`savings.accountTypes.${transaction.accountType}`)} · ${dateText}` : dateText}
      value={formatTransactionAmount(format, transaction)}
      valueColor={transaction.status === 'Failed' ? 'onSurfaceVariant' : undefined}
      badge={transaction.status === 'Settled' ? undefined : getTransactionBadge(t, transaction)}
      onPress={() => navigation.push('TransactionDetail', { transactionId: transaction.id })}
    />
  );
}
