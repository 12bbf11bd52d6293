import { signInEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useDevice } from '../../device/DeviceContext';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useSchemaForm } from '../../forms/useSchemaForm';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { Banner, Button, EmailField, Intro, PasswordField, Screen, TextLink } from '../../ui';
import { BrandHeader } from './BrandHeader';

const formSchema = v.pick(signInEndpoint.body, ['email', 'password']);

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { publicApi, sessionManager } = useServices();
  const isSessionExpired = useStore(sessionManager.state, (state) => state.lastEvent === 'expiry');
  const form = useSchemaForm(formSchema, { email: '', password: '' });
  const signIn = useFormSubmit(form, async (credentials) => {
    const tokens = await publicApi.callEndpoint(signInEndpoint, { body: { ...credentials, deviceName: device.name } });
    await sessionManager.startSession(tokens, credentials.password, 'signIn');
  });

  const footer = (
    <>
      <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={signIn.run} />
      <Button label={t('auth.needAccount')} variant="text" onPress={() => navigation.replace('SignUp')} />
    </>
  );

  return (
    <Screen header="none" footer={footer}>
      <BrandHeader />
      <Intro title={t('auth.signInTitle')} message={t('auth.signInMessage')} />
      {isSessionExpired && <Banner tone="info" message={t('auth.sessionExpired')} />}
      <EmailField control={form.control} name="email" label={t('auth.email')} autoComplete="username" />
      <PasswordField control={form.control} name="password" label={t('auth.password')} onSubmitEditing={signIn.run} />
      <ErrorBanner error={signIn.error} />
      <TextLink
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
