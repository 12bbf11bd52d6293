import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryBoundary } from '../../query/QueryBoundary';
import { Screen, Skeleton } from '../../ui';
import { useInsurancePlanQuery } from '../plans/queries';
import { CostEstimateForm } from './CostEstimateForm';

export function CostEstimateScreen({ route }: StackScreenProps<'CostEstimate'>): ReactElement {
  const { t } = useTranslation();
  const planQuery = useInsurancePlanQuery(route.params.planId);

  return (
    <Screen title={t('coverage.costEstimate.title')}>
      <QueryBoundary query={planQuery} skeleton={<Skeleton height={220} />}>
        {(plan) => <CostEstimateForm plan={plan} initialPatientId={route.params.patientId} />}
      </QueryBoundary>
    </Screen>
  );
}
