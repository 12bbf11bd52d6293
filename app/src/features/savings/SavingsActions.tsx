import { listContributionAccounts, listWithdrawalAccounts, type SavingsPlan } from '@tandem/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button, ButtonRow } from '../../ui';
import { usePlanToday } from '../plans/queries';

export function SavingsActions({ plan }: { plan: SavingsPlan }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canContribute = listContributionAccounts(plan, usePlanToday(plan)).length > 0;
  const canWithdraw = listWithdrawalAccounts(plan).length > 0;
  if (!canContribute && !canWithdraw) {
    return null;
  }

  return (
    <ButtonRow>
      {canContribute && (
        <Button
          isCompact
          icon={Plus}
          label={t('savings.contribute')}
          onPress={() => navigation.navigate('Contribute', { planId: plan.id })}
        />
      )}
      {canWithdraw && (
        <Button
          isCompact
          variant="tonal"
          label={t('savings.withdraw')}
          onPress={() => navigation.navigate('Withdraw', { planId: plan.id })}
        />
      )}
    </ButtonRow>
  );
}
