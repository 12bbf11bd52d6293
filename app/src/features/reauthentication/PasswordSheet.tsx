import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, PasswordField } from '../../ui';
import { BiometricFallbackBanner } from './BiometricFallbackBanner';
import { usePasswordForm } from './usePasswordForm';
import type { PasswordPrompt } from './useReauthenticatedMutation';

/** Mount it only while it is open, so that no typed password outlives it. */
export function PasswordSheet({ prompt }: { prompt: PasswordPrompt }): ReactElement {
  const { t } = useTranslation();
  const { control, submit } = usePasswordForm(prompt.submit);

  return (
    <ConfirmSheet
      isOpen
      title={t('reauthentication.title')}
      message={t('reauthentication.message')}
      confirmLabel={t('reauthentication.confirm')}
      isLoading={submit.isPending}
      onConfirm={submit.run}
      onClose={prompt.cancel}
    >
      <BiometricFallbackBanner />
      <PasswordField
        autoFocus
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submit.run}
      />
    </ConfirmSheet>
  );
}
