import { isPersonalAccountType, type SavingsAccount, type SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';
import { ACCOUNT_ICONS } from './accountLabels';
import { useHasPlanEnded } from './useHasPlanEnded';

export function AccountRow({ plan, account }: { plan: SavingsPlan; account: SavingsAccount }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormat();
  const navigation = useStackNavigation();
  const hasPlanEnded = useHasPlanEnded(plan);

  function describeFunding(): string {
    if (account.type === plan.payrollAccountType && plan.contributionRatePct > 0) {
      return t('savings.percentOfPay', { percent: formatPercent(plan.contributionRatePct) });
    }
    return t(isPersonalAccountType(account.type) ? 'savings.lumpSums' : 'savings.employerFunded');
  }

  return (
    <ListRow
      icon={ACCOUNT_ICONS[account.type]}
      tone="savings"
      title={t(`savings.accountNames.${account.type}`)}
      subtitle={hasPlanEnded ? undefined : describeFunding()}
      value={formatAmount(account.balanceCents)}
      onPress={() => navigation.navigate('AccountDetail', { planId: plan.id, accountId: account.id })}
    />
  );
}
