import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Screen } from '../../ui';
import { TermsText } from '../auth/TermsText';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.terms')}>
      <Card>
        <TermsText />
      </Card>
    </Screen>
  );
}
