import { getHomeEndpoint, verifyEmailChangeEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { useApiMutation } from '../../query/useApiMutation';
import { useToast } from '../../ui';
import { CodeEntryScreen } from '../auth/CodeEntryScreen';

export function VerifyEmailChangeScreen({ route, navigation }: StackScreenProps<'VerifyEmailChange'>): ReactElement {
  const { verificationId, email } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const verifyEmailChange = useApiMutation(verifyEmailChangeEndpoint, [getHomeEndpoint]);

  async function submitCode(code: string): Promise<void> {
    await verifyEmailChange({ body: { verificationId, code } });
    showToast(t('account.emailChanged'));
    navigation.popToTop();
  }

  return <CodeEntryScreen {...route.params} message={t('account.emailCodeMessage', { email })} onSubmit={submitCode} />;
}
