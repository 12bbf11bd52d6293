import { listWithdrawalAccounts } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui';
import { useSavingsPlanQuery } from '../plans/queries';
import { AmountScreenPlaceholder } from '../savings/AmountScreenPlaceholder';
import { useWithdrawal } from './useWithdrawal';
import { WithdrawalForm } from './WithdrawalForm';
import { WithdrawalOutcome } from './WithdrawalOutcome';
import { WithdrawalUnavailable } from './WithdrawalUnavailable';

export function WithdrawScreen({ route }: StackScreenProps<'Withdraw'>): ReactElement {
  const { t } = useTranslation();
  const planQuery = useSavingsPlanQuery(route.params.planId);
  const withdrawal = useWithdrawal(route.params.planId);
  const plan = planQuery.data;

  if (withdrawal.transaction) {
    return <WithdrawalOutcome transaction={withdrawal.transaction} />;
  }
  if (!plan) {
    return <AmountScreenPlaceholder title={t('savings.withdraw')} query={planQuery} />;
  }

  const accounts = listWithdrawalAccounts(plan);
  const initialAccount = accounts.find(({ availableCents }) => availableCents > 0);
  if (!initialAccount) {
    return (
      <Screen header="close" title={t('savings.withdraw')} onRefresh={planQuery.refetch}>
        <WithdrawalUnavailable block={plan.withdrawalBlock} />
      </Screen>
    );
  }
  return <WithdrawalForm plan={plan} accounts={accounts} initialAccount={initialAccount} withdrawal={withdrawal} />;
}
