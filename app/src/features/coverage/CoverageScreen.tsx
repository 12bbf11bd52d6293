import type { InsurancePlan } from '@tandem/core';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryBoundary } from '../../query/QueryBoundary';
import { Button, Screen, Skeleton } from '../../ui';
import { useMergedPlan } from '../claims/useMergedPlan';
import { useInsurancePlanQuery } from '../plans/queries';
import { BenefitCard } from './BenefitCard';
import { PatientChips } from './PatientChips';
import { sortBenefitsByUse } from './sortBenefitsByUse';

export function CoverageScreen({ route, navigation }: StackScreenProps<'Coverage'>): ReactElement {
  const { t } = useTranslation();
  const { planId, patientId } = route.params;
  const planQuery = useInsurancePlanQuery(planId);
  const footer = (
    <Button
      variant="tonal"
      icon={Calculator}
      label={t('coverage.costEstimate.title')}
      onPress={() => navigation.navigate('CostEstimate', { planId, patientId })}
    />
  );

  return (
    <Screen title={t('coverage.title')} onRefresh={planQuery.refetch} footer={planQuery.data && footer}>
      <QueryBoundary query={planQuery} skeleton={<Skeleton height={220} />}>
        {(plan) => (
          <>
            <PatientChips
              plan={plan}
              patientId={patientId}
              onChange={(id) => navigation.setParams({ patientId: id })}
            />
            <BenefitCards plan={plan} patientId={patientId} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function BenefitCards({ plan, patientId }: { plan: InsurancePlan; patientId: string | null }): ReactElement[] {
  const mergedPlan = useMergedPlan(plan);
  return sortBenefitsByUse(mergedPlan, patientId).map((benefit) => (
    <BenefitCard key={benefit.code} plan={mergedPlan} benefit={benefit} patientId={patientId} />
  ));
}
