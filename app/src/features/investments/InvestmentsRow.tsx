import type { SavingsPlan } from '@tandem/core';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { getEntryBadge } from '../../outbox/getEntryBadge';
import { ListRow } from '../../ui';
import { useAllocation } from './queries';

export function InvestmentsRow({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { allocation, entry } = useAllocation(plan);

  return (
    <ListRow
      icon={ChartPie}
      tone="savings"
      title={t('investments.title')}
      subtitle={t('investments.funds', { count: allocation.length })}
      badge={getEntryBadge(t, entry)}
      onPress={() => navigation.navigate('Investments', { planId: plan.id })}
    />
  );
}
