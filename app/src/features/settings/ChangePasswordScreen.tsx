import { changePasswordEndpoint, getHomeEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import type { StackScreenProps } from '../../navigation/routes';
import { invalidateEndpoints } from '../../query/invalidateEndpoints';
import { useSession } from '../../session/SessionContext';
import { Button, Intro, PasswordField, Screen, useToast } from '../../ui';
import { NewPasswordField } from '../auth/NewPasswordField';
import { showIncorrectPassword } from '../reauthentication/showIncorrectPassword';

export function ChangePasswordScreen({ navigation }: StackScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const form = useSchemaForm(changePasswordEndpoint.body, { currentPassword: '', newPassword: '' });
  const { leaveSheet, allowLeaving } = useLeaveGuard(form.formState.isDirty);
  const change = useFormSubmit(form, async (body) => {
    try {
      await session.changePassword(body);
    } catch (error) {
      showIncorrectPassword(error, form, 'currentPassword');
      return;
    }
    void invalidateEndpoints(session.queryClient, [getHomeEndpoint]);
    showToast(t('account.passwordChanged'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen footer={<Button label={t('account.changePassword')} isLoading={change.isPending} onPress={change.run} />}>
      <Intro title={t('account.passwordTitle')} message={t('account.passwordMessage')} />
      <PasswordField control={form.control} name="currentPassword" label={t('account.currentPassword')} />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={change.run}
      />
      <ErrorBanner error={change.error} />
      {leaveSheet}
    </Screen>
  );
}
