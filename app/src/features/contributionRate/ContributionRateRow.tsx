import type { SavingsPlan } from '@tandem/core';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { getEntryBadge } from '../../outbox/getEntryBadge';
import { ListRow } from '../../ui';
import { useContributionRate } from './queries';
import { useRateDescription } from './useRateDescription';

export function ContributionRateRow({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { ratePct, entry } = useContributionRate(plan);

  return (
    <ListRow
      icon={Percent}
      tone="savings"
      title={t('contributionRate.title')}
      subtitle={useRateDescription(plan, ratePct)}
      badge={getEntryBadge(t, entry)}
      onPress={() => navigation.navigate('ContributionRate', { planId: plan.id })}
    />
  );
}
