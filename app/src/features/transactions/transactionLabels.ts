import {
  BALANCE_SIGN_BY_KIND,
  type TransactionKind,
  type TransactionSource,
  type TransactionStatus,
  type TransactionSummary,
} from '@tandem/core';
import type { TFunction } from 'i18next';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Receipt from 'lucide-react-native/icons/receipt';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Format } from '../../i18n/useFormat';
import { getEntryBadge } from '../../outbox/getEntryBadge';
import type { IconComponent, StatusBadgeProps, Tone } from '../../ui';
import type { ListedTransaction } from './useQueuedContributions';

/** The source of a contribution, or the kind of any other transaction. */
type TransactionType = TransactionSource | Exclude<TransactionKind, 'Contribution'>;

export const TRANSACTION_ICONS: Record<TransactionType, IconComponent> = {
  member: ArrowDownLeft,
  payroll: Wallet,
  employer: Briefcase,
  Withdrawal: ArrowUpRight,
  Fee: Receipt,
  Return: TrendingUp,
  Transfer: ArrowLeftRight,
};

const STATUS_TONES: Record<TransactionStatus, Tone> = { Pending: 'warning', Settled: 'success', Failed: 'error' };

export function getTransactionType({ kind, source }: TransactionSummary): TransactionType {
  return kind === 'Contribution' ? (source ?? 'member') : kind;
}

export function isFailedDebit({ kind, source, status }: TransactionSummary): boolean {
  return status === 'Failed' && kind === 'Contribution' && source === 'member';
}

export function isReversedByInsurer(transaction: TransactionSummary): boolean {
  return transaction.status === 'Failed' && !isFailedDebit(transaction);
}

export function getTransactionBadge(t: TFunction, transaction: ListedTransaction): StatusBadgeProps {
  const { status, entry } = transaction;
  if (isReversedByInsurer(transaction)) {
    return { label: t('transactions.reversedBadge'), tone: 'neutral' };
  }
  return getEntryBadge(t, entry) ?? { label: t(`transactions.statuses.${status}`), tone: STATUS_TONES[status] };
}

/** The amount has no sign when the transaction leaves the balance unchanged. */
export function formatTransactionAmount(format: Format, { kind, status, amountCents }: TransactionSummary): string {
  const sign = status === 'Failed' ? 0 : BALANCE_SIGN_BY_KIND[kind];
  return sign === 0 ? format.formatAmount(amountCents) : format.formatSignedAmount(sign * amountCents);
}
