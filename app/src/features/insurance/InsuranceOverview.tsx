import { canSubmitClaims, isOpenClaim, isWithinPeriod, type InsurancePlan } from '@tandem/core';
import Camera from 'lucide-react-native/icons/camera';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button, ButtonRow, ListRow, RowGroup } from '../../ui';
import { useMergedPlan } from '../claims/useMergedPlan';
import { CoverageSummary } from '../coverage/CoverageSummary';
import { DirectDepositRow } from '../deposits/DirectDepositRow';
import { HsaRow } from '../hsa/HsaRow';
import { usePlanToday } from '../plans/queries';
import { FindProviderRow } from '../providers/FindProviderRow';
import { YearlySummariesRow } from '../statements/YearlySummariesRow';
import { CoveragePeriodBanner } from './CoveragePeriodBanner';

export function InsuranceOverview({ plan: serverPlan }: { plan: InsurancePlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const plan = useMergedPlan(serverPlan);
  const today = usePlanToday(plan);
  const planId = plan.id;
  const openClaimCount = plan.claims.filter(isOpenClaim).length;

  return (
    <>
      <CoveragePeriodBanner plan={plan} today={today} />
      <ButtonRow>
        {canSubmitClaims(plan, today) && (
          <Button
            isCompact
            icon={Camera}
            label={t('insurance.newClaim')}
            onPress={() => navigation.navigate('NewClaim', { planId })}
          />
        )}
        {plan.card && (
          <Button
            isCompact
            variant="tonal"
            icon={CreditCard}
            label={t('card.show')}
            onPress={() => navigation.navigate('PaymentCard', { planId })}
          />
        )}
      </ButtonRow>
      {plan.benefits.length > 0 && isWithinPeriod(today, plan) && <CoverageSummary plan={plan} />}
      <RowGroup>
        <ListRow
          icon={ReceiptText}
          title={t('claims.title')}
          subtitle={
            openClaimCount > 0 ? t('insurance.openClaims', { count: openClaimCount }) : t('insurance.noOpenClaims')
          }
          onPress={() => navigation.navigate('Claims', { planId })}
        />
        {plan.features.includes('hsa') && <HsaRow plan={plan} />}
        {plan.features.includes('providerSearch') && <FindProviderRow plan={plan} />}
        {plan.features.includes('directDeposit') && <DirectDepositRow plan={plan} />}
        <YearlySummariesRow />
      </RowGroup>
    </>
  );
}
