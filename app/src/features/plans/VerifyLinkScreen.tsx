import { getHomeEndpoint, verifyLinkEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { useApiMutation } from '../../query/useApiMutation';
import { useToast } from '../../ui';
import { CodeEntryScreen } from '../auth/CodeEntryScreen';

export function VerifyLinkScreen({ route, navigation }: StackScreenProps<'VerifyLink'>): ReactElement {
  const { verificationId, email } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const verifyLink = useApiMutation(verifyLinkEndpoint, [getHomeEndpoint]);

  async function submitCode(code: string): Promise<void> {
    await verifyLink({ body: { verificationId, code } });
    showToast(t('plans.linked'));
    // This screen and Link Plan.
    navigation.pop(2);
  }

  return <CodeEntryScreen {...route.params} message={t('plans.codeMessage', { email })} onSubmit={submitCode} />;
}
