import { bankAccountSchema, getHomeEndpoint, saveDepositAccountEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import type { StackScreenProps } from '../../navigation/routes';
import { Screen, useToast } from '../../ui';
import { ReauthenticationButtons } from '../reauthentication/ReauthenticationButtons';
import { useReauthenticatedMutation } from '../reauthentication/useReauthenticatedMutation';
import { BankAccountFields, EMPTY_BANK_ACCOUNT } from './BankAccountFields';

export function EditDepositAccountScreen({ route, navigation }: StackScreenProps<'EditDepositAccount'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const mutation = useReauthenticatedMutation(saveDepositAccountEndpoint, [getHomeEndpoint]);
  const form = useSchemaForm(bankAccountSchema, EMPTY_BANK_ACCOUNT);
  const { isDirty } = useFormState({ control: form.control });
  const { leaveSheet, allowLeaving } = useLeaveGuard(isDirty);
  const save = useFormSubmit(form, async (bankAccount) => {
    if (await mutation.mutate({ params: route.params, body: { bankAccount } })) {
      showToast(t('deposits.saved'));
      allowLeaving();
      navigation.goBack();
    }
  });

  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <ReauthenticationButtons mutation={mutation} action={save} label={t('deposits.save')} />
    </>
  );

  return (
    <Screen header="close" title={t('deposits.editTitle')} footer={footer}>
      <BankAccountFields control={form.control} />
      {leaveSheet}
    </Screen>
  );
}
