import { listCoveredDependants, listOpenHsaYears, type HsaYear, type InsurancePlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { BrandCard, Column, ProgressBar, Row, Text } from '../../ui';
import { useMergedPlan } from '../claims/useMergedPlan';
import { getPlanLabel } from '../plans/planLabels';
import { useHomeQuery, usePlanToday } from '../plans/queries';

export function InsurancePlanCard({ plan }: { plan: InsurancePlan }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useStackNavigation();
  const plans = useHomeQuery().data?.insurancePlans ?? [];
  const today = usePlanToday(plan);
  const [hsaYear] = listOpenHsaYears(useMergedPlan(plan), today);
  const coveredCount = 1 + listCoveredDependants(plan, today).length;
  const coverageText =
    plan.endsOn !== null && plan.endsOn < today
      ? t('home.coverageEnded', { date: formatDate(plan.endsOn) })
      : t('home.peopleCovered', { count: coveredCount });

  return (
    <BrandCard onPress={() => navigation.navigate('Tabs', { screen: 'Insurance', params: { planId: plan.id } })}>
      <Column gap="xxs">
        <Text variant="bodyStrong" color="onBrand">
          {t('home.groupInsurance')}
        </Text>
        <Text variant="secondary" color="onBrandVariant">
          {plans.length > 1 ? `${getPlanLabel(plan, plans)}\n${coverageText}` : `${plan.groupName} · ${coverageText}`}
        </Text>
      </Column>
      {hsaYear && <HsaBalance year={hsaYear} />}
    </BrandCard>
  );
}

function HsaBalance({ year }: { year: HsaYear }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();

  return (
    <Column gap="xs">
      <Row align="baseline" gap="sm" isWrapping>
        <Text variant="displaySmall" color="onBrand">
          {formatAmount(year.remainingCents)}
        </Text>
        <Text variant="secondary" color="onBrandVariant">
          {t('home.leftInHsa')}
        </Text>
      </Row>
      <ProgressBar label={t('home.leftInHsa')} color="accent" fraction={year.remainingCents / year.allotmentCents} />
    </Column>
  );
}
