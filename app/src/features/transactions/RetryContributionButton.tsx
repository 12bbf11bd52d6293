import { listContributionAccounts, type SavingsPlan, type TransactionSummary } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../../ui';
import { usePlanToday } from '../plans/queries';

interface RetryContributionButtonProps {
  plan: SavingsPlan;
  transaction: TransactionSummary;
}

/** Opens Contribute with the transaction's account and amount, while that account accepts contributions. */
export function RetryContributionButton({ plan, transaction }: RetryContributionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { planId, accountId, amountCents } = transaction;
  const canContribute = listContributionAccounts(plan, usePlanToday(plan)).some(({ id }) => id === accountId);

  return canContribute ? (
    <Button
      label={t('transactions.contributeAgain')}
      onPress={() => navigation.replace('Contribute', { planId, accountId, amountCents })}
    />
  ) : null;
}
