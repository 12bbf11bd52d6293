import { formatBankAccount, type PlanDeposits } from '@tandem/core';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow, type Tone } from '../../ui';

interface DirectDepositRowProps {
  plan: PlanDeposits & { id: string };
  tone?: Tone;
}

export function DirectDepositRow({ plan, tone }: DirectDepositRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const { depositAccount, pendingPayoutCents } = plan;
  const isPayoutWaiting = !depositAccount && pendingPayoutCents > 0;
  const prompt = isPayoutWaiting
    ? t('deposits.waitingForAccount', { amount: formatAmount(pendingPayoutCents) })
    : t('deposits.notSetUp');

  return (
    <ListRow
      icon={Landmark}
      tone={isPayoutWaiting ? 'warning' : tone}
      title={t('deposits.title')}
      subtitle={depositAccount ? formatBankAccount(depositAccount, language) : prompt}
      onPress={() => navigation.navigate('DirectDeposit', { planId: plan.id })}
    />
  );
}
