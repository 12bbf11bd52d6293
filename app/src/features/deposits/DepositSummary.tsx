import type { InsurancePlan, SavingsPlan } from '@tandem/core';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Banner, EmptyState, ListRow, RowGroup } from '../../ui';
import { DepositAccountCard } from './DepositAccountCard';

export function DepositSummary({ plan }: { plan: InsurancePlan | SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const { depositAccount } = plan;
  const planType = 'contractNo' in plan ? 'insurance' : 'savings';
  const hasPendingPayout = plan.pendingPayoutCents > 0;
  const amount = formatAmount(plan.pendingPayoutCents);

  if (!depositAccount) {
    return (
      <EmptyState
        icon={Landmark}
        title={hasPendingPayout ? t('deposits.waitingTitle', { amount }) : t('deposits.emptyTitle')}
        message={hasPendingPayout ? t('deposits.waitingMessage') : t(`deposits.${planType}.emptyMessage`)}
      />
    );
  }
  return (
    <>
      <DepositAccountCard account={depositAccount} />
      {hasPendingPayout && (
        <Banner tone="primary" icon={Clock} message={t('deposits.pending', { amount })} boldPart={amount} />
      )}
      <RowGroup>
        <ListRow
          icon={ArrowDownToLine}
          title={t(`deposits.${planType}.purpose`)}
          subtitle={t('deposits.updatedOn', { date: formatDate(depositAccount.updatedAt) })}
        />
        <ListRow icon={ShieldCheck} title={t('deposits.protectedTitle')} subtitle={t('deposits.protectedMessage')} />
      </RowGroup>
    </>
  );
}
