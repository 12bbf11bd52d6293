import { startEmailChangeEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useSchemaForm } from '../../forms/useSchemaForm';
import type { StackScreenProps } from '../../navigation/routes';
import { EmailField, Intro, Screen } from '../../ui';
import { useHomeQuery } from '../plans/queries';
import { ReauthenticationButtons } from '../reauthentication/ReauthenticationButtons';
import { useReauthenticatedMutation } from '../reauthentication/useReauthenticatedMutation';

const formSchema = v.pick(startEmailChangeEndpoint.body, ['email']);

export function ChangeEmailScreen({ navigation }: StackScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation();
  const currentEmail = useHomeQuery().data?.member.email;
  const mutation = useReauthenticatedMutation(startEmailChangeEndpoint, []);
  const form = useSchemaForm(formSchema, { email: '' });
  const isUnchanged = useWatch({ control: form.control, name: 'email' }).trim().toLowerCase() === currentEmail;
  const change = useFormSubmit(form, async (body) => {
    const verification = await mutation.mutate({ body });
    if (verification) {
      navigation.navigate('VerifyEmailChange', { ...verification, email: body.email });
    }
  });

  return (
    <Screen
      footer={
        <ReauthenticationButtons
          mutation={mutation}
          action={change}
          label={t('auth.sendCode')}
          isDisabled={isUnchanged}
        />
      }
    >
      <Intro
        title={t('account.emailTitle')}
        message={currentEmail && t('account.emailMessage', { email: currentEmail })}
        boldPart={currentEmail}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('account.newEmail')}
        errorText={isUnchanged ? t('account.emailUnchanged') : undefined}
      />
      <ErrorBanner error={change.error} />
    </Screen>
  );
}
