import { TERMS_VERSION } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../ui';

const SECTIONS = ['service', 'account', 'claims', 'savings', 'privacy', 'rights', 'changes'] as const;

export function TermsText(): ReactElement {
  const { t } = useTranslation();

  return (
    <Column gap="lg">
      {SECTIONS.map((section) => (
        <Column key={section} gap="xs">
          <Text variant="bodyStrong" role="heading">
            {t(`terms.sections.${section}.title`)}
          </Text>
          <Text color="onSurfaceVariant">{t(`terms.sections.${section}.body`)}</Text>
        </Column>
      ))}
      <Text variant="caption">{t('terms.version', { version: TERMS_VERSION })}</Text>
    </Column>
  );
}
