import { findRateIncrease, type Goal, type ProjectionTerms, type SavingsPlan } from '@tandem/core';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Banner } from '../../ui';
import { usePlanToday } from '../plans/queries';

interface GoalGapBannerProps {
  plan: SavingsPlan;
  terms: ProjectionTerms;
  goal: Goal;
}

/** Says what would put a goal that is behind on track. */
export function GoalGapBanner({ plan, terms, goal }: GoalGapBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormat();
  const navigation = useStackNavigation();
  const increase = findRateIncrease(terms, goal, usePlanToday(plan));
  if (!increase) {
    return <Banner tone="neutral" message={t('goals.outOfReach')} />;
  }

  const extra = t('goals.extraPerPay', { amount: formatAmount(increase.extraPerPayCents) });
  return (
    <Banner
      tone="savings"
      icon={TrendingUp}
      message={t('goals.gap', { extra })}
      boldPart={extra}
      action={{
        label: t('goals.raiseRate', { rate: formatPercent(increase.ratePct) }),
        onPress: () => navigation.navigate('ContributionRate', { planId: plan.id, ratePct: increase.ratePct }),
      }}
    />
  );
}
