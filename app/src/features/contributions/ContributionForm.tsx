import {
  contributionAmountSchema,
  formatBankAccount,
  MIN_CONTRIBUTION_CENTS,
  type Mandate,
  type SavingsAccount,
  type SavingsPlan,
} from '@tandem/core';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { enqueueFormMutation } from '../../outbox/enqueueFormMutation';
import { useSession } from '../../session/SessionContext';
import { Button, HeroAmountField, ListRow, RowGroup, Screen } from '../../ui';
import { AccountPickerRow } from '../savings/AccountPickerRow';
import { useAmountForm } from '../savings/useAmountForm';
import { buildContributionMutation } from './buildContributionMutation';
import { ContributionAdvice } from './ContributionAdvice';
import { QuickAmounts } from './QuickAmounts';

interface ContributionFormProps {
  id: string;
  plan: SavingsPlan;
  mandate: Mandate;
  accounts: SavingsAccount[];
  initialAccount: SavingsAccount;
  initialCents: number | undefined;
  onSubmitted: (amountCents: number) => void;
}

export function ContributionForm({
  id,
  plan,
  mandate,
  accounts,
  initialAccount,
  initialCents,
  onSubmitted,
}: ContributionFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormat();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const { outbox } = useSession();
  const [accountId, setAccountId] = useState(initialAccount.id);
  const account = accounts.find((candidate) => candidate.id === accountId) ?? initialAccount;
  const { form, amountCents, errorCode } = useAmountForm(contributionAmountSchema, initialCents);
  const submit = useFormSubmit(form, async ({ amount }) => {
    await enqueueFormMutation(outbox, buildContributionMutation({ id, accountId: account.id, amountCents: amount }));
    onSubmitted(amount);
  });
  // Once submitted, the contribution is in the outbox, so leaving loses nothing.
  const { leaveSheet } = useLeaveGuard(form.formState.isDirty && !submit.isPending);

  const submitLabel =
    amountCents === undefined
      ? t('savings.contribute')
      : t('contributions.submit', { amount: formatShortAmount(amountCents) });
  const footer = (
    <>
      <ErrorBanner error={submit.error} />
      <Button
        label={submitLabel}
        isDisabled={amountCents === undefined}
        isLoading={submit.isPending}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Screen header="close" title={t('savings.contribute')} footer={footer}>
      <HeroAmountField
        control={form.control}
        name="amount"
        label={t('contributions.amount')}
        hint={t('contributions.minimum', { amount: formatShortAmount(MIN_CONTRIBUTION_CENTS) })}
        errorText={errorCode && t(`fieldErrors.${errorCode}`)}
        autoFocus={initialCents === undefined}
      />
      <QuickAmounts
        amountCents={amountCents}
        onChoose={(text) => form.setValue('amount', text, { shouldValidate: true })}
      />
      <RowGroup>
        <AccountPickerRow
          title={t('contributions.toAccount', { account: t(`savings.accountNames.${account.type}`) })}
          subtitle={t('contributions.yearContributions', { amount: formatShortAmount(account.yearContributionCents) })}
          accounts={accounts}
          account={account}
          onChange={setAccountId}
        />
        <ListRow
          icon={Landmark}
          tone="neutral"
          title={t('contributions.fromBankAccount', { bankAccount: formatBankAccount(mandate.bankAccount, language) })}
          onPress={() => navigation.navigate('Mandate', { mandateId: mandate.id })}
        />
      </RowGroup>
      <ContributionAdvice plan={plan} account={account} amountCents={amountCents ?? 0} />
      {leaveSheet}
    </Screen>
  );
}
