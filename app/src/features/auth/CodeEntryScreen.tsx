import { verificationCodeSchema } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { hasErrorCode } from '../../api/ApiError';
import { useErrorMessage } from '../../api/useErrorMessage';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { Button, CodeField, Intro, Screen } from '../../ui';
import { ResendCodeLink } from './ResendCodeLink';

const formSchema = v.object({ code: verificationCodeSchema });

interface CodeEntryScreenProps {
  verificationId: string;
  /** Where the code was sent. */
  email: string;
  /** Replaces the sentence that names `email`. */
  message?: string;
  onSubmit: (code: string) => Promise<unknown>;
}

/** The screen of every flow that proves access to an email address. */
export function CodeEntryScreen({ verificationId, email, message, onSubmit }: CodeEntryScreenProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useSchemaForm(formSchema, { code: '' });
  const verify = useFormSubmit(form, ({ code }) => onSubmit(code));
  // Waiting does not give a code more attempts, as the general message says that it does.
  const errorText = hasErrorCode(verify.error, 'too_many_attempts')
    ? t('errors.code_expired')
    : verify.error && getErrorMessage(verify.error);

  return (
    <Screen footer={<Button label={t('auth.verify')} isLoading={verify.isPending} onPress={verify.run} />}>
      <Intro title={t('auth.codeTitle')} message={message ?? t('auth.codeMessage', { email })} boldPart={email} />
      <CodeField
        autoFocus
        control={form.control}
        name="code"
        label={t('auth.code')}
        errorText={errorText}
        onComplete={verify.run}
      />
      <ResendCodeLink verificationId={verificationId} />
    </Screen>
  );
}
