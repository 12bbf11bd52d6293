import { MAX_PROVIDER_COUNT, type ProviderList } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, StatusBadge, Text, useAnnouncement } from '../../ui';

export function ResultSummary({ providers, isSampleData }: ProviderList): ReactElement {
  const { t } = useTranslation();
  const count = providers.length;
  const summary = count < MAX_PROVIDER_COUNT ? t('providers.count', { count }) : t('providers.countAtLimit', { count });
  useAnnouncement(summary);

  return (
    <Row gap="xs" justify="space-between" isWrapping>
      <Text variant="secondary">{summary}</Text>
      {isSampleData && <StatusBadge tone="warning" label={t('providers.sampleData')} />}
    </Row>
  );
}
