import { calculateCostShares, type InsurancePlan, type Visit } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AmountRow, Banner, Card, HeroAmount, Text } from '../../ui';
import { usePlanToday } from '../plans/queries';

export function CostSharesCard({ plan, visit }: { plan: InsurancePlan; visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { planCents, hsaCents, memberCents } = calculateCostShares(plan, visit, usePlanToday(plan));

  return (
    <>
      <HeroAmount captionAbove={t('coverage.costEstimate.result')} amount={formatAmount(memberCents)} />
      <Card>
        <AmountRow label={t('coverage.costEstimate.price')} value={formatAmount(visit.priceCents)} />
        <AmountRow label={t('coverage.costEstimate.planPays')} value={formatAmount(-planCents)} />
        {plan.features.includes('hsa') && (
          <AmountRow label={t('coverage.costEstimate.hsaPays')} value={formatAmount(-hsaCents)} />
        )}
        <AmountRow isTotal label={t('coverage.costEstimate.youPay')} value={formatAmount(memberCents)} />
      </Card>
      {visit.benefit.requiresReferral && <Banner tone="warning" message={t('coverage.costEstimate.referral')} />}
      <Text variant="caption" align="center">
        {t('coverage.costEstimate.disclaimer')}
      </Text>
    </>
  );
}
