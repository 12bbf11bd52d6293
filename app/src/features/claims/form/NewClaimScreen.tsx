import type { InsurancePlan } from '@tandem/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackParamList, StackScreenProps } from '../../../navigation/routes';
import { QueryScreen } from '../../../query/QueryScreen';
import { useSession } from '../../../session/SessionContext';
import { SkeletonRows } from '../../../ui';
import { useInsurancePlanQuery } from '../../plans/queries';
import { omitClaim } from '../mergeOutbox';
import { useMergedPlan } from '../useMergedPlan';
import { ClaimFormScreen } from './ClaimFormScreen';
import { useInitialClaimForm } from './useInitialClaimForm';

export function NewClaimScreen({ route }: StackScreenProps<'NewClaim'>): ReactElement {
  const { t } = useTranslation();
  const planQuery = useInsurancePlanQuery(route.params.planId);

  return (
    <QueryScreen header="close" title={t('claims.newClaim')} query={planQuery} skeleton={<SkeletonRows />}>
      {(plan) => <ClaimFormLoader plan={plan} params={route.params} />}
    </QueryScreen>
  );
}

function ClaimFormLoader({ plan, params }: { plan: InsurancePlan; params: StackParamList['NewClaim'] }): ReactElement {
  const { outbox } = useSession();
  const mergedPlan = useMergedPlan(plan);
  const { initialForm, isRestored, startOver } = useInitialClaimForm(plan, params);
  const { claimId, isDraftEdit } = initialForm;

  useEffect(() => (isDraftEdit ? outbox.suspend(claimId) : undefined), [outbox, claimId, isDraftEdit]);

  return (
    <ClaimFormScreen
      key={String(isRestored)}
      plan={omitClaim(mergedPlan, claimId)}
      initialForm={initialForm}
      onStartOver={isRestored ? startOver : undefined}
    />
  );
}
