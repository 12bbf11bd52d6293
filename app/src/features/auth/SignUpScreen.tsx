import { signUpEndpoint, type TermsAcceptance } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useLanguage } from '../../i18n/useLanguage';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { Button, EmailField, Intro, Screen } from '../../ui';
import { BrandHeader } from './BrandHeader';
import { NewPasswordField } from './NewPasswordField';

const formSchema = v.pick(signUpEndpoint.body, ['email', 'password']);

interface SignUpScreenProps extends StackScreenProps<'SignUp'> {
  terms: TermsAcceptance;
  onPasswordChosen: (password: string) => void;
}

export function SignUpScreen({ navigation, terms, onPasswordChosen }: SignUpScreenProps): ReactElement {
  const { t } = useTranslation();
  const { publicApi } = useServices();
  const language = useLanguage();
  const form = useSchemaForm(formSchema, { email: '', password: '' });
  const signUp = useFormSubmit(form, async ({ email, password }) => {
    const body = { email, password, language, terms };
    const { verificationId } = await publicApi.callEndpoint(signUpEndpoint, { body });
    onPasswordChosen(password);
    navigation.navigate('VerifySignUp', { verificationId, email });
  });

  const footer = (
    <>
      <ErrorBanner error={signUp.error} />
      <Button label={t('auth.createAccount')} isLoading={signUp.isPending} onPress={signUp.run} />
      <Button label={t('auth.haveAccount')} variant="text" onPress={() => navigation.replace('SignIn')} />
    </>
  );

  return (
    <Screen header="none" footer={footer}>
      <BrandHeader />
      <Intro title={t('auth.signUpTitle')} message={t('auth.signUpMessage')} />
      <EmailField control={form.control} name="email" label={t('auth.email')} autoComplete="username" />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={signUp.run}
      />
    </Screen>
  );
}
