import { getEnrolmentEndpoint, type SavingsPlan } from '@tandem/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreachableError } from '../../api/ApiError';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryPlaceholder } from '../../query/QueryPlaceholder';
import { useApiQuery } from '../../query/useApiQuery';
import { EmptyState, Screen, SkeletonFields } from '../../ui';
import { useAddressQuery } from '../address/queries';
import { SavingsPlanScreen } from '../plans/SavingsPlanScreen';
import { EnrolmentFlow } from './EnrolmentFlow';
import { EnrolmentSuccess } from './EnrolmentSuccess';

function PlanEnrolment({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const [confirmedRatePct, setConfirmedRatePct] = useState<number>();
  const enrolmentQuery = useApiQuery(getEnrolmentEndpoint, { params: { planId: plan.id } }, { isPersisted: false });
  // The member's address prefills the first step, which also works without it.
  const addressQuery = useAddressQuery();
  const isAddressSettled = addressQuery.data !== undefined || addressQuery.error !== null;

  if (plan.enrolled || confirmedRatePct !== undefined) {
    return <EnrolmentSuccess plan={plan} ratePct={confirmedRatePct ?? plan.contributionRatePct} />;
  }
  if (enrolmentQuery.data && isAddressSettled) {
    return <EnrolmentFlow plan={plan} initialEnrolment={enrolmentQuery.data} onConfirmed={setConfirmedRatePct} />;
  }

  return (
    <Screen header="close" title={t('enrolment.title')}>
      {enrolmentQuery.error instanceof UnreachableError ? (
        <EmptyState
          icon={CloudOff}
          title={t('enrolment.offline')}
          message={t('enrolment.offlineMessage')}
          action={{ label: t('common.retry'), onPress: enrolmentQuery.refetch, isLoading: enrolmentQuery.isFetching }}
        />
      ) : (
        <QueryPlaceholder query={enrolmentQuery} skeleton={<SkeletonFields fieldCount={5} />} />
      )}
    </Screen>
  );
}

export function EnrolmentScreen({ route }: StackScreenProps<'Enrolment'>): ReactElement {
  const { t } = useTranslation();

  return (
    <SavingsPlanScreen planId={route.params.planId} title={t('enrolment.title')}>
      {(plan) => <PlanEnrolment plan={plan} />}
    </SavingsPlanScreen>
  );
}
