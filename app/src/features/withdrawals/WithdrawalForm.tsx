import {
  calculateWithholding,
  formatBankAccount,
  getWithholdingRates,
  isPersonalAccountType,
  withdrawalAmountSchema,
  type SavingsAccount,
  type SavingsPlan,
} from '@tandem/core';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { UnreachableError } from '../../api/ApiError';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Banner, Button, HeroAmountField, ListRow, RowGroup, Screen } from '../../ui';
import { ReauthenticationButtons } from '../reauthentication/ReauthenticationButtons';
import { AccountPickerRow } from '../savings/AccountPickerRow';
import { useAmountForm } from '../savings/useAmountForm';
import { WithholdingCard } from '../transactions/WithholdingCard';
import type { Withdrawal } from './useWithdrawal';

interface WithdrawalFormProps {
  plan: SavingsPlan;
  accounts: SavingsAccount[];
  initialAccount: SavingsAccount;
  withdrawal: Withdrawal;
}

export function WithdrawalForm({ plan, accounts, initialAccount, withdrawal }: WithdrawalFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const [accountId, setAccountId] = useState(initialAccount.id);
  const account = accounts.find(({ id }) => id === accountId) ?? initialAccount;
  const { form, amountCents, errorCode } = useAmountForm(
    v.pipe(withdrawalAmountSchema, v.maxValue(account.availableCents, 'amount_exceeds_available')),
  );
  const submit = useFormSubmit(form, ({ amount }) =>
    withdrawal.request({ accountId: account.id, amountCents: amount }),
  );
  const { leaveSheet } = useLeaveGuard(form.formState.isDirty);
  const available = formatAmount(account.availableCents);
  const errorText =
    errorCode === 'amount_exceeds_available'
      ? t('errors.available_balance_exceeded', { remaining: available })
      : errorCode && t(`fieldErrors.${errorCode}`);
  const taxInputs = { accountType: account.type, province: plan.province, grossCents: amountCents ?? 0 };
  const openDirectDeposit = (): void =>
    navigation.navigate(plan.depositAccount ? 'DirectDeposit' : 'EditDepositAccount', { planId: plan.id });

  const footer = plan.depositAccount ? (
    <>
      {submit.error instanceof UnreachableError ? (
        <Banner tone="error" message={t('withdrawals.unknownOutcome')} />
      ) : (
        <ErrorBanner error={submit.error} />
      )}
      <ReauthenticationButtons
        mutation={withdrawal.reauthentication}
        action={submit}
        label={t('withdrawals.submit')}
        isDisabled={amountCents === undefined}
      />
    </>
  ) : (
    <Button label={t('withdrawals.addBankAccount')} onPress={openDirectDeposit} />
  );
  return (
    <Screen header="close" title={t('savings.withdraw')} footer={footer}>
      <HeroAmountField
        control={form.control}
        name="amount"
        label={t('contributions.amount')}
        hint={t('withdrawals.available', { amount: available })}
        errorText={errorText}
        autoFocus={plan.depositAccount !== null}
      />
      <RowGroup>
        <AccountPickerRow
          title={t('withdrawals.fromAccount', { account: t(`savings.accountNames.${account.type}`) })}
          accounts={accounts}
          account={account}
          onChange={setAccountId}
        />
        <ListRow
          icon={Landmark}
          tone="neutral"
          title={
            plan.depositAccount
              ? t('withdrawals.toBankAccount', { bankAccount: formatBankAccount(plan.depositAccount, language) })
              : t('withdrawals.noBankAccount')
          }
          onPress={openDirectDeposit}
        />
      </RowGroup>
      <WithholdingCard withholding={calculateWithholding(taxInputs)} rates={getWithholdingRates(taxInputs)} />
      {isPersonalAccountType(account.type) && (
        <Banner
          tone={account.type === 'RRSP' ? 'warning' : 'info'}
          message={t(`withdrawals.consequences.${account.type}`)}
        />
      )}
      {leaveSheet}
    </Screen>
  );
}
