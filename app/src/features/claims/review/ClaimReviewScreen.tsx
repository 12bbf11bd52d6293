import type { InsurancePlan } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../api/ErrorBanner';
import { useFormat } from '../../../i18n/useFormat';
import type { StackParamList, StackScreenProps } from '../../../navigation/routes';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { QueryScreen } from '../../../query/QueryScreen';
import { useSession } from '../../../session/SessionContext';
import { Button, Column, ListRow, RowGroup, Screen, SkeletonRows, Text } from '../../../ui';
import { useInsurancePlanQuery, usePlanToday } from '../../plans/queries';
import { getPatientName, getServiceIcon, getServiceName } from '../claimLabels';
import { estimateWithRemainder } from '../estimateClaim';
import { getClaimFormStorage, updateStoredClaimForm } from '../form/storedClaimForm';
import { omitClaim } from '../mergeOutbox';
import { ReceiptsRow } from '../receipts/ReceiptsRow';
import { useMergedPlan } from '../useMergedPlan';
import { DepositAccountRow } from './DepositAccountRow';
import { ReviewEstimate } from './ReviewEstimate';
import { ReviewWarnings } from './ReviewWarnings';
import { useSubmitClaim } from './useSubmitClaim';

export function ClaimReviewScreen({ route }: StackScreenProps<'ClaimReview'>): ReactElement {
  const { t } = useTranslation();
  const planQuery = useInsurancePlanQuery(route.params.request.planId);

  return (
    <QueryScreen title={t('claimReview.title')} query={planQuery} skeleton={<SkeletonRows />}>
      {(plan) => <ClaimReview plan={plan} {...route.params} />}
    </QueryScreen>
  );
}

function ClaimReview({
  plan,
  request,
  receipts,
}: StackParamList['ClaimReview'] & { plan: InsurancePlan }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const navigation = useStackNavigation();
  const storage = getClaimFormStorage(useSession(), plan.id);
  const planBeforeClaim = omitClaim(useMergedPlan(plan), request.id);
  const estimate = estimateWithRemainder(planBeforeClaim, request, usePlanToday(plan));
  const [isRemainderChosen, setIsRemainderChosen] = useState(request.shouldClaimRemainder);
  const shouldClaimRemainder = isRemainderChosen && estimate.hsaShareCents > 0;
  const submit = useSubmitClaim({ ...request, shouldClaimRemainder }, receipts);

  function chooseRemainder(isChosen: boolean): void {
    setIsRemainderChosen(isChosen);
    updateStoredClaimForm(storage, { shouldClaimRemainder: isChosen });
  }

  const footer = (
    <>
      <ErrorBanner error={submit.error} />
      <Button label={t('claimReview.submit')} isLoading={submit.isPending} onPress={submit.run} />
    </>
  );

  return (
    <Screen title={t('claimReview.title')} step={{ current: 2, total: 2 }} footer={footer}>
      <ReviewEstimate
        claimType={request.type}
        estimate={estimate}
        shouldClaimRemainder={shouldClaimRemainder}
        onChooseRemainder={chooseRemainder}
      >
        <ReviewWarnings plan={planBeforeClaim} request={request} />
      </ReviewEstimate>
      <RowGroup>
        <ListRow
          icon={getServiceIcon(request)}
          title={request.providerName}
          subtitle={[
            getServiceName(t, request),
            getPatientName(plan, request.patientId),
            formatShortDate(request.serviceDate),
          ].join(' · ')}
          actionLabel={t('common.edit')}
          onPress={() => navigation.goBack()}
        />
        <ReceiptsRow receipts={receipts} actionLabel={t('common.view')} />
        {plan.features.includes('directDeposit') && <DepositAccountRow plan={plan} />}
      </RowGroup>
      <Column isFlexible justify="flex-end">
        <Text variant="caption" align="center">
          {t('claimReview.declaration')}
        </Text>
      </Column>
    </Screen>
  );
}
