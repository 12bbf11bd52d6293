import { startPasswordResetEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useSchemaForm } from '../../forms/useSchemaForm';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { Button, EmailField, Intro, Screen } from '../../ui';
import { NewPasswordField } from './NewPasswordField';

interface ResetPasswordScreenProps extends StackScreenProps<'ResetPassword'> {
  onPasswordChosen: (password: string) => void;
}

export function ResetPasswordScreen({ route, navigation, onPasswordChosen }: ResetPasswordScreenProps): ReactElement {
  const { t } = useTranslation();
  const { publicApi } = useServices();
  const form = useSchemaForm(startPasswordResetEndpoint.body, { email: route.params.email, password: '' });
  const reset = useFormSubmit(form, async (body) => {
    const { verificationId } = await publicApi.callEndpoint(startPasswordResetEndpoint, { body });
    onPasswordChosen(body.password);
    navigation.navigate('VerifyPasswordReset', { verificationId, email: body.email });
  });

  return (
    <Screen footer={<Button label={t('auth.sendCode')} isLoading={reset.isPending} onPress={reset.run} />}>
      <Intro title={t('auth.resetTitle')} message={t('auth.resetMessage')} />
      <EmailField control={form.control} name="email" label={t('auth.email')} autoComplete="username" />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={reset.run}
      />
      <ErrorBanner error={reset.error} />
    </Screen>
  );
}
