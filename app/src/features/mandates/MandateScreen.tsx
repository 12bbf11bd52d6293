import { getMandateEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryBoundary } from '../../query/QueryBoundary';
import { useApiQuery } from '../../query/useApiQuery';
import { useRefetchOnReturn } from '../../query/useRefetchOnReturn';
import { Screen, SectionHeader, Skeleton, SkeletonRows } from '../../ui';
import { AgreementText } from './AgreementText';
import { MANDATE_ENDPOINTS } from './mandateEndpoints';
import { MandateSummary } from './MandateSummary';

export function MandateScreen({ route }: StackScreenProps<'Mandate'>): ReactElement {
  const { t } = useTranslation();
  const mandateQuery = useApiQuery(getMandateEndpoint, { params: route.params });
  useRefetchOnReturn(MANDATE_ENDPOINTS, mandateQuery.data?.status === 'PendingSubmission');
  const skeleton = (
    <>
      <SkeletonRows rowCount={2} />
      <Skeleton height={420} />
    </>
  );

  return (
    <Screen title={t('mandates.title')} onRefresh={mandateQuery.refetch}>
      <QueryBoundary query={mandateQuery} skeleton={skeleton}>
        {(mandate) => (
          <>
            <MandateSummary mandate={mandate} />
            <SectionHeader title={mandate.agreement.title} />
            <AgreementText sections={mandate.agreement.sections} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
